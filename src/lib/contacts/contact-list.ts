import { formatPhone } from '../format/phone-format';
import type { Contact } from '../records/contact';

export interface ContactCursor {
  sortName: string;
  sequence: number;
}

export type ContactSummary = ContactCursor &
  Pick<Contact, 'id' | 'name' | 'company' | 'phone' | 'metPlace'>;

export interface ContactPage {
  contacts: ContactSummary[];
  nextCursor: ContactCursor | null;
}

export type ContactListItem =
  | { kind: 'heading'; key: string; letter: string }
  | { kind: 'contact'; key: string; contact: ContactSummary; isFirst: boolean; isLast: boolean };

/** Puts a heading before each run of contacts that have the same first letter. */
export function toContactListItems(pages: ContactPage[]): ContactListItem[] {
  const contacts = pages.flatMap((page) => page.contacts);
  const letters = contacts.map(({ sortName }) => sortName.charAt(0).toUpperCase());
  return contacts.flatMap((contact, index): ContactListItem[] => {
    const letter = letters[index] ?? '';
    const isFirst = letter !== letters[index - 1];
    const isLast = letter !== letters[index + 1];
    const row = { kind: 'contact', key: contact.id, contact, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'heading', key: `heading-${letter}`, letter }, row] : [row];
  });
}

export function getContactSubtitle({ company, metPlace, phone }: ContactSummary): string | null {
  if (company !== null) return company;
  if (metPlace !== null) return `Met at ${metPlace}`;
  return phone && formatPhone(phone);
}

export function getContactDeletionPrompt({ name }: Pick<Contact, 'name'>) {
  return { title: `Delete ${name}?`, message: 'Their details and card photos will be deleted.' };
}
