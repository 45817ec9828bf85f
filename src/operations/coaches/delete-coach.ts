import { listCoachAttachments } from '@/db/repos/attachments/attachments';
import { deleteCoachRow } from '@/db/repos/coaches';

import { runDeletion } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';

/** Deletes the coach with all of its records and files. */
export function deleteCoach(context: OperationContext, id: string): Promise<void> {
  return runDeletion(context, async (tx) => {
    const attachments = await listCoachAttachments(tx, id);
    await deleteCoachRow(tx, id);
    return attachments;
  });
}
