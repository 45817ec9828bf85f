import { MAX_BACKUP_DATABASE_BYTES } from '@/constants/archive-limits';
import { getDatabaseSize, getLogbookSummary, listAllAttachments } from '@/db/repos/archive/backup';
import { ArchiveError, assertMemberSize } from '@/lib/archive/archive-error';
import { BACKUP_FORMAT } from '@/lib/archive/archive-kind';
import { BACKUP_DATABASE_NAME } from '@/lib/backup/backup-format';
import { createEncryption, deriveBackupKey, SALT_BYTE_COUNT } from '@/lib/backup/backup-password';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import { createFileSource, locateAttachmentFiles } from '../archive/attachment-files';
import { assertFreeSpace } from '../archive/free-space';
import { writeArchive, type CreatedArchive } from '../archive/write-archive';
import { getToday, type OperationContext } from '../context';
import { storeLastBackupDate } from './backup-status';
import { withSnapshotPath } from './staging';

async function requireUnlock({ services }: OperationContext) {
  if (await services.deviceLock.requestUnlock('Unlock to back up your wallet')) return;
  throw new ArchiveError(
    'requestUnlock resolved to false for a backup with wallet cards',
    'Unlock to back up',
    "Your wallet holds a card, so a backup needs your phone's unlock.",
  );
}

/** Resolves to the members of the backup, and to the attachments that have no file. */
async function takeSnapshot(context: OperationContext, snapshotPath: StoragePath, task: LongTask) {
  const { db, services } = context;
  // Both calls enter the queue together, so no write comes between the snapshot and the list.
  const [, attachments] = await Promise.all([
    db.writeSnapshot(snapshotPath),
    listAllAttachments(db),
  ]);
  const sizeBytes = (await services.files.getSize(services.files.getUri(snapshotPath))) ?? 0;
  const database = createFileSource(context, BACKUP_DATABASE_NAME, {
    filePath: snapshotPath,
    sizeBytes,
  });
  assertMemberSize(database, MAX_BACKUP_DATABASE_BYTES, 'The records in a backup');

  const { storedAttachments, missingAttachments } = await locateAttachmentFiles(
    context,
    attachments,
    task,
  );
  const files = storedAttachments.map((file) => createFileSource(context, file.filePath, file));
  return { sources: [database, ...files], missingAttachments };
}

async function prepareEncryption({ services }: OperationContext, password: string, task: LongTask) {
  const encryption = createEncryption(services.crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { encryption, key: await deriveBackupKey(password, encryption, task) };
}

/** Writes a backup of every record and attachment, encrypted unless `password` is null. */
export async function createBackup(
  context: OperationContext,
  password: string | null,
  task: LongTask,
): Promise<CreatedArchive> {
  const { db, services } = context;
  const { cardCount, attachmentBytes } = await getLogbookSummary(db);
  if (cardCount > 0) await requireUnlock(context);
  // The database is written twice: as the snapshot, and into the archive.
  await assertFreeSpace(context, attachmentBytes + 2 * (await getDatabaseSize(db)));

  const keyEnd = password === null ? 0 : 0.3;
  const { encryption, key } =
    password === null
      ? { encryption: null, key: null }
      : await prepareEncryption(context, password, createSubtask(task, 0, keyEnd));

  return withSnapshotPath(context, async (snapshotPath) => {
    const snapshotTask = createSubtask(task, keyEnd, keyEnd + 0.02);
    const { sources, missingAttachments } = await takeSnapshot(context, snapshotPath, snapshotTask);
    const contents = {
      header: { format: BACKUP_FORMAT, formatVersion: 1, encryption },
      sources,
      manifest: {
        createdAt: services.clock.getNow().toISOString(),
        appVersion: services.appVersion,
      },
      key,
    };
    const writeTask = createSubtask(task, keyEnd + 0.02, 1);
    const file = await writeArchive(context, ['Coachmile backup'], contents, writeTask);
    await storeLastBackupDate(context, getToday(context));
    return { ...file, missingFileNames: missingAttachments.map(({ fileName }) => fileName) };
  });
}
