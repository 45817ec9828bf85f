import { getCoach } from '@/db/repos/coaches';
import { listUsedCategories } from '@/db/repos/entries/entry-suggestions';
import type { CoachFields } from '@/lib/records/coach';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { importEntries } from '@test/import-entries';
import { addCoach, openTestLogbook } from '@test/test-logbook';

import { listPlaceSuggestions, loadEntryDefaults } from './load-entry-form';

async function createLog(entries: LogEntryFields[], coachOverrides: Partial<CoachFields> = {}) {
  const context = await openTestLogbook();
  const coach = await getCoach(context.db, await addCoach(context, coachOverrides));
  await importEntries(context, coach.id, entries);
  return { context, coach };
}

describe('fuel defaults', () => {
  it.each([
    ['mi', 'gal'],
    ['km', 'L'],
  ] as const)('starts a coach in %s with %s', async (unit, expectedUnit) => {
    const { context, coach } = await createLog([], { unit });
    expect((await loadEntryDefaults(context, coach)).fuelVolumeUnit).toBe(expectedUnit);
  });

  it('remembers the kind and unit of the latest fill', async () => {
    const { context, coach } = await createLog([
      buildFuelEntry({ fuelKind: 'diesel', fuelVolumeUnit: 'L' }),
      buildFuelEntry({ fuelKind: 'gas', date: '2026-01-01' }),
    ]);
    expect(await loadEntryDefaults(context, coach)).toMatchObject({
      fuelKind: 'diesel',
      fuelVolumeUnit: 'L',
    });
  });
});

describe('place suggestions', () => {
  it('lists each place of the type once, the most recent first', async () => {
    const { context, coach } = await createLog([
      buildFuelEntry({ placeName: 'Alder', date: '2026-01-01' }),
      buildFuelEntry({ placeName: 'Birch', date: '2026-02-01' }),
      buildFuelEntry({ placeName: 'Birch', date: '2026-03-01' }),
      buildFuelEntry(),
      buildEntry('restaurant', { placeName: 'Casa Lucía' }),
    ]);
    expect(await listPlaceSuggestions(context.db, coach.id, 'fuel', '')).toEqual([
      'Birch',
      'Alder',
    ]);
  });

  it('finds places older than the recent entries by their first letters', async () => {
    const buildOldExpense = (vendor: string) =>
      buildEntry('expense', { vendor, date: '2020-01-01' });
    const { context, coach } = await createLog([
      ...['Mesa Tire', 'Mesa Diesel', 'Mesa Diesel', 'Moab Parts'].map(buildOldExpense),
      ...Array.from({ length: 200 }, () => buildEntry('expense')),
    ]);
    expect(await listPlaceSuggestions(context.db, coach.id, 'expense', 'mes')).toEqual([
      'Mesa Diesel',
      'Mesa Tire',
    ]);
  });

  it('lists a recent place that matches the typed text once', async () => {
    const { context, coach } = await createLog([buildEntry('expense', { vendor: 'Mesa Tire' })]);
    expect(await listPlaceSuggestions(context.db, coach.id, 'expense', 'Me')).toEqual([
      'Mesa Tire',
    ]);
  });
});

it("lists a type's categories, the most used first", async () => {
  const expenses = ['Laundry', 'Tolls', 'Tolls'].map((category) =>
    buildEntry('expense', { category }),
  );
  const { context } = await createLog([...expenses, buildFuelEntry()]);
  expect(await listUsedCategories(context.db, 'expense')).toEqual(['Tolls', 'Laundry']);
});
