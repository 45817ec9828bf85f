import { openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection, SqlValue, StoragePath } from '@/services/types';

import { getStorageUri, prepareTargetFile } from './storage-path';

const MAIN_DATABASE_PATH = 'SQLite/coachmile.db';

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // The default also finalizes FTS5's internal statements, which FTS5 then uses after the free.
  finalizeUnusedStatementsBeforeClosing: false,
  // A cached connection could still refer to an earlier file at the same path.
  useNewConnection: true,
};

function toFileSystemPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function openFile(path: StoragePath): Promise<SqlConnection> {
  // Both platforms parse `directory/name` as a URI, so both parts stay percent-encoded.
  const uri = getStorageUri(path);
  const separatorIndex = uri.lastIndexOf('/');
  const directoryUri = uri.slice(0, separatorIndex);
  const sqlite = await openDatabaseAsync(uri.slice(separatorIndex + 1), OPEN_OPTIONS, directoryUri);

  return {
    execute: (sql) => sqlite.execAsync(sql),
    // Element N of an array binds to parameter N + 1, which serves `?` and `?1` alike. iOS binds
    // every number as a double. SQLite converts it for INTEGER columns, rowids and LIMIT.
    query: <Row>(sql: string, parameters: SqlValue[]) => sqlite.getAllAsync<Row>(sql, parameters),
    writeSnapshot: async (snapshotPath) => {
      // SQLite itself opens the target, and does not accept a `file://` URI.
      await sqlite.runAsync('VACUUM INTO ?', [
        toFileSystemPath(prepareTargetFile(snapshotPath).uri),
      ]);
    },
    close: () => sqlite.closeAsync(),
  };
}

export const databaseDriver: DatabaseDriver = {
  openMain: () => openFile(MAIN_DATABASE_PATH),
  openFile,
};
