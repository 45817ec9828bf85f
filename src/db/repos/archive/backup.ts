/** SQL that runs on the app's database and on the snapshot in a backup alike. */
import type { LogbookSummary } from '@/lib/backup/backup-format';
import type { SqlValue } from '@/services/types';

import { queryRow, type SqlExecutor } from '../../database';
import { queryAttachments } from '../attachments/attachments';

const BATCH_SIZE = 250;

export type TableRow = Record<string, SqlValue>;

export interface TableDefinition {
  name: string;
  columns: string[];
  keyColumns: string[];
}

export async function getLogbookSummary(db: SqlExecutor): Promise<LogbookSummary> {
  const summary = await queryRow<LogbookSummary>(
    db,
    `SELECT
       (SELECT count(*) FROM coaches) AS coachCount,
       (SELECT count(*) FROM service_items) AS serviceItemCount,
       (SELECT count(*) FROM log_entries) AS entryCount,
       (SELECT count(*) FROM wallet_items) AS walletItemCount,
       (SELECT count(*) FROM wallet_items WHERE kind = 'card') AS cardCount,
       (SELECT count(*) FROM contacts) AS contactCount,
       count(*) AS attachmentCount,
       coalesce(sum(sizeBytes), 0) AS attachmentBytes
     FROM attachments`,
  );
  if (!summary) throw new Error('Aggregate query on attachments returned no row');
  return summary;
}

export function listAllAttachments(db: SqlExecutor) {
  return queryAttachments(db, 'ORDER BY sequence');
}

export async function setAttachmentPath(
  db: SqlExecutor,
  id: string,
  filePath: string,
): Promise<void> {
  await db.query('UPDATE attachments SET filePath = ? WHERE id = ?', [filePath, id]);
}

export async function getTableDefinition(db: SqlExecutor, name: string): Promise<TableDefinition> {
  const columns = await db.query<{ name: string; pk: number }>(
    'SELECT name, pk FROM pragma_table_info(?) ORDER BY pk, cid',
    [name],
  );
  return {
    name,
    columns: columns.map((column) => column.name),
    keyColumns: columns.filter(({ pk }) => pk > 0).map((column) => column.name),
  };
}

export async function countRows(db: SqlExecutor, tableNames: string[]): Promise<number> {
  const counts = tableNames.map((name) => `(SELECT count(*) FROM ${name})`);
  const row = await queryRow<{ rowCount: number }>(db, `SELECT ${counts.join('+')} AS rowCount`);
  return row?.rowCount ?? 0;
}

/** Passes every row of `table` to `processBatch`, in the order of the primary key. */
export async function scanTable(
  db: SqlExecutor,
  { name, columns, keyColumns }: TableDefinition,
  processBatch: (rows: TableRow[]) => Promise<void>,
): Promise<void> {
  const keyCondition = `WHERE (${keyColumns.join()}) > (${keyColumns.map(() => '?').join()})`;
  let lastKey: SqlValue[] = [];
  let rows: TableRow[];
  do {
    rows = await db.query<TableRow>(
      `SELECT ${columns.join()} FROM ${name} ${lastKey.length > 0 ? keyCondition : ''}
       ORDER BY ${keyColumns.join()} LIMIT ${BATCH_SIZE}`,
      lastKey,
    );
    await processBatch(rows);
    const lastRow = rows.at(-1);
    lastKey = keyColumns.map((column) => lastRow?.[column] ?? null);
  } while (rows.length === BATCH_SIZE);
}

/**
 * Empties `tableNames` in the given order, inside the caller's transaction. FTS5's `secure-delete`
 * rewrites index pages for every row, so it is suspended, and `rebuild` erases the indexes whole.
 */
export async function deleteAllRows(tx: SqlExecutor, tableNames: string[]): Promise<void> {
  const searchTables = await tx.query<{ name: string }>(
    "SELECT name FROM pragma_table_list WHERE type = 'virtual'",
  );
  const runSearchCommand = (values: string) =>
    tx.execute(
      searchTables
        .map(({ name }) => `INSERT INTO ${name} (${name}, rank) VALUES (${values});`)
        .join(''),
    );

  await runSearchCommand("'secure-delete', 0");
  // One statement empties an index faster than the record tables' triggers do, row by row.
  for (const { name } of searchTables) await tx.execute(`DELETE FROM ${name}`);
  for (const name of tableNames) await tx.execute(`DELETE FROM ${name}`);
  await runSearchCommand("'rebuild', NULL");
  await runSearchCommand("'secure-delete', 1");
}

/** A service item can hold the sequence of a deleted reading, which a new one must exceed. */
export async function raiseLastReadingSequence(db: SqlExecutor, sequence: number): Promise<void> {
  await db.query(
    `INSERT INTO sqlite_sequence (name, seq) SELECT 'readings', 0
     WHERE NOT EXISTS (SELECT 1 FROM sqlite_sequence WHERE name = 'readings')`,
  );
  // The column has no type, and iOS binds every number as a double.
  await db.query(
    "UPDATE sqlite_sequence SET seq = max(seq, CAST(? AS INTEGER)) WHERE name = 'readings'",
    [sequence],
  );
}

/** Resolves to a description of the first structural fault of the table, or to null. */
export async function findTableFault(
  db: SqlExecutor,
  { name: tableName, columns }: TableDefinition,
): Promise<string | null> {
  const table = await queryRow(db, "SELECT 1 FROM pragma_table_list(?) WHERE type = 'table'", [
    tableName,
  ]);
  if (!table) return 'is missing';
  const actualColumns = (await getTableDefinition(db, tableName)).columns;
  if (actualColumns.join() !== columns.join()) return `has columns=${actualColumns.join()}`;
  const check = await queryRow<{ integrity_check: string }>(
    db,
    `PRAGMA integrity_check(${tableName})`,
  );
  if (check?.integrity_check !== 'ok') return `fails integrity_check: ${check?.integrity_check}`;
  const violation = await queryRow(db, 'SELECT 1 FROM pragma_foreign_key_check(?) LIMIT 1', [
    tableName,
  ]);
  return violation ? 'fails foreign_key_check' : null;
}

/** `parentId` has no foreign key, since it refers to one of four tables. */
export async function hasOrphanedAttachment(db: SqlExecutor): Promise<boolean> {
  const orphan = await queryRow(
    db,
    `SELECT 1 FROM attachments WHERE NOT CASE parentType
       WHEN 'entry' THEN parentId IN (SELECT id FROM log_entries)
       WHEN 'coach' THEN parentId IN (SELECT id FROM coaches)
       WHEN 'wallet' THEN parentId IN (SELECT id FROM wallet_items)
       WHEN 'contact' THEN parentId IN (SELECT id FROM contacts)
       ELSE FALSE
     END LIMIT 1`,
  );
  return orphan !== null;
}

export async function getDatabaseSize(db: SqlExecutor): Promise<number> {
  const row = await queryRow<{ sizeBytes: number }>(
    db,
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return row?.sizeBytes ?? 0;
}
