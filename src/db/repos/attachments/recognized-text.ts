import type { Attachment } from '@/lib/records/attachment';

import type { SqlExecutor } from '../../database';
import { queryAttachments } from './attachments';

/** Resolves to the newest photo that awaits recognition. Wallet photos are never recognized. */
export async function findUnrecognizedAttachment(
  db: SqlExecutor,
  excludedIds: string[],
): Promise<Attachment | null> {
  const [attachment] = await queryAttachments(
    db,
    `WHERE ocrText IS NULL AND mime = 'image/jpeg' AND parentType <> 'wallet'
       AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY sequence DESC LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
  return attachment ?? null;
}

export async function updateRecognizedText(db: SqlExecutor, id: string, ocrText: string) {
  await db.query('UPDATE attachments SET ocrText = ? WHERE id = ?', [ocrText, id]);
}
