import type { ContactCursor, ContactPage, ContactSummary } from '@/lib/contacts/contact-list';
import { toSortName } from '@/lib/contacts/contact-name';
import type { Contact, ContactWithPhotos } from '@/lib/records/contact';

import { queryRow, type SqlExecutor } from '../database';
import { insertRows } from '../rows';
import { listAttachments } from './attachments/attachments';
import { buildContactTextCondition } from './search/search-conditions';

const PAGE_SIZE = 50;

const COLUMNS = [
  'id',
  'name',
  'company',
  'phone',
  'email',
  'website',
  'metPlace',
  'metDate',
  'notes',
] as const;

/** Loads the contacts that match `text` and come after `cursor`, by name. */
export async function loadContactPage(
  db: SqlExecutor,
  text: string,
  cursor: ContactCursor | null,
): Promise<ContactPage> {
  const condition = buildContactTextCondition(text);
  const contacts = await db.query<ContactSummary>(
    `SELECT id, name, company, phone, metPlace, sortName, sequence FROM contacts
     WHERE ${condition.sql} AND (sortName, sequence) > (?, ?)
     ORDER BY sortName, sequence LIMIT ${PAGE_SIZE}`,
    [...condition.parameters, cursor?.sortName ?? '', cursor?.sequence ?? 0],
  );
  return { contacts, nextCursor: contacts[PAGE_SIZE - 1] ?? null };
}

export async function countContacts(db: SqlExecutor): Promise<number> {
  const row = await queryRow<{ rowCount: number }>(db, 'SELECT count(*) AS rowCount FROM contacts');
  return row?.rowCount ?? 0;
}

export async function findContact(db: SqlExecutor, id: string): Promise<ContactWithPhotos | null> {
  const contact = await queryRow<Contact>(
    db,
    `SELECT ${COLUMNS.join()} FROM contacts WHERE id = ?`,
    [id],
  );
  if (!contact) return null;
  return { ...contact, photos: await listAttachments(db, { parentType: 'contact', parentId: id }) };
}

export function upsertContact(db: SqlExecutor, contact: Contact): Promise<void> {
  const row = { ...contact, sortName: toSortName(contact.name) };
  return insertRows(db, 'contacts', [...COLUMNS, 'sortName'], [row], 'id');
}

export async function deleteContactRow(db: SqlExecutor, id: string): Promise<void> {
  await db.query('DELETE FROM contacts WHERE id = ?', [id]);
}
