import fc from 'fast-check';

import { getCoach } from '@/db/repos/coaches';
import {
  findCurrentReading,
  listMeterEvents,
  listMeterReadings,
} from '@/db/repos/readings/readings';
import { addDays } from '@/lib/dates/calendar-date';
import { classifyReading } from '@/lib/readings/meter-history';
import type { CoachFields } from '@/lib/records/coach';
import { buildCompletion, buildFuelEntry, TODAY } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { saveCoach } from '../coaches/save-coach';
import { deleteLogEntry } from '../entries/delete-log-entry';
import { deleteReading } from './delete-reading';
import { replaceMeter } from './replace-meter';
import { updateReading } from './update-reading';

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'manual',
    'fill',
    'completion',
    'replacement',
    'deletion',
    'towing',
    'conversion',
  ),
  value: fc.integer({ min: 0, max: 40 }).map((index) => index * 500),
  dayOffset: fc.integer({ min: -3, max: 1 }),
});
const historyArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 14 });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function editCoach(
  context: TestContext,
  id: string,
  getChanges: (coach: CoachFields) => Partial<CoachFields>,
) {
  const coach = await getCoach(context.db, id);
  await saveCoach(context, {
    id,
    fields: { ...coach, ...getChanges(coach) },
    shouldConvertDistances: true,
  });
}

const convertUnit = (context: TestContext, id: string) =>
  editCoach(context, id, ({ unit }) => ({ unit: unit === 'mi' ? 'km' : 'mi' }));

async function runHistory(steps: Step[]) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  const itemId = await addServiceItem(context, coachId, { isBaselineEstimated: true });

  for (const { kind, value, dayOffset } of steps) {
    const date = addDays(TODAY, dayOffset);
    const pastDate = dayOffset > 0 ? TODAY : date;
    const update = { coachId, meter: 'odometer' as const, value };
    const current = await findCurrentReading(context.db, coachId, 'odometer');
    const actions = {
      manual: () => updateReading(context, update),
      fill: () => addEntry(context, coachId, buildFuelEntry({ date, odometer: value })),
      completion: () =>
        addEntry(context, coachId, buildCompletion(itemId, { date: pastDate, odometer: value })),
      replacement: () =>
        replaceMeter(context, {
          ...update,
          date: pastDate,
          oldMeterValue: current?.value ?? 0,
          newMeterValue: 0,
        }),
      deletion: () =>
        current?.entryId
          ? deleteLogEntry(context, current.entryId)
          : deleteReading(context, current?.sequence ?? 0),
      towing: () => editCoach(context, coachId, ({ isTowable }) => ({ isTowable: !isTowable })),
      conversion: () => convertUnit(context, coachId),
    };
    await actions[kind]();
  }
  return { context, coachId };
}

describe('after any mix of readings, entries, replacements, deletions and coach edits', () => {
  const assertHistories = (
    check: (logbook: Awaited<ReturnType<typeof runHistory>>) => Promise<void>,
  ) =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (steps) => check(await runHistory(steps))),
      { numRuns: 20 },
    );

  it('each stored classification equals a fresh one', () =>
    assertHistories(async ({ context, coachId }) => {
      const events = await listMeterEvents(context.db, coachId, 'odometer');
      for (const reading of await listMeterReadings(context.db, coachId, 'odometer')) {
        const { meterIndex, lifetimeValue, isCorrected } = classifyReading(reading, events);
        expect(reading).toMatchObject({ meterIndex, lifetimeValue, isCorrected });
      }
    }));

  it('a unit conversion keeps the status', () =>
    assertHistories(async ({ context, coachId }) => {
      const { status } = await loadFirstItem(context, coachId);
      await convertUnit(context, coachId);
      expect((await loadFirstItem(context, coachId)).status).toBe(status);
    }));

  it('the stored baseline is not negative', () =>
    assertHistories(async ({ context, coachId }) => {
      expect((await loadFirstItem(context, coachId)).item.lastDoneOdometer).toBeGreaterThanOrEqual(
        0,
      );
    }));
});
