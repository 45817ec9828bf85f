import { FUELIO_CSV, FUELIO_LOG_CSV } from '@test/csv-fixtures';
import { previewFile } from '@test/csv-preview';

const setSecondTankUnit = (code: string) => FUELIO_CSV.replace('"400","0"', `"400","${code}"`);

it('reads the log and the costs without a question', async () => {
  expect(await previewFile(FUELIO_CSV)).toMatchObject({
    format: 'fuelio',
    totalCostMinor: 69_002,
    requiredInputs: [],
    entries: [
      {
        type: 'fuel',
        fuelKind: 'diesel',
        odometer: 30_500,
        fuelVolume: 80.25,
        fuelVolumeUnit: 'L',
        fuelUnitPriceMilli: 1_599,
      },
      { type: 'fuel', fuelKind: 'propane', isPartialFill: true, hasMissedFill: true },
      { type: 'maintenance', title: 'Timing belt', odometer: 30_600 },
      { type: 'expense', category: 'Tolls', odometer: null },
    ],
  });
});

it('lists templates and income as left out', async () => {
  expect((await previewFile(FUELIO_CSV)).skippedRows).toEqual([
    { lineNumber: 16, reason: "A template isn't spending." },
    { lineNumber: 17, reason: "Income isn't spending." },
  ]);
});

it('reads a file that is the Log table alone', async () => {
  expect(await previewFile(FUELIO_LOG_CSV)).toMatchObject({
    format: 'fuelio',
    totalCostMinor: 14_332,
  });
});

it('reads a tank number that was saved with a decimal point', async () => {
  const { entries } = await previewFile(
    FUELIO_CSV.replace('"Bottle","1","2"', '"Bottle","1","2.0"'),
  );

  expect(entries[1]?.fuelKind).toBe('propane');
});

it('finds the header of a section under a title', async () => {
  const file = FUELIO_CSV.replace('"## Log"\n', '"## Log"\nSummer trip,,\n');

  expect((await previewFile(file)).entryCount).toBe(4);
});

it('gives the second tank its own unit', async () => {
  const { entries } = await previewFile(setSecondTankUnit('1'));

  expect(entries[1]).toMatchObject({ fuelVolume: 12.5, fuelVolumeUnit: 'gal' });
});

it('converts UK gallons when only the vehicle names them', async () => {
  const file = FUELIO_CSV.replace('"Camper","1","0"', '"Camper","1","2"').replace(
    '(litres)',
    '(gallons)',
  );

  expect((await previewFile(file)).entries[0]).toMatchObject({
    fuelVolume: 364.824,
    fuelVolumeUnit: 'L',
  });
});

it('imports fuel sold by weight as an expense and says so', async () => {
  const { entries, notices } = await previewFile(setSecondTankUnit('3'));

  expect(entries[1]).toMatchObject({ type: 'expense', costMinor: 1_500, fuelVolume: null });
  expect(notices).toEqual([
    { message: "Fuel that isn't sold by volume is imported as an expense.", lineNumbers: [7] },
  ]);
});
