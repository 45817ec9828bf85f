import { countContacts, findContact, loadContactPage } from '@/db/repos/contacts';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useLogbookPages, useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import type { ContactCursor, ContactPage } from '@/lib/contacts/contact-list';
import { deleteContact, saveContact } from '@/operations/contacts/write-contact';

export function useContactPages(text: string) {
  return useLogbookPages<ContactCursor, ContactPage>(
    ['contactPages', text],
    ({ db }, cursor) => loadContactPage(db, text, cursor),
    { keepsPreviousData: true },
  );
}

export function useContactCount() {
  return useLogbookQuery(['contactCount'], ({ db }) => countContacts(db));
}

export function useContact(id: string) {
  return useLogbookQuery(['contact', id], ({ db }) => findContact(db, id));
}

export function useSaveContact() {
  return useLogbookMutation(saveContact);
}

export function useDeleteContact() {
  return useLogbookMutation(deleteContact);
}
