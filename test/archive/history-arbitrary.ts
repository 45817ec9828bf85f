/** Random sequences of the owner's actions, with corrections, replaced meters, edits and conversions. */
import fc from 'fast-check';

import { getCoach } from '@/db/repos/coaches';
import { findLogEntry } from '@/db/repos/entries/log-entries';
import { listMeterEvents } from '@/db/repos/readings/readings';
import { addDays } from '@/lib/dates/calendar-date';
import { ENTRY_TYPES } from '@/lib/records/log-entry';
import { DISTANCE_UNITS, METERS } from '@/lib/units';
import { saveCoach } from '@/operations/coaches/save-coach';
import { deleteLogEntry } from '@/operations/entries/delete-log-entry';
import { saveLogEntry } from '@/operations/entries/save-log-entry';
import { deleteReading } from '@/operations/readings/delete-reading';
import { replaceMeter } from '@/operations/readings/replace-meter';
import { updateReading } from '@/operations/readings/update-reading';

import { buildEntry, TODAY } from '../builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '../test-logbook';

// Few distinct dates and values make ties, and entries on the day of a replacement, common.
const date = fc.constantFrom(-400, -200, -30, -1, 0).map((dayCount) => addDays(TODAY, dayCount));
const value = fc.integer({ min: 0, max: 12 }).map((step) => step * 500.5);
const meter = fc.constantFrom(...METERS);

const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('addEntry'),
      type: fc.constantFrom('maintenance', ...ENTRY_TYPES),
      date,
      odometer: fc.option(value),
      genHours: fc.option(value, { freq: 2 }),
      notes: fc.string({ unit: 'grapheme', maxLength: 8 }),
      itemIndex: fc.nat(3),
      fileBytes: fc.option(fc.uint8Array({ maxLength: 64 }), { freq: 2 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('updateReading'), meter, value }) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('addItem'),
      lastDoneDate: date,
      lastDoneOdometer: value,
      lastDoneGenHours: value,
      isBaselineEstimated: fc.boolean(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('replaceMeter'),
      meter,
      date,
      oldMeterValue: value,
      newMeterValue: value,
      value,
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('deleteLastEntry') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('redateFirstEntry'), date }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('deleteFirstEvent'), meter }) },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('editCoach'),
      unit: fc.constantFrom(...DISTANCE_UNITS),
      isTowable: fc.boolean(),
      hasGenerator: fc.boolean(),
    }),
  },
);

export const historyArbitrary = fc.record({
  isTowable: fc.boolean(),
  hasGenerator: fc.boolean(),
  actions: fc.array(action, { minLength: 8, maxLength: 30, size: 'max' }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type EntryAction = Extract<History['actions'][number], { kind: 'addEntry' }>;

async function addGeneratedEntry(
  context: TestContext,
  coachId: string,
  itemIds: string[],
  { type, itemIndex, fileBytes, ...fields }: EntryAction,
) {
  const serviceItemId = itemIds[itemIndex] ?? null;
  const completedItems = type === 'maintenance' ? [{ serviceItemId, name: 'Work' }] : [];
  const drafts = fileBytes ? [await writeAttachmentDraft(context, { bytes: fileBytes })] : [];
  return addEntry(context, coachId, buildEntry(type, { ...fields, completedItems }), drafts);
}

async function redateEntry(context: TestContext, id: string, entryDate: string) {
  const entry = await findLogEntry(context.db, id);
  if (!entry) return;
  await saveLogEntry(context, { ...entry, fields: { ...entry, date: entryDate }, attachments: [] });
}

export async function openLogbookWithHistory({ actions, ...coachFields }: History) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { ...coachFields, odometer: 0, genHours: null });
  const itemIds: string[] = [];
  const entryIds: string[] = [];

  for (const step of actions) {
    if (step.kind === 'updateReading') await updateReading(context, { ...step, coachId });
    if (step.kind === 'replaceMeter') await replaceMeter(context, { ...step, coachId });
    if (step.kind === 'deleteLastEntry') await deleteLogEntry(context, entryIds.pop() ?? '');
    if (step.kind === 'redateFirstEntry') await redateEntry(context, entryIds[0] ?? '', step.date);
    if (step.kind === 'deleteFirstEvent') {
      const [event] = await listMeterEvents(context.db, coachId, step.meter);
      if (event) await deleteReading(context, event.sequence);
    }
    if (step.kind === 'editCoach') {
      const fields = { ...(await getCoach(context.db, coachId)), ...step };
      await saveCoach(context, { id: coachId, fields, shouldConvertDistances: true });
    }
    if (step.kind === 'addEntry')
      entryIds.push(await addGeneratedEntry(context, coachId, itemIds, step));
    if (step.kind === 'addItem') {
      const intervals = { intervalDistance: 2_000, intervalGenHours: 1_500, intervalMonths: 12 };
      const name = `Item ${itemIds.length}`;
      itemIds.push(await addServiceItem(context, coachId, { ...step, ...intervals, name }));
    }
  }
  return { context, coachId };
}
