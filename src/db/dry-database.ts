import { runDryTransaction, type Database } from './database';

/**
 * Runs `work` on a database whose writes are all undone afterwards, so that whole operations can be
 * previewed in sequence. Their transactions become savepoints of one dry transaction.
 */
export function runOnDryDatabase<Result>(
  db: Database,
  work: (dryDb: Database) => Promise<Result>,
): Promise<Result> {
  return runDryTransaction(db, (tx) =>
    work({
      ...db,
      ...tx,
      runTransaction: async (nestedWork) => {
        await tx.execute('SAVEPOINT nested');
        const result = await nestedWork(tx);
        await tx.execute('RELEASE nested');
        return result;
      },
    }),
  );
}
