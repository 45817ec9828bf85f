import type { SqlConnection } from '@/services/types';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** With the default of 2 MB, an import or restore writes the same index pages many times. */
const MAX_CACHE_KIBIBYTES = 64 * 1024;

/** Configures and migrates `connection`. On failure it closes the connection and keeps the file. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const db = createDatabase(connection);
  try {
    await db.execute(`
      PRAGMA journal_mode = WAL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
      PRAGMA cache_size = -${MAX_CACHE_KIBIBYTES};
    `);
    await migrateDatabase(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
