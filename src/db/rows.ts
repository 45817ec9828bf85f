/** Conversions between records and rows. Columns have the names of the records' properties. */
import type { SqlValue } from '@/services/types';

import type { SqlExecutor } from './database';

/** A record as SQLite returns it, with 0 or 1 for each boolean. */
export type RowOf<Value> = {
  [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key];
};

type ColumnOf<Value> = keyof Value & string;

/** Keeps the widest table well below the SQLite limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

/**
 * Inserts `records` in order, many to a statement. With `conflictColumn`, a record whose value in
 * that column exists updates its row instead.
 */
export async function insertRows<Value>(
  db: SqlExecutor,
  table: string,
  columns: readonly ColumnOf<Value>[],
  records: readonly Value[],
  conflictColumn?: ColumnOf<Value>,
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter((column) => column !== conflictColumn)
    .map((column) => `${column} = excluded.${column}`);
  const upsertClause = conflictColumn
    ? `ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments.join()}`
    : '';

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    await db.query(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${upsertClause}`,
      batch.flatMap((record) => columns.map((column) => toSqlValue(record[column]))),
    );
  }
}
