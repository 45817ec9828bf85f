import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import { countCorrectedEntryReadings, findCurrentReading } from '@/db/repos/readings/readings';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { detectReadingChange, type ReadingChange } from '@/lib/readings/reading-change';
import { readingField } from '@/lib/records/fields';
import type { ScheduledItem } from '@/lib/service/schedule';
import type { Meter } from '@/lib/units';

import { getToday, type OperationContext } from '../context';
import { loadServiceSchedule } from '../service/load-service-schedule';
import { lowerEstimates } from '../service/lower-estimates';
import { appendReadings } from './write-readings';

export interface ReadingUpdate {
  coachId: string;
  meter: Meter;
  value: number;
}

export interface ReadingUpdatePreview extends ReadingChange {
  /** The entries whose reading a correction would override. */
  entryCount: number;
  /** The service items whose baseline a correction would change. */
  itemCount: number;
}

/** Records a reading dated `date`. One below the current reading is stored as a correction. */
export async function recordManualReading(
  tx: SqlExecutor,
  { coachId, meter, value }: ReadingUpdate,
  date: CalendarDate,
): Promise<void> {
  const current = await findCurrentReading(tx, coachId, meter);
  const source = current && value < current.value ? 'correction' : 'manual';
  await appendReadings(tx, coachId, [
    {
      coachId,
      meter,
      source,
      date,
      value: readingField.parse(value),
      replacedValue: null,
      entryId: null,
    },
  ]);
  // An estimate may still hold the value of a deleted first reading.
  if (!current) await lowerEstimates(tx, coachId, meter);
}

/** Call it after the owner has confirmed what `previewReadingUpdate` reports. */
export function updateReading(context: OperationContext, update: ReadingUpdate): Promise<void> {
  return context.db.runTransaction((tx) => recordManualReading(tx, update, getToday(context)));
}

function countChangedBaselines(previousItems: ScheduledItem[], nextItems: ScheduledItem[]): number {
  const previousById = new Map(previousItems.map((scheduled) => [scheduled.item.id, scheduled]));
  return nextItems.filter(({ item, nextDistance, nextHours }) => {
    const previous = previousById.get(item.id);
    return previous?.nextDistance !== nextDistance || previous.nextHours !== nextHours;
  }).length;
}

/** Resolves to what the owner must confirm about `update`, or to null. `tx` is a dry transaction. */
export async function simulateReadingUpdate(
  tx: SqlExecutor,
  update: ReadingUpdate,
  today: CalendarDate,
): Promise<ReadingUpdatePreview | null> {
  const { coachId, meter, value } = update;
  const coach = await getCoach(tx, coachId);
  const current = await findCurrentReading(tx, coachId, meter);
  const change = detectReadingChange(meter, coach.unit, current?.value ?? null, value);
  if (change?.kind !== 'decrease') return change && { ...change, entryCount: 0, itemCount: 0 };

  const previousEntryCount = await countCorrectedEntryReadings(tx, coachId, meter);
  const previousSchedule = await loadServiceSchedule(tx, coach, today);
  await recordManualReading(tx, update, today);
  const nextSchedule = await loadServiceSchedule(tx, coach, today);
  return {
    ...change,
    entryCount: (await countCorrectedEntryReadings(tx, coachId, meter)) - previousEntryCount,
    itemCount: countChangedBaselines(previousSchedule.items, nextSchedule.items),
  };
}

/** Resolves to what the owner must confirm before `updateReading`, or to null. Changes nothing. */
export function previewReadingUpdate(context: OperationContext, update: ReadingUpdate) {
  return runDryTransaction(context.db, (tx) =>
    simulateReadingUpdate(tx, update, getToday(context)),
  );
}
