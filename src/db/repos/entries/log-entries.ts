import type { EntryFilter } from '@/lib/entries/entry-filter';
import {
  toCategoryKey,
  type CompletedItem,
  type LogEntry,
  type LogEntryRecord,
} from '@/lib/records/log-entry';
import type { SqlValue } from '@/services/types';

import { queryRow, type SqlExecutor } from '../../database';
import { insertRows, type RowOf } from '../../rows';

const RECORD_COLUMNS = [
  'id',
  'coachId',
  'type',
  'date',
  'title',
  'costMinor',
  'currency',
  'category',
  'notes',
  'odometer',
  'genHours',
  'placeName',
  'locationText',
  'nights',
  'rating',
  'fuelVolume',
  'fuelVolumeUnit',
  'fuelUnitPriceMilli',
  'fuelKind',
  'isPartialFill',
  'hasMissedFill',
  'vendor',
  'isFromPreviousOwner',
] as const;

const SELECT_ENTRIES = `
  SELECT ${RECORD_COLUMNS.map((column) => `entry.${column}`).join()},
    CASE WHEN entry.type = 'maintenance' THEN (
      SELECT json_group_array(json_object('serviceItemId', serviceItemId, 'name', name) ORDER BY position)
      FROM completed_items WHERE entryId = entry.id
    ) END AS completedItems,
    entry.odometer IS NOT NULL AND EXISTS (
      SELECT 1 FROM readings WHERE entryId = entry.id AND meter = 'odometer' AND isCorrected
    ) AS isOdometerCorrected,
    entry.genHours IS NOT NULL AND EXISTS (
      SELECT 1 FROM readings WHERE entryId = entry.id AND meter = 'genHours' AND isCorrected
    ) AS isGenHoursCorrected,
    (SELECT count(*) FROM attachments WHERE parentType = 'entry' AND parentId = entry.id) AS attachmentCount
  FROM log_entries AS entry`;

type EntryRow = RowOf<Omit<LogEntry, 'completedItems'>> & { completedItems: string | null };

function toLogEntry(row: EntryRow): LogEntry {
  return {
    ...row,
    completedItems: row.completedItems ? (JSON.parse(row.completedItems) as CompletedItem[]) : [],
    isPartialFill: row.isPartialFill === 1,
    hasMissedFill: row.hasMissedFill === 1,
    isFromPreviousOwner: row.isFromPreviousOwner === 1,
    isOdometerCorrected: row.isOdometerCorrected === 1,
    isGenHoursCorrected: row.isGenHoursCorrected === 1,
  };
}

/** `clauses` is the SQL after `FROM log_entries AS entry`. */
export async function queryLogEntries(
  db: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<LogEntry[]> {
  const rows = await db.query<EntryRow>(`${SELECT_ENTRIES} ${clauses}`, parameters);
  return rows.map(toLogEntry);
}

/** Returns the `WHERE` condition of `filter`, for the table alias `entry`. */
export function buildEntryCondition({ coachId, range, types, categoryKeys }: EntryFilter) {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  const addCondition = (sql: string, values: readonly SqlValue[]) => {
    conditions.push(sql);
    parameters.push(...values);
  };
  const addMembership = (column: string, values: readonly string[] = []) => {
    if (values.length > 0) addCondition(`${column} IN (${values.map(() => '?').join()})`, values);
  };

  addCondition('entry.coachId = ?', [coachId]);
  if (range?.from) addCondition('entry.date >= ?', [range.from]);
  if (range?.to) addCondition('entry.date <= ?', [range.to]);
  addMembership('entry.type', types);
  addMembership('entry.categoryKey', categoryKeys);
  return { sql: conditions.join(' AND '), parameters };
}

export async function findLogEntry(db: SqlExecutor, id: string): Promise<LogEntry | null> {
  const [entry] = await queryLogEntries(db, 'WHERE entry.id = ?', [id]);
  return entry ?? null;
}

/** Lists every entry that matches `filter`, the oldest first. */
export function listLogEntries(db: SqlExecutor, filter: EntryFilter): Promise<LogEntry[]> {
  const { sql, parameters } = buildEntryCondition(filter);
  return queryLogEntries(db, `WHERE ${sql} ORDER BY entry.date, entry.sequence`, parameters);
}

/** Resolves to one total for each currency among the entries that match `filter`. */
export function sumEntryCosts(db: SqlExecutor, filter: EntryFilter) {
  const { sql, parameters } = buildEntryCondition(filter);
  return db.query<{ currency: string; costMinor: number; entryCount: number }>(
    `SELECT currency, sum(costMinor) AS costMinor, count(*) AS entryCount
     FROM log_entries AS entry WHERE ${sql} GROUP BY currency ORDER BY entryCount DESC`,
    parameters,
  );
}

/** Resolves to the spelling that the coach's other entries use for the entry's category, or null. */
export async function findCategorySpelling(
  db: SqlExecutor,
  entry: LogEntryRecord,
): Promise<string | null> {
  const row = await queryRow<{ category: string }>(
    db,
    'SELECT category FROM log_entries WHERE coachId = ? AND categoryKey = ? AND id <> ? LIMIT 1',
    [entry.coachId, toCategoryKey(entry.category), entry.id],
  );
  return row?.category ?? null;
}

/** Writes entries and their completed items, but not their readings. `db` must be a transaction. */
export async function upsertLogEntries(db: SqlExecutor, entries: LogEntryRecord[]): Promise<void> {
  // Items first: each item that follows its entry would erase and rewrite the entry's search terms.
  await db.query('DELETE FROM completed_items WHERE entryId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map(({ id }) => id)),
  ]);
  const completedRows = entries.flatMap(({ id, date, completedItems }) =>
    completedItems.map((item, position) => ({ ...item, entryId: id, position, date })),
  );
  await insertRows(
    db,
    'completed_items',
    ['entryId', 'position', 'serviceItemId', 'name', 'date'],
    completedRows,
  );

  const entryRows = entries.map((entry) => ({
    ...entry,
    categoryKey: toCategoryKey(entry.category),
  }));
  await insertRows(db, 'log_entries', [...RECORD_COLUMNS, 'categoryKey'], entryRows, 'id');
}

/** Foreign keys and triggers delete the entry's readings, completed items and attachment rows. */
export async function deleteLogEntryRow(db: SqlExecutor, id: string): Promise<void> {
  await db.query('DELETE FROM log_entries WHERE id = ?', [id]);
}

export async function countEntriesInCurrency(db: SqlExecutor, currency: string): Promise<number> {
  const row = await queryRow<{ entryCount: number }>(
    db,
    'SELECT count(*) AS entryCount FROM log_entries WHERE currency = ?',
    [currency],
  );
  return row?.entryCount ?? 0;
}

/** `exponentChange` is the exponent of `toCurrency` minus that of `fromCurrency`. */
export async function relabelEntryCurrency(
  db: SqlExecutor,
  {
    fromCurrency,
    toCurrency,
    exponentChange,
  }: { fromCurrency: string; toCurrency: string; exponentChange: number },
): Promise<void> {
  const multiplier = 10 ** Math.max(exponentChange, 0);
  const divisor = 10 ** Math.max(-exponentChange, 0);
  await db.query(
    'UPDATE log_entries SET currency = ?, costMinor = round(1.0 * costMinor * ? / ?) WHERE currency = ?',
    [toCurrency, multiplier, divisor, fromCurrency],
  );
}

export async function getHighestCostMinor(db: SqlExecutor, currency: string): Promise<number> {
  const row = await queryRow<{ costMinor: number | null }>(
    db,
    'SELECT max(costMinor) AS costMinor FROM log_entries WHERE currency = ?',
    [currency],
  );
  return row?.costMinor ?? 0;
}
