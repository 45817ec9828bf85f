import { DRIVVO_CSV } from '@test/csv-fixtures';
import { previewFile } from '@test/csv-preview';

it('reads all three sections without a question', async () => {
  expect(await previewFile(DRIVVO_CSV)).toMatchObject({
    format: 'drivvo',
    totalCostMinor: 33_785,
    requiredInputs: [],
    entries: [
      {
        type: 'fuel',
        date: '2026-07-01',
        fuelKind: 'diesel',
        fuelVolume: 50.5,
        isPartialFill: false,
      },
      { type: 'fuel', date: '2026-07-19', fuelKind: 'diesel', isPartialFill: true },
      { type: 'fuel', date: '2026-07-19' },
      { type: 'expense', category: 'Ferry', vendor: 'Baltic Lines', odometer: null },
      {
        type: 'maintenance',
        completedItems: [{ name: 'Engine oil' }],
        notes: 'Line one\nline two',
      },
    ],
  });
});

it('finds the columns after the invalid header cells', async () => {
  const { entries } = await previewFile(DRIVVO_CSV);

  expect(entries[0]).toMatchObject({ placeName: 'Nordtank', notes: 'Ferry day' });
});

it('rounds a total with three decimals', async () => {
  expect((await previewFile(DRIVVO_CSV)).entries[0]?.costMinor).toBe(9_085);
});

it('makes an entry of a second fuel', async () => {
  const { entries } = await previewFile(DRIVVO_CSV);

  expect(entries[2]).toMatchObject({ fuelKind: 'propane', fuelVolume: 10, costMinor: 950 });
});

it('reads translated headers and flags', async () => {
  const file = `##Refuelling
"Odômetro (km)","Data","Combustível","Preço / L","Valor total","Volume","Tanque cheio","Observação"
"500.0","2026-07-01 08:15:00","Gasolina","5.899","59","10.000","Não","Serra"`;

  expect((await previewFile(file)).entries).toMatchObject([
    {
      odometer: 500,
      fuelKind: 'gas',
      fuelVolume: 10,
      fuelVolumeUnit: 'L',
      isPartialFill: true,
      notes: 'Serra',
    },
  ]);
});

it('lists the rows of other sections as left out', async () => {
  const { skippedRows } = await previewFile(
    `${DRIVVO_CSV}##Income\nOdometer,Date,Value\n0,2026-07-03,80\n`,
  );

  expect(skippedRows).toEqual([
    { lineNumber: 16, reason: 'Only refuelling, expenses and services are imported.' },
  ]);
});
