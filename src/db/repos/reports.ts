import type { CalendarDate, DateRange } from '@/lib/dates/calendar-date';
import { ALL_TIME, closeRange } from '@/lib/dates/date-range';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { LogEntry } from '@/lib/records/log-entry';
import type { EntryGroup, MonthTotal } from '@/lib/reports/spending';

import { queryRow, type SqlExecutor } from '../database';
import { queryAttachments } from './attachments/attachments';
import { buildEntryCondition, queryLogEntries } from './entries/log-entries';
import { queryReadings } from './readings/readings';

export function listEntryGroups(db: SqlExecutor, filter: EntryFilter) {
  const { sql, parameters } = buildEntryCondition(filter);
  return db.query<EntryGroup>(
    `SELECT categoryKey, type, currency, sum(costMinor) AS costMinor, count(*) AS entryCount,
       coalesce(sum(nights), 0) AS nightCount,
       coalesce(sum(costMinor) FILTER (WHERE nights IS NOT NULL), 0) AS nightsCostMinor,
       (SELECT category FROM log_entries
        WHERE coachId = entry.coachId AND categoryKey = entry.categoryKey LIMIT 1) AS category
     FROM log_entries AS entry INDEXED BY category_totals
     WHERE ${sql} GROUP BY categoryKey, type, currency`,
    parameters,
  );
}

/** Lists the months that have entries, in date order. */
export function listMonthTotals(db: SqlExecutor, filter: EntryFilter) {
  const { sql, parameters } = buildEntryCondition(filter);
  return db.query<MonthTotal>(
    `SELECT substr(date, 1, 7) || '-01' AS monthStart, currency, sum(costMinor) AS costMinor
     FROM log_entries AS entry INDEXED BY month_totals
     WHERE ${sql} GROUP BY monthStart, currency ORDER BY monthStart, currency`,
    parameters,
  );
}

const IS_USABLE_ODOMETER = `coachId = ?1 AND meter = 'odometer' AND isCorrected = 0 AND date BETWEEN ?2 AND ?3`;

/** Resolves to the lowest reading of the first date in `range` that has one. */
export async function findFirstOdometerReading(db: SqlExecutor, coachId: string, range: DateRange) {
  const { from, to } = closeRange(range);
  const [reading] = await queryReadings(
    db,
    `INDEXED BY readings_by_date WHERE ${IS_USABLE_ODOMETER} ORDER BY date, lifetimeValue LIMIT 1`,
    [coachId, from, to],
  );
  return reading ?? null;
}

/** Resolves to the highest lifetime value in `range`, and the date of the last reading. */
export function findOdometerEnd(db: SqlExecutor, coachId: string, range: DateRange) {
  const { from, to } = closeRange(range);
  return queryRow<{ date: CalendarDate; lifetimeValue: number }>(
    db,
    `SELECT max(date) AS date, max(lifetimeValue) AS lifetimeValue
     FROM readings INDEXED BY readings_by_year WHERE ${IS_USABLE_ODOMETER} HAVING count(*) > 0`,
    [coachId, from, to],
  );
}

/** Lists up to `limit` entries that follow `previousEntry`, the oldest first. */
export function listEntryBatch(
  db: SqlExecutor,
  filter: EntryFilter,
  previousEntry: LogEntry | undefined,
  limit: number,
) {
  const { from, to } = closeRange(filter.range ?? ALL_TIME);
  const range = { from: previousEntry?.date ?? from, to };
  const { sql, parameters } = buildEntryCondition({ ...filter, range });
  return queryLogEntries(
    db,
    `INDEXED BY log_entries_by_date WHERE ${sql}
       AND (entry.date > ? OR entry.sequence > coalesce((SELECT sequence FROM log_entries WHERE id = ?), 0))
     ORDER BY entry.date, entry.sequence LIMIT ?`,
    [...parameters, range.from, previousEntry?.id ?? null, limit],
  );
}

export function listMaintenanceAttachments(db: SqlExecutor, coachId: string) {
  return queryAttachments(
    db,
    `WHERE parentType = 'entry'
       AND parentId IN (SELECT id FROM log_entries WHERE coachId = ? AND type = 'maintenance')
     ORDER BY sequence`,
    [coachId],
  );
}
