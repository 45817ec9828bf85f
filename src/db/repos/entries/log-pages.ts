/** The queries of the Log. Each reads one page, the months of that page, or a bounded count. */
import { getMonthRange, type CalendarDate } from '@/lib/dates/calendar-date';
import { closeRange } from '@/lib/dates/date-range';
import { isRangeBounded, type LogSelection } from '@/lib/log/log-filter';
import type { Money } from '@/lib/money';
import { toMatchQuery } from '@/lib/search/match-query';

import { queryRow, type SqlExecutor } from '../../database';
import { SEQUENCE_MODULUS } from '../../migrations/0001-initial-schema/search';
import { buildEntryCondition, queryLogEntries } from './log-entries';

/** The position of the last entry of a page. */
export interface LogCursor {
  date: CalendarDate;
  sequence: number;
}

/** Counting by date range or text stops here, since it visits every entry that it counts. */
const MAX_SCANNED_ENTRY_COUNT = 1_000;

/** Returns the SQL after `FROM`, with the table alias `entry`, and the order that needs no sort. */
function buildSource(selection: LogSelection) {
  const condition = buildEntryCondition(selection);
  const matchQuery = toMatchQuery(selection.text);
  if (matchQuery === null) {
    return {
      sql: `log_entries AS entry WHERE ${condition.sql}`,
      parameters: condition.parameters,
      newestFirst: 'entry.date DESC, entry.sequence DESC',
    };
  }
  // The rowid of entry_search starts with the date, so its bounds skip the matches outside the range.
  const { from, to } = closeRange(selection.range);
  return {
    sql: `entry_search
      CROSS JOIN log_entries AS entry ON entry.sequence = entry_search.rowid % ${SEQUENCE_MODULUS}
      WHERE entry_search MATCH ?
        AND entry_search.rowid >= replace(?, '-', '') * ${SEQUENCE_MODULUS}
        AND entry_search.rowid < (replace(?, '-', '') + 1) * ${SEQUENCE_MODULUS}
        AND ${condition.sql}`,
    parameters: [matchQuery, from, to, ...condition.parameters],
    newestFirst: 'entry_search.rowid DESC',
  };
}

/** Lists up to `pageSize` entries after `cursor`, the newest first. */
export async function listEntryPage(
  db: SqlExecutor,
  selection: LogSelection,
  cursor: LogCursor | null,
  pageSize: number,
) {
  // The cursor's date replaces the end of the range, so that the index scan starts at the cursor.
  const range = { ...selection.range, to: cursor?.date ?? selection.range.to };
  const { sql, parameters, newestFirst } = buildSource({ ...selection, range });
  const cursorCondition = cursor ? 'AND (entry.date < ? OR entry.sequence < ?)' : '';
  const positions = await db.query<LogCursor>(
    `SELECT entry.date, entry.sequence FROM ${sql} ${cursorCondition}
     ORDER BY ${newestFirst} LIMIT ${pageSize + 1}`,
    cursor ? [...parameters, cursor.date, cursor.sequence] : parameters,
  );

  const pagePositions = positions.slice(0, pageSize);
  const entries = await queryLogEntries(
    db,
    `WHERE entry.sequence IN (SELECT value FROM json_each(?))
     ORDER BY entry.date DESC, entry.sequence DESC`,
    [JSON.stringify(pagePositions.map(({ sequence }) => sequence))],
  );
  const nextCursor = positions.length > pageSize ? pagePositions.at(-1) : null;
  return { entries, nextCursor: nextCursor ?? null };
}

/** Sums the selected entries by month (`YYYY-MM`) and currency, over the whole months of `dates`. */
export function sumMonthlyCosts(
  db: SqlExecutor,
  selection: LogSelection,
  dates: { from: CalendarDate; to: CalendarDate },
) {
  const { from, to } = closeRange(selection.range);
  const firstDay = getMonthRange(dates.from).from;
  const lastDay = getMonthRange(dates.to).to;
  const range = {
    from: from > firstDay ? from : firstDay,
    to: to < lastDay ? to : lastDay,
  };
  const { sql, parameters } = buildSource({ ...selection, range });
  return db.query<Money & { month: string }>(
    `SELECT substr(date, 1, 7) AS month, currency, sum(costMinor) AS costMinor
     FROM ${sql} GROUP BY month, currency ORDER BY count(*) DESC, currency`,
    parameters,
  );
}

/** With `isLowerBound`, more than `entryCount` entries are selected. */
export async function countSelectedEntries(db: SqlExecutor, selection: LogSelection) {
  if (!isRangeBounded(selection.range) && selection.text === '') {
    const { sql, parameters } = buildEntryCondition(selection);
    const row = await queryRow<{ entryCount: number | null }>(
      db,
      `SELECT sum(entryCount) AS entryCount FROM entry_counts AS entry WHERE ${sql}`,
      parameters,
    );
    return { entryCount: row?.entryCount ?? 0, isLowerBound: false };
  }

  const { sql, parameters } = buildSource(selection);
  const row = await queryRow<{ entryCount: number }>(
    db,
    `SELECT count(*) AS entryCount FROM (SELECT 1 FROM ${sql} LIMIT ${MAX_SCANNED_ENTRY_COUNT + 1})`,
    parameters,
  );
  const scannedCount = row?.entryCount ?? 0;
  return {
    entryCount: Math.min(scannedCount, MAX_SCANNED_ENTRY_COUNT),
    isLowerBound: scannedCount > MAX_SCANNED_ENTRY_COUNT,
  };
}
