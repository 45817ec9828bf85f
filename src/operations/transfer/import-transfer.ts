import { insertAttachments } from '@/db/repos/attachments/attachments';
import { assertReadable } from '@/lib/archive/archive-error';
import { sumSizes, type ListedMember } from '@/lib/archive/manifest';
import { getAttachmentPath } from '@/lib/attachments/file-type';
import type { Attachment } from '@/lib/records/attachment';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';

import { assertFreeSpace } from '../archive/free-space';
import { extractFiles } from '../archive/read-archive';
import { removeUnreferencedFiles } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';
import { insertTransferRecords, type IdResolver } from './insert-transfer-records';
import type { VerifiedTransfer } from './inspect-transfer';

function createIdResolver({ services }: OperationContext): IdResolver {
  const freshIds = { item: new Map<string, string>(), entry: new Map<string, string>() };
  return (list, fileId) => {
    const id = freshIds[list].get(fileId) ?? services.crypto.createId();
    freshIds[list].set(fileId, id);
    return id;
  };
}

/** Gives each attachment a generated path. A member's name only locates its content. */
function planAttachments(
  { services }: OperationContext,
  { manifest, data }: VerifiedTransfer,
  coachId: string,
  resolveId: IdResolver,
): (Attachment & ListedMember)[] {
  const membersByName = new Map(manifest.members.map((member) => [member.name, member]));
  return data.attachments.map(({ memberName, entryId, ...fields }) => {
    const member = membersByName.get(memberName);
    assertReadable(member, `Manifest does not list name=${memberName}`);
    const id = services.crypto.createId();
    return {
      ...fields,
      ...member,
      id,
      parentType: entryId === null ? 'coach' : 'entry',
      parentId: entryId === null ? coachId : resolveId('entry', entryId),
      filePath: getAttachmentPath(id, fields.mime),
      side: null,
    };
  });
}

/**
 * Adds the transfer as a new coach, and resolves to its id. The files are written first and the
 * records in one transaction, so an interruption leaves only files that the next launch removes.
 */
export async function importTransfer(
  context: OperationContext,
  transfer: VerifiedTransfer,
  task: LongTask,
): Promise<string> {
  const { db, services } = context;
  const createdAt = services.clock.getNow().toISOString();
  const coach = { ...transfer.data.coach, id: services.crypto.createId(), createdAt };
  const resolveId = createIdResolver(context);
  const attachments = planAttachments(context, transfer, coach.id, resolveId);
  await assertFreeSpace(context, sumSizes(transfer.manifest.members));

  try {
    await extractFiles(context, transfer.uri, attachments, null, createSubtask(task, 0, 0.5));
    await db.runTransaction(async (tx) => {
      const target = { tx, coach, resolveId };
      await insertTransferRecords(target, transfer.data, createSubtask(task, 0.5, 0.95));
      await insertAttachments(tx, attachments);
      await task.reportProgress(1);
    });
    return coach.id;
  } catch (error) {
    await removeUnreferencedFiles(
      context,
      attachments.map(({ filePath }) => filePath),
    );
    throw error;
  }
}
