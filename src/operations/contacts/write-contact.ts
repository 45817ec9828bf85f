import { deleteContactRow, upsertContact } from '@/db/repos/contacts';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { contactFieldsSchema, type ContactFields } from '@/lib/records/contact';

import { deleteWithAttachments, saveWithAttachments } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';

interface ContactInput {
  /** Absent for a new contact. */
  id?: string;
  fields: ContactFields;
  photos: AttachmentDraft[];
}

/** Resolves to the contact's id. */
export async function saveContact(
  context: OperationContext,
  { id = context.services.crypto.createId(), fields, photos }: ContactInput,
): Promise<string> {
  const contact = { ...contactFieldsSchema.parse(fields), id };
  await saveWithAttachments(context, { parentType: 'contact', parentId: id }, photos, (tx) =>
    upsertContact(tx, contact),
  );
  return id;
}

export function deleteContact(context: OperationContext, id: string): Promise<void> {
  return deleteWithAttachments(context, { parentType: 'contact', parentId: id }, (tx) =>
    deleteContactRow(tx, id),
  );
}
