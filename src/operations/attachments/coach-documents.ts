import { insertAttachments } from '@/db/repos/attachments/attachments';
import {
  deleteAttachmentRow,
  findAttachment,
  updateAttachmentName,
} from '@/db/repos/attachments/documents';
import type { AttachmentDraft } from '@/lib/records/attachment';

import type { OperationContext } from '../context';
import { runDeletion } from './attachment-transactions';

export function addCoachDocument(
  { db }: OperationContext,
  coachId: string,
  draft: AttachmentDraft,
) {
  return insertAttachments(db, [{ ...draft, parentType: 'coach', parentId: coachId }]);
}

export function renameCoachDocument({ db }: OperationContext, id: string, fileName: string) {
  return updateAttachmentName(db, id, fileName);
}

export function deleteCoachDocument(context: OperationContext, id: string): Promise<void> {
  return runDeletion(context, async (tx) => {
    const attachment = await findAttachment(tx, id);
    await deleteAttachmentRow(tx, id);
    return attachment ? [attachment] : [];
  });
}
