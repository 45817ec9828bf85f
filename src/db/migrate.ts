import { UserFacingError } from '@/lib/user-facing-error';

import { queryRow, type Database, type SqlExecutor } from './database';
import { MIGRATIONS } from './migrations';

export async function getSchemaVersion(db: SqlExecutor): Promise<number> {
  const row = await queryRow<{ user_version: number }>(db, 'PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Each migration sets `user_version` in its own transaction, so an interruption applies none of it. */
export async function migrateDatabase(db: Database, migrations = MIGRATIONS): Promise<void> {
  const schemaVersion = await getSchemaVersion(db);
  if (schemaVersion > migrations.length) {
    throw new UserFacingError(
      `Database user_version=${schemaVersion} exceeds migration count=${migrations.length}`,
      'This logbook was saved by a newer version of Coachmile. Update the app to open it.',
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await db.runTransaction(async (tx) => {
      await tx.execute(migration);
      await tx.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
