/** Files are written before the transaction commits and removed after it, so no row lacks its file. */
import { truncateWriteAheadLog, type SqlExecutor } from '@/db/database';
import { listAttachments, replaceAttachments } from '@/db/repos/attachments';
import type { Attachment, AttachmentDraft, AttachmentParent } from '@/lib/records/attachment';

import { runBestEffort, type OperationContext } from '../context';

/** A file that cannot be removed now is removed by `removeStaleFiles` at the next launch. */
export async function removeFiles(context: OperationContext, filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    await runBestEffort(context, `remove file path=${filePath}`, () =>
      context.services.files.remove(filePath),
    );
  }
}

/** Commits `deleteRows`, then removes the files of the attachments that it resolves to. */
export async function runDeletion(
  context: OperationContext,
  deleteRows: (tx: SqlExecutor) => Promise<Attachment[]>,
): Promise<void> {
  const attachments = await context.db.runTransaction(deleteRows);
  await removeFiles(
    context,
    attachments.map(({ filePath }) => filePath),
  );
  await runBestEffort(context, 'truncate the write-ahead log', () =>
    truncateWriteAheadLog(context.db),
  );
}

/** Runs `writeParent` and makes `drafts` the parent's attachments, in one transaction. */
export async function saveWithAttachments(
  context: OperationContext,
  parent: AttachmentParent,
  drafts: AttachmentDraft[],
  writeParent: (tx: SqlExecutor) => Promise<unknown>,
): Promise<void> {
  const deletedAttachments = await context.db.runTransaction(async (tx) => {
    await writeParent(tx);
    return replaceAttachments(tx, parent, drafts);
  });
  await removeFiles(
    context,
    deletedAttachments.map(({ filePath }) => filePath),
  );
}

export function deleteWithAttachments(
  context: OperationContext,
  parent: AttachmentParent,
  deleteParent: (tx: SqlExecutor) => Promise<unknown>,
): Promise<void> {
  return runDeletion(context, async (tx) => {
    const attachments = await listAttachments(tx, parent);
    await deleteParent(tx);
    return attachments;
  });
}
