/** Earlier values for the entry form. No query here reads more rows as the log grows. */
import type { EntryType, FuelKind } from '@/lib/records/log-entry';
import type { VolumeUnit } from '@/lib/units';

import { queryRow, type SqlExecutor } from '../../database';

const RECENT_ENTRY_COUNT = 200;
const MAX_PREFIX_MATCH_COUNT = 8;
const LAST_CODE_POINT = '\u{10FFFF}';

/** The expression of the index `log_entries_by_place`. */
const PLACE = 'coalesce(placeName, vendor) COLLATE NOCASE';

/** Lists the places of the coach's latest entries of `type`, the most recent first. */
export async function listRecentPlaces(db: SqlExecutor, coachId: string, type: EntryType) {
  const rows = await db.query<{ place: string }>(
    `SELECT place, max(date) AS lastDate FROM (
       SELECT ${PLACE} AS place, date FROM log_entries WHERE coachId = ? AND type = ?
       ORDER BY date DESC LIMIT ${RECENT_ENTRY_COUNT}
     ) WHERE place IS NOT NULL GROUP BY place ORDER BY lastDate DESC`,
    [coachId, type],
  );
  return rows.map(({ place }) => place);
}

/** Lists places of any coach and any date that start with `prefix`, in alphabetical order. */
export async function listPlacesByPrefix(db: SqlExecutor, type: EntryType, prefix: string) {
  // One index lookup for each distinct place. SELECT DISTINCT would visit every entry at a place.
  const selectFirstPlace = (lowerBound: string) => `(
    SELECT ${PLACE} FROM log_entries WHERE type = ?1 AND ${PLACE} ${lowerBound} AND ${PLACE} < ?3
    ORDER BY ${PLACE} LIMIT 1
  )`;
  const rows = await db.query<{ place: string }>(
    `WITH RECURSIVE matches (place) AS (
       SELECT ${selectFirstPlace('>= ?2')}
       UNION ALL
       SELECT ${selectFirstPlace('> place')} FROM matches WHERE place IS NOT NULL
       LIMIT ${MAX_PREFIX_MATCH_COUNT}
     ) SELECT place FROM matches WHERE place IS NOT NULL`,
    [type, prefix, prefix + LAST_CODE_POINT],
  );
  return rows.map(({ place }) => place);
}

/** Lists the categories of every coach's entries of `type`, the most used first. */
export async function listUsedCategories(db: SqlExecutor, type: EntryType): Promise<string[]> {
  const rows = await db.query<{ category: string }>(
    `SELECT (
       SELECT category FROM log_entries
       WHERE coachId = counts.coachId AND categoryKey = counts.categoryKey LIMIT 1
     ) AS category
     FROM entry_counts AS counts WHERE type = ?
     GROUP BY categoryKey ORDER BY sum(entryCount) DESC, categoryKey`,
    [type],
  );
  return rows.map(({ category }) => category);
}

/** Resolves to the fuel kind and volume unit of the coach's latest fill, or to null. */
export function findLastFuelChoice(db: SqlExecutor, coachId: string) {
  return queryRow<{ fuelKind: FuelKind | null; fuelVolumeUnit: VolumeUnit | null }>(
    db,
    `SELECT fuelKind, fuelVolumeUnit FROM log_entries WHERE coachId = ? AND type = 'fuel'
     ORDER BY date DESC, sequence DESC LIMIT 1`,
    [coachId],
  );
}
