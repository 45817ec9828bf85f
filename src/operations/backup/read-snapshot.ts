import type { z } from 'zod';

import { MAX_BACKUP_DATABASE_BYTES } from '@/constants/archive-limits';
import { createDatabase, type Database } from '@/db/database';
import { getSchemaVersion } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/open-database';
import {
  countRows,
  getTableDefinition,
  scanTable,
  type TableDefinition,
  type TableRow,
} from '@/db/repos/archive/backup';
import {
  ArchiveError,
  assertMemberSize,
  assertReadable,
  createUnreadableError,
} from '@/lib/archive/archive-error';
import { BACKUP_DATABASE_NAME, type BackupManifest } from '@/lib/backup/backup-format';
import { RECORD_TABLES } from '@/lib/backup/record-tables';
import { createLongTask, type LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import { assertFreeSpace } from '../archive/free-space';
import { extractFiles } from '../archive/read-archive';
import { runBestEffort, type OperationContext } from '../context';
import { withSnapshotPath } from './staging';

/** A backup whose manifest has been read, with the key to its members. */
export interface UnlockedBackup {
  uri: string;
  key: Uint8Array | null;
  manifest: BackupManifest;
}

export interface RecordTable extends TableDefinition {
  rowSchema: z.ZodType;
}

export function getDatabaseMember({ members }: BackupManifest) {
  const member = members.find(({ name }) => name === BACKUP_DATABASE_NAME);
  assertReadable(member, `Manifest does not list name=${BACKUP_DATABASE_NAME}`);
  assertMemberSize(member, MAX_BACKUP_DATABASE_BYTES, 'The records in a backup');
  return member;
}

function throwInvalidDatabase(cause: unknown): never {
  throw createUnreadableError(`Member name=${BACKUP_DATABASE_NAME} is not a valid database`, cause);
}

async function assertSupportedSchema(snapshot: Database) {
  const schemaVersion = await getSchemaVersion(snapshot).catch(throwInvalidDatabase);
  // Migrating an empty file would produce a valid logbook without records.
  assertReadable(schemaVersion > 0, `Snapshot user_version=${schemaVersion} is not positive`);
  if (schemaVersion > MIGRATIONS.length) {
    throw new ArchiveError(
      `Snapshot user_version=${schemaVersion} exceeds migration count=${MIGRATIONS.length}`,
      'Update Coachmile first',
      'This backup was made by a newer version of Coachmile. Nothing was changed.',
    );
  }
}

async function openSnapshot({ services }: OperationContext, filePath: StoragePath) {
  const unmigratedSnapshot = createDatabase(await services.database.openFile(filePath));
  await assertSupportedSchema(unmigratedSnapshot).finally(() => unmigratedSnapshot.close());
  return openDatabase(await services.database.openFile(filePath)).catch(throwInvalidDatabase);
}

/** Extracts the backup's database into the staging directory, and opens it at the current schema. */
export async function withSnapshot<Result>(
  context: OperationContext,
  { uri, key, manifest }: UnlockedBackup,
  work: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  const member = getDatabaseMember(manifest);
  await assertFreeSpace(context, member.sizeBytes);
  return withSnapshotPath(context, async (filePath) => {
    await extractFiles(context, uri, [{ ...member, filePath }], key, createLongTask());
    const snapshot = await openSnapshot(context, filePath);
    // `work` may have committed a restore, which a failure to close must not report as failed.
    return work(snapshot).finally(() =>
      runBestEffort(context, 'close the snapshot', () => snapshot.close()),
    );
  });
}

/** The columns come from the app's database, so no name in a snapshot becomes part of any SQL. */
export async function listRecordTables({ db }: OperationContext): Promise<RecordTable[]> {
  const tables: RecordTable[] = [];
  for (const [name, rowSchema] of Object.entries(RECORD_TABLES)) {
    tables.push({ ...(await getTableDefinition(db, name)), rowSchema });
  }
  return tables;
}

/** Passes every row of `tables` to `processBatch`, one table after another. */
export async function scanSnapshot(
  snapshot: Database,
  tables: RecordTable[],
  task: LongTask,
  processBatch: (table: RecordTable, rows: TableRow[]) => Promise<void> | void,
): Promise<void> {
  const totalRowCount = await countRows(
    snapshot,
    tables.map(({ name }) => name),
  );
  let rowCount = 0;
  for (const table of tables) {
    await scanTable(snapshot, table, async (rows) => {
      await processBatch(table, rows);
      rowCount += rows.length;
      await task.reportProgress(rowCount / (totalRowCount || 1));
    });
  }
}
