import { createTaskQueue } from '@/lib/tasks/task-queue';
import type { SqlConnection, SqlValue, StoragePath } from '@/services/types';

/** What repositories run SQL on: the database itself, or an open transaction. */
export interface SqlExecutor {
  execute(sql: string): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use `tx`: a call on the
   * database itself waits for the transaction to end, and would deadlock.
   */
  runTransaction<Result>(work: (tx: SqlExecutor) => Promise<Result>): Promise<Result>;
  writeSnapshot(path: StoragePath): Promise<void>;
  close(): Promise<void>;
}

/**
 * Queues every statement and transaction on one connection, so that no statement joins, or sees
 * the uncommitted rows of, an unrelated transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createTaskQueue();
  const tx: SqlExecutor = {
    execute: (sql) => connection.execute(sql),
    query: (sql, parameters = []) => connection.query(sql, parameters),
  };

  async function runTransaction<Result>(work: (tx: SqlExecutor) => Promise<Result>) {
    await tx.execute('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await tx.execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails where SQLite has already rolled back, as it does after SQLITE_FULL.
      await tx.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql) => enqueue(() => tx.execute(sql)),
    query: (sql, parameters) => enqueue(() => tx.query(sql, parameters)),
    runTransaction: (work) => enqueue(() => runTransaction(work)),
    writeSnapshot: (path) => enqueue(() => connection.writeSnapshot(path)),
    close: () => enqueue(() => connection.close()),
  };
}

/** Resolves to the first row, or to null. */
export async function queryRow<Row>(db: SqlExecutor, sql: string, parameters?: SqlValue[]) {
  const [row] = await db.query<Row>(sql, parameters);
  return row ?? null;
}

/** Runs `work` and then undoes its writes, to learn what a change would do before it is confirmed. */
export function runDryTransaction<Result>(
  db: Database,
  work: (tx: SqlExecutor) => Promise<Result>,
) {
  return db.runTransaction(async (tx) => {
    await tx.execute('SAVEPOINT dry_run');
    const result = await work(tx);
    await tx.execute('ROLLBACK TO dry_run');
    return result;
  });
}

/** Empties the write-ahead log, which otherwise keeps copies of deleted text. */
export async function truncateWriteAheadLog(db: Database): Promise<void> {
  await db.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
