import { MAX_READING } from '@/constants/limits';
import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { getCoach, getLargestDistance, scaleCoachDistances, upsertCoach } from '@/db/repos/coaches';
import { moveFuelReadings } from '@/db/repos/readings';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { CorrectionCounts } from '@/lib/readings/reading-change-text';
import { coachFieldsSchema, type Coach, type CoachFields } from '@/lib/records/coach';
import { getDistanceFactor, METERS, type Meter } from '@/lib/units';
import { UserFacingError } from '@/lib/user-facing-error';

import { getToday, type OperationContext } from '../context';
import { trackReadingChanges } from '../readings/track-reading-changes';
import { recordManualReading, simulateReadingUpdate } from '../readings/update-reading';
import { reclassifyMeter } from '../readings/write-readings';

export interface CoachInput {
  /** Absent for a new coach. */
  id?: string;
  fields: CoachFields;
  /** New readings to record, in the unit of `fields`. One below the current reading is a correction. */
  readings?: Partial<Record<Meter, number | null>>;
  /** When the unit changes: true converts the stored distances, false changes only the label. */
  shouldConvertDistances?: boolean;
}

async function reclassifyDistances(tx: SqlExecutor, coachId: string) {
  await reclassifyMeter(tx, coachId, 'odometer');
  await reclassifyMeter(tx, coachId, 'towOdometer');
}

async function convertDistances(tx: SqlExecutor, previous: Coach, coach: Coach) {
  if (coach.unit === previous.unit) return;
  await scaleCoachDistances(tx, coach.id, getDistanceFactor(previous.unit, coach.unit));
  const largestDistance = await getLargestDistance(tx, coach.id);
  if (largestDistance > MAX_READING) {
    throw new UserFacingError(
      `Converted distance=${largestDistance} exceeds MAX_READING=${MAX_READING}`,
      "One of this coach's distances is too large to convert. Look for a typo in the reading history and the service items.",
    );
  }
  await reclassifyDistances(tx, coach.id);
}

/** The towing switch decides whether the odometers of fuel entries count for the coach. */
async function applyTowingChange(tx: SqlExecutor, previous: Coach, coach: Coach) {
  if (coach.isTowable === previous.isTowable) return;
  await moveFuelReadings(tx, coach.id, coach.isTowable ? 'towOdometer' : 'odometer');
  await reclassifyDistances(tx, coach.id);
}

/** Resolves to the coach's id. */
export function saveCoach(context: OperationContext, input: CoachInput): Promise<string> {
  const { db, services } = context;
  return db.runTransaction(async (tx) => {
    const previous = input.id ? await getCoach(tx, input.id) : null;
    const coach: Coach = {
      ...coachFieldsSchema.parse(input.fields),
      id: previous?.id ?? services.crypto.createId(),
      createdAt: previous?.createdAt ?? services.clock.getNow().toISOString(),
    };
    await upsertCoach(tx, coach);
    if (previous && input.shouldConvertDistances) await convertDistances(tx, previous, coach);
    if (previous) await applyTowingChange(tx, previous, coach);

    for (const meter of METERS) {
      const value = input.readings?.[meter] ?? null;
      if (value !== null)
        await recordManualReading(tx, { coachId: coach.id, meter, value }, getToday(context));
    }
    return coach.id;
  });
}

/** Resolves to what the owner must confirm before `saveCoach`, in the new unit. Changes nothing. */
export function previewCoachEdit(context: OperationContext, input: CoachInput & { id: string }) {
  return runDryTransaction(context.db, async (tx) => {
    const previous = await getCoach(tx, input.id);
    const coach: Coach = { ...previous, ...coachFieldsSchema.parse(input.fields) };
    await upsertCoach(tx, coach);
    if (input.shouldConvertDistances) await convertDistances(tx, previous, coach);
    const towingChanges = await trackReadingChanges(tx, coach.id, () =>
      applyTowingChange(tx, previous, coach),
    );

    const changes: (ReadingChange & CorrectionCounts)[] = [];
    for (const meter of METERS) {
      const value = input.readings?.[meter] ?? null;
      const change =
        value === null
          ? towingChanges.find((towingChange) => towingChange.meter === meter)
          : await simulateReadingUpdate(tx, { coachId: coach.id, meter, value }, getToday(context));
      if (change) changes.push(change);
    }
    return changes;
  });
}
