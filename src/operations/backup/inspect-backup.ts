import { MAX_ARCHIVE_INDEX_BYTES } from '@/constants/archive-limits';
import type { Database } from '@/db/database';
import {
  countRows,
  findTableFault,
  getLogbookSummary,
  hasOrphanedAttachment,
  listAllAttachments,
} from '@/db/repos/archive/backup';
import { ArchiveError, assertReadable } from '@/lib/archive/archive-error';
import { assertArchiveKind } from '@/lib/archive/archive-kind';
import {
  assertMembersListed,
  HEADER_NAME,
  MANIFEST_NAME,
  parseJson,
  parseValue,
} from '@/lib/archive/manifest';
import type { ZipReader } from '@/lib/archive/zip-reader';
import {
  BACKUP_DATABASE_NAME,
  backupHeaderSchema,
  backupManifestSchema,
  hasRecords,
  type LogbookSummary,
} from '@/lib/backup/backup-format';
import { deriveBackupKey, PasswordError } from '@/lib/backup/backup-password';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';

import { verifyFileMembers, withZipReader } from '../archive/read-archive';
import type { OperationContext } from '../context';
import {
  listRecordTables,
  scanSnapshot,
  withSnapshot,
  type RecordTable,
  type UnlockedBackup,
} from './read-snapshot';

const MAX_HEADER_BYTES = 4096;

export interface VerifiedBackup extends UnlockedBackup {
  summary: LogbookSummary;
  /** The attachments whose files were already missing when the backup was created. */
  missingFileNames: string[];
}

async function unlockManifest(
  { services }: OperationContext,
  zip: ZipReader,
  password: string | null,
  task: LongTask,
) {
  const headerBytes = await zip.readCheckedMember(HEADER_NAME, MAX_HEADER_BYTES);
  const { encryption } = parseJson(backupHeaderSchema, headerBytes, HEADER_NAME);
  let manifestBytes = await zip.readCheckedMember(MANIFEST_NAME, MAX_ARCHIVE_INDEX_BYTES);
  let key: Uint8Array | null = null;
  if (encryption) {
    if (password === null) throw new PasswordError('missing');
    key = await deriveBackupKey(password, encryption, task);
    // The header and the manifest have passed their CRC-32 checks, so the key is at fault.
    manifestBytes = await services.crypto.decrypt(key, manifestBytes).catch(() => {
      throw new PasswordError('incorrect');
    });
  }
  const manifest = parseJson(backupManifestSchema, manifestBytes, MANIFEST_NAME);
  assertMembersListed(zip.entries.keys(), manifest.members, [HEADER_NAME, MANIFEST_NAME]);
  return { key, manifest };
}

async function verifyRecords(snapshot: Database, tables: RecordTable[], task: LongTask) {
  for (const table of tables) {
    // SQLite rejects the check itself when a page is damaged beyond reading.
    const fault = await findTableFault(snapshot, table).catch(String);
    assertReadable(fault === null, `Snapshot table=${table.name} is faulty: ${fault}`);
  }
  assertReadable((await countRows(snapshot, ['settings'])) === 1, 'Snapshot has no settings row');
  assertReadable(!(await hasOrphanedAttachment(snapshot)), 'Snapshot has an orphaned attachment');
  await scanSnapshot(snapshot, tables, task, ({ name, rowSchema }, rows) => {
    for (const row of rows) parseValue(rowSchema, row, `Row of table=${name}`);
  });
}

function assertHasRecords(summary: LogbookSummary) {
  if (hasRecords(summary)) return;
  throw new ArchiveError(
    'Snapshot has no coach, wallet item or contact',
    'This backup is empty',
    'Restoring it would only erase your logbook, so nothing was changed.',
  );
}

/**
 * Verifies every member and record of a backup, and changes no data. Rejects with `PasswordError`
 * when the backup is encrypted and `password` does not open it.
 */
export function inspectBackup(
  context: OperationContext,
  { uri, password }: { uri: string; password: string | null },
  task: LongTask,
): Promise<VerifiedBackup> {
  return withZipReader(context, uri, async (zip) => {
    await assertArchiveKind(zip, 'backup');
    const keyEnd = password === null ? 0 : 0.4;
    const keyTask = createSubtask(task, 0, keyEnd);
    const backup = { uri, ...(await unlockManifest(context, zip, password, keyTask)) };

    const tables = await listRecordTables(context);
    const { summary, attachments } = await withSnapshot(context, backup, async (snapshot) => {
      await verifyRecords(snapshot, tables, createSubtask(task, keyEnd, keyEnd + 0.2));
      return {
        summary: await getLogbookSummary(snapshot),
        attachments: await listAllAttachments(snapshot),
      };
    });
    assertHasRecords(summary);

    const filePaths = new Set(attachments.map(({ filePath }) => filePath));
    const fileMembers = backup.manifest.members.filter(({ name }) => name !== BACKUP_DATABASE_NAME);
    for (const { name } of fileMembers) {
      assertReadable(filePaths.has(name), `No attachment refers to member name=${name}`);
    }
    const filesTask = createSubtask(task, keyEnd + 0.2, 1);
    await verifyFileMembers(context, zip, fileMembers, backup.key, filesTask);

    const missingFileNames = attachments
      .filter(({ filePath }) => !zip.entries.has(filePath))
      .map(({ fileName }) => fileName);
    return { ...backup, summary, missingFileNames };
  });
}
