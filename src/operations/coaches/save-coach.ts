import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { getCoach, upsertCoach } from '@/db/repos/coaches';
import { moveFuelReadings } from '@/db/repos/readings/readings';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { CorrectionCounts } from '@/lib/readings/reading-change-text';
import { coachFieldsSchema, type Coach, type CoachFields } from '@/lib/records/coach';
import { METERS, type Meter } from '@/lib/units';

import { getToday, type OperationContext } from '../context';
import { runReadingWrite } from '../readings/run-reading-write';
import { recordManualReading, simulateReadingUpdate } from '../readings/update-reading';
import { reclassifyDistances } from '../readings/write-readings';
import { convertDistances } from './convert-distances';

export interface CoachInput {
  /** Absent for a new coach. */
  id?: string;
  fields: CoachFields;
  /** New readings to record, in the unit of `fields`. One below the current reading is a correction. */
  readings?: Partial<Record<Meter, number | null>>;
  /** When the unit changes: true converts the stored distances, false changes only the label. */
  shouldConvertDistances?: boolean;
}

/** The towing switch decides whether the odometers of fuel entries count for the coach. */
function applyTowingChange(tx: SqlExecutor, coach: Coach): Promise<ReadingChange[]> {
  return runReadingWrite(tx, coach.id, async () => {
    await moveFuelReadings(tx, coach.id, coach.isTowable ? 'towOdometer' : 'odometer');
    await reclassifyDistances(tx, coach.id);
  });
}

/** Writes everything but `input.readings`. `towingChanges` are in the new unit. */
async function writeCoach(context: OperationContext, tx: SqlExecutor, input: CoachInput) {
  const { crypto, clock } = context.services;
  const previous = input.id ? await getCoach(tx, input.id) : null;
  const coach: Coach = {
    ...coachFieldsSchema.parse(input.fields),
    id: previous?.id ?? crypto.createId(),
    createdAt: previous?.createdAt ?? clock.getNow().toISOString(),
  };
  await upsertCoach(tx, coach);
  if (previous && previous.unit !== coach.unit && input.shouldConvertDistances) {
    await convertDistances(tx, previous, coach.unit, getToday(context));
  }
  const isTowingChanged = previous !== null && previous.isTowable !== coach.isTowable;
  return {
    coachId: coach.id,
    towingChanges: isTowingChanged ? await applyTowingChange(tx, coach) : [],
  };
}

/** Resolves to the coach's id. */
export function saveCoach(context: OperationContext, input: CoachInput): Promise<string> {
  return context.db.runTransaction(async (tx) => {
    const { coachId } = await writeCoach(context, tx, input);
    for (const meter of METERS) {
      const value = input.readings?.[meter] ?? null;
      if (value === null) continue;
      await recordManualReading(tx, { coachId, meter, value }, getToday(context));
    }
    return coachId;
  });
}

/** Resolves to what the owner must confirm before `saveCoach`, in the new unit. Changes nothing. */
export function previewCoachEdit(context: OperationContext, input: CoachInput & { id: string }) {
  return runDryTransaction(context.db, async (tx) => {
    const { coachId, towingChanges } = await writeCoach(context, tx, input);
    const changes: (ReadingChange & CorrectionCounts)[] = [];
    for (const meter of METERS) {
      const value = input.readings?.[meter] ?? null;
      const change =
        value === null
          ? towingChanges.find((towingChange) => towingChange.meter === meter)
          : await simulateReadingUpdate(tx, { coachId, meter, value }, getToday(context));
      if (change) changes.push(change);
    }
    return changes;
  });
}
