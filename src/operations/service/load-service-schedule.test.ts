import fc from 'fast-check';

import { findLogEntry } from '@/db/repos/entries/log-entries';
import { deleteServiceItem } from '@/db/repos/service/service-items';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildCompletion, buildEntry, buildServiceItem, TODAY } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadSchedule,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { deleteLogEntry } from '../entries/delete-log-entry';
import { previewLogEntry, saveLogEntry } from '../entries/save-log-entry';
import { saveServiceItem } from './save-service-item';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

const loadNextDistance = async () => (await loadFirstItem(context, coachId)).nextDistance;

describe('an item done on 2026-06-10 at 15,200', () => {
  let itemId: string;
  let juneId: string;
  const editJune = (fields: LogEntryFields) =>
    saveLogEntry(context, { id: juneId, coachId, fields, attachments: [] });
  const addMarch = () =>
    addEntry(context, coachId, buildCompletion(itemId, { date: '2026-03-01', odometer: 12_000 }));

  beforeEach(async () => {
    itemId = await addServiceItem(context, coachId);
    juneId = await addEntry(
      context,
      coachId,
      buildCompletion(itemId, { date: '2026-06-10', odometer: 15_200 }),
    );
  });

  it('is next due one interval later', async () => {
    expect(await loadNextDistance()).toBe(20_200);
  });

  it('keeps the baseline when a backdated entry is saved', async () => {
    await addMarch();
    expect(await loadNextDistance()).toBe(20_200);
  });

  it('follows an edit of the entry', async () => {
    await editJune(buildCompletion(itemId, { date: '2026-06-10', odometer: 14_800 }));
    expect(await loadNextDistance()).toBe(19_800);
  });

  it('falls back to the earlier entry when the latest is deleted', async () => {
    await addMarch();
    await deleteLogEntry(context, juneId);
    expect(await loadNextDistance()).toBe(17_000);
  });

  it('falls back to the typed baseline when no entry remains', async () => {
    await deleteLogEntry(context, juneId);
    expect(await loadNextDistance()).toBe(15_000);
  });

  it('falls back to the typed baseline when the entry is unlinked', async () => {
    await editJune(buildEntry('maintenance', { date: '2026-06-10', odometer: 15_200 }));
    expect(await loadNextDistance()).toBe(15_000);
  });

  it('keeps the distance baseline when the latest entry has no odometer', async () => {
    await addEntry(context, coachId, buildCompletion(itemId, { date: '2026-12-01' }));
    expect((await loadFirstItem(context, coachId)).baseline).toMatchObject({
      lastDoneDate: '2026-12-01',
      lastDoneOdometer: 15_200,
    });
  });

  it('leaves its name on the entry when it is deleted', async () => {
    await deleteServiceItem(context.db, itemId);
    expect((await findLogEntry(context.db, juneId))?.completedItems).toEqual([
      { serviceItemId: null, name: 'Engine oil' },
    ]);
  });

  it('passes a new name on to the entry', async () => {
    await saveServiceItem(context, {
      id: itemId,
      coachId,
      fields: buildServiceItem({ name: 'Oil change' }),
    });
    expect((await findLogEntry(context.db, juneId))?.completedItems[0]?.name).toBe('Oil change');
  });

  it.each([
    [TODAY, ['odometer']],
    ['2026-03-01', []],
  ])('needs from an entry dated %s the readings %j', async (date, expected) => {
    const fields = buildCompletion(itemId, { date });
    const preview = await previewLogEntry(context, { coachId, fields, attachments: [] });
    expect(preview.missingMeters).toEqual(expected);
  });
});

it('keeps a typed baseline that is later than every entry', async () => {
  const itemId = await addServiceItem(context, coachId);
  await addEntry(
    context,
    coachId,
    buildCompletion(itemId, { date: '2025-06-01', odometer: 6_000 }),
  );
  expect(await loadNextDistance()).toBe(15_000);
});

it('replaces an estimate with an older entry', async () => {
  const itemId = await addServiceItem(context, coachId, {
    lastDoneDate: TODAY,
    isBaselineEstimated: true,
  });
  await addEntry(
    context,
    coachId,
    buildCompletion(itemId, { date: '2025-06-01', odometer: 6_000 }),
  );
  expect((await loadFirstItem(context, coachId)).baseline).toMatchObject({
    lastDoneDate: '2025-06-01',
    lastDoneOdometer: 6_000,
    isEstimated: false,
  });
});

it('refuses a last-done date in the future', async () => {
  await expect(addServiceItem(context, coachId, { lastDoneDate: '2027-01-11' })).rejects.toThrow(
    'is after today',
  );
});

it('sorts items by status, then by the share of the interval used', async () => {
  await addServiceItem(context, coachId, { name: 'A', lastDoneOdometer: 9_000 });
  await addServiceItem(context, coachId, { name: 'B', lastDoneOdometer: 6_000 });
  await addServiceItem(context, coachId, {
    name: 'C',
    intervalDistance: 1_000,
    lastDoneOdometer: 9_500,
  });
  const { items } = await loadSchedule(context, coachId);
  expect(items.map(({ item }) => item.name)).toEqual(['C', 'B', 'A']);
});

it('ignores hours on a coach without a generator', async () => {
  const trailerId = await addCoach(context, { hasGenerator: false });
  await addServiceItem(context, trailerId, { intervalGenHours: 10, lastDoneGenHours: 0 });
  expect(await loadFirstItem(context, trailerId)).toMatchObject({ status: 'ok', nextHours: null });
});

it('gives the same baseline and readings for any order of saving the same entries', async () => {
  const completionValues = fc.record({
    date: fc.constantFrom('2025-12-01', '2026-01-05', '2026-03-01', '2026-06-10'),
    odometer: fc.option(fc.integer({ min: 5_000, max: 20_000 })),
    genHours: fc.option(fc.integer({ min: 0, max: 500 })),
  });
  const orderings = fc
    .array(completionValues, { minLength: 2, maxLength: 6 })
    .chain((values) =>
      fc.tuple(fc.constant(values), fc.shuffledSubarray(values, { minLength: values.length })),
    );

  async function saveInOrder(entries: Partial<LogEntryFields>[]) {
    const id = await addCoach(context);
    const itemId = await addServiceItem(context, id, {
      intervalGenHours: 150,
      lastDoneGenHours: 50,
    });
    for (const values of entries) await addEntry(context, id, buildCompletion(itemId, values));
    const { readings, items } = await loadSchedule(context, id);
    return [items[0]?.baseline, readings.odometer?.value, readings.genHours?.value];
  }

  await fc.assert(
    fc.asyncProperty(orderings, async ([entries, shuffledEntries]) => {
      expect(await saveInOrder(shuffledEntries)).toEqual(await saveInOrder(entries));
    }),
    { numRuns: 40 },
  );
});
