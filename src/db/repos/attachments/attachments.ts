import type { Attachment, AttachmentDraft, AttachmentParent } from '@/lib/records/attachment';
import type { SqlValue } from '@/services/types';

import type { SqlExecutor } from '../../database';
import { insertRows } from '../../rows';

const COLUMNS = [
  'id',
  'parentType',
  'parentId',
  'filePath',
  'mime',
  'fileName',
  'sizeBytes',
  'ocrText',
  'side',
  'addedAt',
] as const;

/** `clauses` is the SQL after `FROM attachments`. */
export function queryAttachments(db: SqlExecutor, clauses: string, parameters: SqlValue[] = []) {
  return db.query<Attachment>(`SELECT ${COLUMNS.join()} FROM attachments ${clauses}`, parameters);
}

export function listAttachments(db: SqlExecutor, { parentType, parentId }: AttachmentParent) {
  return queryAttachments(db, 'WHERE parentType = ? AND parentId = ? ORDER BY sequence', [
    parentType,
    parentId,
  ]);
}

/** Lists the coach's documents and the attachments of its entries. */
export function listCoachAttachments(db: SqlExecutor, coachId: string) {
  return queryAttachments(
    db,
    `WHERE (parentType = 'coach' AND parentId = ?1)
        OR (parentType = 'entry' AND parentId IN (SELECT id FROM log_entries WHERE coachId = ?1))
     ORDER BY sequence`,
    [coachId],
  );
}

/** Resolves to the members of `filePaths` that no attachment refers to. */
export async function listUnreferencedPaths(
  db: SqlExecutor,
  filePaths: string[],
): Promise<string[]> {
  const rows = await db.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT filePath FROM attachments)',
    [JSON.stringify(filePaths)],
  );
  return rows.map(({ value }) => value);
}

export function insertAttachments(db: SqlExecutor, attachments: Attachment[]): Promise<void> {
  return insertRows(db, 'attachments', COLUMNS, attachments);
}

/** Makes `drafts` the attachments of `parent`, and resolves to the attachments that it deleted. */
export async function replaceAttachments(
  db: SqlExecutor,
  parent: AttachmentParent,
  drafts: AttachmentDraft[],
): Promise<Attachment[]> {
  const storedAttachments = await listAttachments(db, parent);
  const deletedAttachments: Attachment[] = [];

  for (const stored of storedAttachments) {
    const draft = drafts.find(({ id }) => id === stored.id);
    if (draft) {
      // ocrText stays: recognition may have finished while the form was open.
      await db.query('UPDATE attachments SET fileName = ?, side = ? WHERE id = ?', [
        draft.fileName,
        draft.side,
        draft.id,
      ]);
    } else {
      await db.query('DELETE FROM attachments WHERE id = ?', [stored.id]);
      deletedAttachments.push(stored);
    }
  }
  const newDrafts = drafts.filter((draft) => !storedAttachments.some(({ id }) => id === draft.id));
  await insertAttachments(
    db,
    newDrafts.map((draft) => ({ ...draft, ...parent })),
  );
  return deletedAttachments;
}
