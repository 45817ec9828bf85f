import type { SqlExecutor } from '@/db/database';
import { getCoach, scaleCoachDistances, upsertCoach } from '@/db/repos/coaches';
import { moveFuelReadings } from '@/db/repos/readings';
import { coachFieldsSchema, type Coach, type CoachFields } from '@/lib/records/coach';
import { getDistanceFactor, METERS, type Meter } from '@/lib/units';

import { getToday, type OperationContext } from '../context';
import { recordManualReading } from '../readings/update-reading';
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

async function applyCoachChanges(
  tx: SqlExecutor,
  previous: Coach,
  coach: Coach,
  shouldConvertDistances: boolean,
) {
  const isConverted = shouldConvertDistances && coach.unit !== previous.unit;
  const isTowingChanged = coach.isTowable !== previous.isTowable;
  if (isConverted)
    await scaleCoachDistances(tx, coach.id, getDistanceFactor(previous.unit, coach.unit));
  if (isTowingChanged)
    await moveFuelReadings(tx, coach.id, coach.isTowable ? 'towOdometer' : 'odometer');
  if (isConverted || isTowingChanged) {
    await reclassifyMeter(tx, coach.id, 'odometer');
    await reclassifyMeter(tx, coach.id, 'towOdometer');
  }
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
    if (previous)
      await applyCoachChanges(tx, previous, coach, input.shouldConvertDistances ?? false);

    for (const meter of METERS) {
      const value = input.readings?.[meter] ?? null;
      if (value !== null)
        await recordManualReading(tx, { coachId: coach.id, meter, value }, getToday(context));
    }
    return coach.id;
  });
}
