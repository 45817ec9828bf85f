/** Files are written before the transaction commits and removed after it, so no row lacks its file. */
import { truncateWriteAheadLog, type SqlExecutor } from '@/db/database';
import {
  listAttachments,
  listUnreferencedPaths,
  replaceAttachments,
} from '@/db/repos/attachments/attachments';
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

/** Asks the database which of `filePaths` are unused, so it is safe after a commit or a rollback. */
export function removeUnreferencedFiles(context: OperationContext, filePaths: string[]) {
  return runBestEffort(
    context,
    `remove unreferenced files among count=${filePaths.length}`,
    async () => removeFiles(context, await listUnreferencedPaths(context.db, filePaths)),
  );
}

/** Call it after a commit. The write-ahead log otherwise keeps copies of the deleted text. */
export function eraseDeletedText(context: OperationContext): Promise<void> {
  return runBestEffort(context, 'truncate the write-ahead log', () =>
    truncateWriteAheadLog(context.db),
  );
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
  await eraseDeletedText(context);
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
  if (deletedAttachments.length > 0) await eraseDeletedText(context);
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
