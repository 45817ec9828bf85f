import { buildCompletion, buildEntry, buildFuelEntry } from '@test/builders';

import type { LogEntry, LogEntryFields } from '../records/log-entry';
import { getEntryRowTitle, listEntryDetails, listEntryFlags } from './entry-text';

it.each<[string, string, LogEntryFields]>([
  [
    'Desert Plaza',
    'Jan 10 · 62.418 gal',
    buildFuelEntry({ placeName: 'Desert Plaza', fuelVolume: 62.418 }),
  ],
  [
    'Diesel',
    'Jan 10 · 40 L · Partial',
    buildFuelEntry({ fuelVolumeUnit: 'L', isPartialFill: true }),
  ],
  ['Propane', 'Jan 10 · 40 gal', buildFuelEntry({ fuelKind: 'propane' })],
  [
    'Feed Store',
    'Jan 10 · Propane · 40 gal',
    buildFuelEntry({ fuelKind: 'propane', placeName: 'Feed Store' }),
  ],
  [
    'Saguaro Flats',
    'Jan 10 · 1 night',
    buildEntry('campground', { placeName: 'Saguaro Flats', nights: 1 }),
  ],
  [
    'Casa Lucía',
    'Jan 10 · Tucson',
    buildEntry('restaurant', { placeName: 'Casa Lucía', locationText: 'Tucson' }),
  ],
  ['Engine oil', 'Jan 10 · Mesa Diesel', buildCompletion('item', { vendor: 'Mesa Diesel' })],
  ['Tolls', 'Jan 10', buildEntry('expense', { category: 'Tolls' })],
  ['Fuses', 'Jan 10 · Supplies', buildEntry('expense', { title: 'Fuses', category: 'Supplies' })],
])('shows a row as "%s" over "%s"', (expectedTitle, expectedDetails, entry) => {
  expect([getEntryRowTitle(entry), listEntryDetails(entry, 'en-US').join(' · ')]).toEqual([
    expectedTitle,
    expectedDetails,
  ]);
});

const STORED_ENTRY: LogEntry = {
  ...buildFuelEntry(),
  id: 'entry',
  coachId: 'coach',
  isFromPreviousOwner: false,
  isOdometerCorrected: false,
  isGenHoursCorrected: false,
  attachmentCount: 0,
};

it.each<[Partial<LogEntry>, object, string[]]>([
  [{}, {}, []],
  [{ isOdometerCorrected: true }, {}, ['Check odometer']],
  [{}, { isOdometerOutOfOrder: true }, ['Check odometer']],
  [{ isGenHoursCorrected: true }, {}, ['Check hours']],
  [{ isGenHoursCorrected: true }, { hasGenerator: false }, []],
  [{ isFromPreviousOwner: true }, {}, ['Previous owner']],
])('flags an entry with %j and %j as %j', (overrides, options, expectedLabels) => {
  const flags = listEntryFlags(
    { ...STORED_ENTRY, ...overrides },
    { hasGenerator: true, ...options },
  );
  expect(flags.map(({ label }) => label)).toEqual(expectedLabels);
});
