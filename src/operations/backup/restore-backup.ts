import type { Database } from '@/db/database';
import {
  deleteAllRows,
  listAllAttachments,
  raiseLastReadingSequence,
  setAttachmentPath,
} from '@/db/repos/archive/backup';
import { getLastReadingSequence } from '@/db/repos/readings/readings';
import { insertRows } from '@/db/rows';
import { sumSizes, type ListedMember } from '@/lib/archive/manifest';
import { getAttachmentPath } from '@/lib/attachments/file-type';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import { assertFreeSpace } from '../archive/free-space';
import { processMembers } from '../archive/process-members';
import { extractFiles } from '../archive/read-archive';
import { eraseDeletedText, removeUnreferencedFiles } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';
import { storeLastBackupDate } from './backup-status';
import type { VerifiedBackup } from './inspect-backup';
import { getDatabaseMember, listRecordTables, scanSnapshot, withSnapshot } from './read-snapshot';

type FileWrite = ListedMember & { filePath: StoragePath };

async function hasSameContent(
  { services: { files, crypto } }: OperationContext,
  filePath: StoragePath,
  { sizeBytes, sha256 }: ListedMember,
) {
  const uri = files.getUri(filePath);
  if ((await files.getSize(uri)) !== sizeBytes) return false;
  return (await crypto.computeSha256(await files.readBytes(uri))) === sha256;
}

/**
 * Lists the files to extract. A path that the old data uses is never written: an identical file
 * there is kept, and any other member gets a new path, which is stored in the snapshot.
 */
async function planFileWrites(
  context: OperationContext,
  { manifest }: VerifiedBackup,
  snapshot: Database,
  oldPaths: Set<StoragePath>,
  task: LongTask,
): Promise<FileWrite[]> {
  const membersByName = new Map(manifest.members.map((member) => [member.name, member]));
  const writes: FileWrite[] = [];
  await processMembers(task, await listAllAttachments(snapshot), async ({ id, filePath, mime }) => {
    const member = membersByName.get(filePath);
    if (!member) return;
    if (!oldPaths.has(filePath)) {
      writes.push({ ...member, filePath });
    } else if (!(await hasSameContent(context, filePath, member))) {
      const newPath = getAttachmentPath(context.services.crypto.createId(), mime);
      await setAttachmentPath(snapshot, id, newPath);
      writes.push({ ...member, filePath: newPath });
    }
  });
  return writes;
}

/** One transaction replaces every record. Triggers rebuild the search index and the counters. */
async function replaceRecords(context: OperationContext, snapshot: Database, task: LongTask) {
  const tables = await listRecordTables(context);
  await context.db.runTransaction(async (tx) => {
    await deleteAllRows(tx, tables.map(({ name }) => name).reverse());
    await raiseLastReadingSequence(tx, await getLastReadingSequence(snapshot));
    await scanSnapshot(snapshot, tables, task, ({ name, columns }, rows) =>
      insertRows(tx, name, columns, rows),
    );
  });
}

/**
 * Replaces all records and attachments with those of `backup`. Until the commit, the old data is
 * untouched. After it, the new data is complete. An interruption on either side of the commit
 * leaves only unreferenced files, which the next launch removes.
 */
export async function restoreBackup(
  context: OperationContext,
  backup: VerifiedBackup,
  task: LongTask,
): Promise<void> {
  const oldPaths = new Set((await listAllAttachments(context.db)).map(({ filePath }) => filePath));
  let writes: FileWrite[] = [];
  try {
    await withSnapshot(context, backup, async (snapshot) => {
      const planTask = createSubtask(task, 0, 0.1);
      writes = await planFileWrites(context, backup, snapshot, oldPaths, planTask);
      // The records are written twice: to the write-ahead log, and then to the database.
      const databaseBytes = getDatabaseMember(backup.manifest).sizeBytes;
      await assertFreeSpace(context, sumSizes(writes) + 2 * databaseBytes);
      await extractFiles(context, backup.uri, writes, backup.key, createSubtask(task, 0.1, 0.5));
      await replaceRecords(context, snapshot, createSubtask(task, 0.5, 1));
    });
  } finally {
    await removeUnreferencedFiles(context, [
      ...oldPaths,
      ...writes.map(({ filePath }) => filePath),
    ]);
  }
  await storeLastBackupDate(context, toCalendarDate(new Date(backup.manifest.createdAt)));
  await eraseDeletedText(context);
}
