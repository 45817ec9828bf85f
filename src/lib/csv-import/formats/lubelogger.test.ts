import { LUBELOGGER_FUEL_CSV, LUBELOGGER_SERVICE_CSV } from '@test/csv-fixtures';
import { previewFile } from '@test/csv-preview';

it('reads fuel records', async () => {
  expect(await previewFile(LUBELOGGER_FUEL_CSV)).toMatchObject({
    format: 'lubelogger-fuel',
    totalCostMinor: 23_202,
    entries: [
      { date: '2026-08-02', fuelVolume: 40.125, isPartialFill: false, hasMissedFill: false },
      { date: '2026-08-23', fuelVolume: 20.5, isPartialFill: true, hasMissedFill: true },
    ],
  });
});

it('asks for the units that a fuel file does not state', async () => {
  const { requiredInputs } = await previewFile(LUBELOGGER_FUEL_CSV);

  expect(requiredInputs).toEqual(['distanceUnit', 'volumeUnit', 'fuelKind']);
});

it('reads service records with formatted costs', async () => {
  expect(await previewFile(LUBELOGGER_SERVICE_CSV)).toMatchObject({
    format: 'lubelogger-service',
    totalCostMinor: 131_456,
    entries: [
      { type: 'maintenance', title: 'Engine oil', odometer: 62_000 },
      { type: 'maintenance', title: 'Roof reseal', odometer: 62_050 },
    ],
  });
});

it('follows the decimals and dates of a German server', async () => {
  const file = 'Date,Odometer,FuelConsumed,Cost\n23.08.2026,61540,"40,125","72,18 €"';

  expect((await previewFile(file)).entries).toMatchObject([
    { date: '2026-08-23', fuelVolume: 40.125, costMinor: 7_218, currency: 'EUR' },
  ]);
});

it('treats the same columns with a category as a spreadsheet', async () => {
  const file = LUBELOGGER_SERVICE_CSV.replace('Tags', 'Category');

  expect((await previewFile(file)).format).toBe('spreadsheet');
});
