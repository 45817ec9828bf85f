import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { FuelKind } from '@/lib/records/log-entry';

import { queryRow, type SqlExecutor } from '../../database';
import { queryAttachments } from '../attachments/attachments';
import { queryLogEntries } from './log-entries';

export function listEntriesOnDates(db: SqlExecutor, coachId: string, dates: CalendarDate[]) {
  return queryLogEntries(
    db,
    'WHERE entry.coachId = ? AND entry.date IN (SELECT value FROM json_each(?))',
    [coachId, JSON.stringify(dates)],
  );
}

/** Resolves to the coach's spelling of each category, by category key. */
export async function getCategorySpellings(db: SqlExecutor, coachId: string) {
  const rows = await db.query<{ categoryKey: string; category: string }>(
    'SELECT categoryKey, category FROM log_entries WHERE coachId = ? GROUP BY categoryKey',
    [coachId],
  );
  return new Map(rows.map(({ categoryKey, category }) => [categoryKey, category]));
}

/** Resolves to the kind of the coach's latest gas or diesel fill, or null. */
export async function findEngineFuelKind(db: SqlExecutor, coachId: string) {
  const row = await queryRow<{ fuelKind: FuelKind }>(
    db,
    `SELECT fuelKind FROM log_entries
     WHERE coachId = ? AND type = 'fuel' AND fuelKind <> 'propane' ORDER BY date DESC LIMIT 1`,
    [coachId],
  );
  return row?.fuelKind ?? null;
}

export function listAttachmentsOfEntries(db: SqlExecutor, entryIds: string[]) {
  return queryAttachments(
    db,
    "WHERE parentType = 'entry' AND parentId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(entryIds)],
  );
}

export async function deleteLogEntryRows(db: SqlExecutor, entryIds: string[]): Promise<void> {
  await db.query('DELETE FROM log_entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entryIds),
  ]);
}
