import fc from 'fast-check';

import { buildEntry, buildFuelEntry } from '@test/builders';
import { previewFile } from '@test/csv-preview';

import type { LogEntryFields } from '../../records/log-entry';
import { formatCsvHeader, formatCsvRows } from '../../reports/csv-format';

const ENTRIES = [
  buildFuelEntry({
    fuelVolume: 40.125,
    fuelUnitPriceMilli: 3_799,
    odometer: 48_260.5,
    placeName: '@Plaza',
    isPartialFill: true,
    hasMissedFill: true,
    notes: '=1+1, she said "stop"\nand we did ',
  }),
  buildFuelEntry({
    fuelKind: 'propane',
    fuelVolumeUnit: 'L',
    fuelUnitPriceMilli: null,
    costMinor: 0,
  }),
  buildEntry('maintenance', {
    title: '-12 V wiring',
    vendor: 'Mesa RV',
    genHours: 412.6,
    completedItems: [
      { serviceItemId: null, name: 'Oil; filter' },
      { serviceItemId: null, name: '5" hose' },
    ],
  }),
  buildEntry('campground', {
    placeName: 'Flats',
    locationText: 'Tucson, AZ',
    nights: 3,
    rating: 5,
  }),
  buildEntry('restaurant', { placeName: 'Total', costMinor: 5_000, currency: 'JPY' }),
  buildEntry('expense', { category: 'Fuel', costMinor: 1_234, currency: 'KWD' }),
];

function exportEntries(entries: LogEntryFields[], hasDetails: boolean): string {
  const records = entries.map((entry) => ({
    ...entry,
    id: '1',
    coachId: '1',
    isFromPreviousOwner: false,
  }));
  const rows = formatCsvRows(records, { unit: 'mi', hasGenerator: true }, hasDetails);
  return formatCsvHeader(hasDetails) + rows;
}

describe('export with details', () => {
  it('imports back to identical entries', async () => {
    expect((await previewFile(exportEntries(ENTRIES, true))).entries).toEqual(ENTRIES);
  });

  it('asks nothing', async () => {
    expect(await previewFile(exportEntries(ENTRIES, true))).toMatchObject({
      format: 'coachmile-detailed',
      requiredInputs: [],
    });
  });

  it('restores any note', async () => {
    const noteArbitrary = fc.string({ unit: fc.constantFrom(...`=+-@'",;|\t\n #aé1`) });

    await fc.assert(
      fc.asyncProperty(noteArbitrary, async (notes) => {
        const { entries } = await previewFile(
          exportEntries([buildEntry('expense', { notes })], true),
        );
        expect(entries[0]?.notes).toBe(notes);
      }),
      { seed: 1 },
    );
  });
});

describe('export without details', () => {
  it('asks for the unit and the fuel that it lacks', async () => {
    expect(await previewFile(exportEntries(ENTRIES, false))).toMatchObject({
      format: 'coachmile',
      requiredInputs: ['distanceUnit', 'fuelKind'],
    });
  });

  it('imports a fill without a volume', async () => {
    const { entries } = await previewFile(exportEntries([buildFuelEntry()], false));

    expect(entries).toMatchObject([{ type: 'fuel', costMinor: 17_000, fuelVolume: null }]);
  });
});
