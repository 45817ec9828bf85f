import type { EntryFilter } from '@/lib/entries/entry-filter';
import type { EntryType } from '@/lib/records/log-entry';
import { createEmptyEntryCounts } from '@/lib/transfer/transfer-format';
import type { CoachFile, TransferInventory } from '@/lib/transfer/transfer-selection';

import { queryRow, type SqlExecutor } from '../../database';
import { buildEntryCondition } from '../entries/log-entries';
import { queryReadings } from '../readings/readings';

/** Lists the coach's documents and then the attachments of its entries, the oldest entry first. */
export function listCoachFiles(db: SqlExecutor, coachId: string): Promise<CoachFile[]> {
  return db.query(
    `SELECT attachment.*, entry.type AS entryType, entry.date AS entryDate,
       coalesce(entry.title, entry.placeName, entry.vendor, entry.category) AS entryName
     FROM attachments AS attachment
     LEFT JOIN log_entries AS entry ON parentType = 'entry' AND entry.id = parentId
     WHERE entry.coachId = ?1 OR (parentType = 'coach' AND parentId = ?1)
     ORDER BY entry.date, attachment.sequence`,
    [coachId],
  );
}

export async function getTransferInventory(
  db: SqlExecutor,
  coachId: string,
): Promise<TransferInventory> {
  const itemRow = await queryRow<{ itemCount: number }>(
    db,
    'SELECT count(*) AS itemCount FROM service_items WHERE coachId = ?',
    [coachId],
  );
  const typeRows = await db.query<{ type: EntryType; entryCount: number }>(
    'SELECT type, count(*) AS entryCount FROM log_entries WHERE coachId = ? GROUP BY type',
    [coachId],
  );
  const entryCounts = createEmptyEntryCounts();
  for (const { type, entryCount } of typeRows) entryCounts[type] = entryCount;
  return {
    serviceItemCount: itemRow?.itemCount ?? 0,
    entryCounts,
    files: await listCoachFiles(db, coachId),
  };
}

/** Lists the corrections and replacements of both meters, by date and then sequence. */
export function listCoachMeterEvents(db: SqlExecutor, coachId: string) {
  return queryReadings(
    db,
    "WHERE coachId = ? AND source IN ('correction', 'replacement') ORDER BY date, sequence",
    [coachId],
  );
}

export function listReadingsOfEntries(db: SqlExecutor, filter: EntryFilter) {
  const { sql, parameters } = buildEntryCondition(filter);
  return queryReadings(
    db,
    `WHERE entryId IN (SELECT id FROM log_entries AS entry WHERE ${sql})`,
    parameters,
  );
}
