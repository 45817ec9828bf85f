import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { UsageSpan } from '@/lib/service/forecast';
import type { Meter } from '@/lib/units';

import { queryRow, type SqlExecutor } from '../../database';
import { queryLogEntries } from '../entries/log-entries';
import { queryReadings } from '../readings/readings';

/** Lists the entries that completed the item, the latest first. */
export function listCompletions(db: SqlExecutor, serviceItemId: string, limit: number) {
  return queryLogEntries(
    db,
    `JOIN completed_items AS completed ON completed.entryId = entry.id
     WHERE completed.serviceItemId = ?
     ORDER BY completed.date DESC, entry.odometer DESC, entry.genHours DESC, entry.sequence DESC
     LIMIT ?`,
    [serviceItemId, limit],
  );
}

export async function countCompletions(db: SqlExecutor, serviceItemId: string): Promise<number> {
  const row = await queryRow<{ completionCount: number }>(
    db,
    'SELECT count(*) AS completionCount FROM completed_items WHERE serviceItemId = ?',
    [serviceItemId],
  );
  return row?.completionCount ?? 0;
}

/**
 * Finds the earliest uncorrected reading in `range` and the highest one up to its end. The highest
 * stands for the latest, because an entry may carry a reading below the current one.
 */
export async function findUsageSpan(
  db: SqlExecutor,
  coachId: string,
  meter: Meter,
  range: { from: CalendarDate; to: CalendarDate },
): Promise<UsageSpan | null> {
  const [first] = await queryReadings(
    db,
    `INDEXED BY readings_by_date
     WHERE coachId = ? AND meter = ? AND isCorrected = 0 AND date BETWEEN ? AND ?
     ORDER BY date, lifetimeValue DESC LIMIT 1`,
    [coachId, meter, range.from, range.to],
  );
  const [last] = await queryReadings(
    db,
    `INDEXED BY readings_by_value
     WHERE coachId = ? AND meter = ? AND isCorrected = 0 AND date <= ?
     ORDER BY meterIndex DESC, value DESC, date DESC LIMIT 1`,
    [coachId, meter, range.to],
  );
  return first && last ? { first, last } : null;
}
