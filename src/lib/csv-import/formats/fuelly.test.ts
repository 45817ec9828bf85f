import { FUELLY_FUEL_CSV, FUELLY_SERVICE_CSV } from '@test/csv-fixtures';
import { previewFile } from '@test/csv-preview';

const TWO_VEHICLES_CSV = FUELLY_FUEL_CSV.replace('"Juniper"', '"Jeep"');

describe('fuel-ups', () => {
  it('multiplies the price per unit by the volume', async () => {
    expect(await previewFile(FUELLY_FUEL_CSV)).toMatchObject({
      format: 'fuelly-fuel',
      entryCount: 2,
      totalCostMinor: 24_009,
    });
  });

  it('reads the fuel-up date, the brand and the flags', async () => {
    expect((await previewFile(FUELLY_FUEL_CSV)).entries).toMatchObject([
      { date: '2026-05-20', placeName: 'Ridge Fuel', hasMissedFill: true, isPartialFill: false },
      { date: '2026-05-02', placeName: null, hasMissedFill: false, isPartialFill: true },
    ]);
  });

  it('asks only for the fuel kind', async () => {
    expect((await previewFile(FUELLY_FUEL_CSV)).requiredInputs).toEqual(['fuelKind']);
  });

  it('takes metric units from the header', async () => {
    const file = FUELLY_FUEL_CSV.replace(
      'mpg,  odometer, miles, gallons',
      'km/l, odometer, km, litres',
    );

    const { entries } = await previewFile(file, { target: { distanceUnit: 'mi' } });

    expect(entries[0]).toMatchObject({ odometer: 7_705, fuelVolumeUnit: 'L' });
  });

  it('asks which of several vehicles', async () => {
    expect((await previewFile(TWO_VEHICLES_CSV)).requiredInputs).toContain('vehicle');
  });

  it('treats another spelling of a name as the same vehicle', async () => {
    const { entryCount } = await previewFile(FUELLY_FUEL_CSV.replace('"Juniper"', '"JÚNIPER."'));

    expect(entryCount).toBe(2);
  });

  it('lists the rows of the other vehicle', async () => {
    const { skippedRows } = await previewFile(TWO_VEHICLES_CSV, {
      choices: { vehicle: 'Juniper' },
    });

    expect(skippedRows).toEqual([
      { lineNumber: 2, reason: 'It belongs to another vehicle, Jeep.' },
    ]);
  });
});

describe('services', () => {
  it('reads services and expenses', async () => {
    expect((await previewFile(FUELLY_SERVICE_CSV)).entries).toMatchObject([
      {
        type: 'maintenance',
        costMinor: 28_950,
        completedItems: [{ name: 'Engine Oil' }, { name: 'Air Filter' }],
      },
      { type: 'expense', costMinor: 0, title: 'Car Wash' },
    ]);
  });

  it('leaves the purchase price out and says so', async () => {
    expect((await previewFile(FUELLY_SERVICE_CSV)).skippedRows).toEqual([
      { lineNumber: 4, reason: "The vehicle's purchase price isn't a running cost." },
    ]);
  });
});
