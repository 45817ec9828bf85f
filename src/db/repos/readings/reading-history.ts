import type { ReadingCursor } from '@/lib/readings/reading-history';
import type { Meter } from '@/lib/units';

import type { SqlExecutor } from '../../database';
import { queryLogEntries } from '../entries/log-entries';
import { queryReadings } from './readings';

const FIRST_PAGE_CURSOR: ReadingCursor = { date: '9999-12-31', sequence: 0 };

/** Lists the readings that precede `cursor`, the newest first. */
export function listReadingsBefore(
  db: SqlExecutor,
  { coachId, meter }: { coachId: string; meter: Meter },
  cursor: ReadingCursor | null,
  rowCount: number,
) {
  const { date, sequence } = cursor ?? FIRST_PAGE_CURSOR;
  return queryReadings(
    db,
    `WHERE coachId = ? AND meter = ? AND (date, sequence) < (?, ?)
     ORDER BY date DESC, sequence DESC LIMIT ?`,
    [coachId, meter, date, sequence, rowCount],
  );
}

export function listEntriesById(db: SqlExecutor, ids: string[]) {
  return queryLogEntries(db, 'WHERE entry.id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
