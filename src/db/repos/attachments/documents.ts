import type { Attachment } from '@/lib/records/attachment';

import type { SqlExecutor } from '../../database';
import { queryAttachments } from './attachments';

export async function updateAttachmentName(db: SqlExecutor, id: string, fileName: string) {
  await db.query('UPDATE attachments SET fileName = ? WHERE id = ?', [fileName, id]);
}

export async function deleteAttachmentRow(db: SqlExecutor, id: string) {
  await db.query('DELETE FROM attachments WHERE id = ?', [id]);
}

export async function findAttachment(db: SqlExecutor, id: string): Promise<Attachment | null> {
  const [attachment] = await queryAttachments(db, 'WHERE id = ?', [id]);
  return attachment ?? null;
}

/** Lists the files attached to the coach itself, the newest first. */
export function listCoachDocuments(db: SqlExecutor, coachId: string): Promise<Attachment[]> {
  return queryAttachments(
    db,
    `WHERE parentType = 'coach' AND parentId = ? ORDER BY sequence DESC`,
    [coachId],
  );
}
