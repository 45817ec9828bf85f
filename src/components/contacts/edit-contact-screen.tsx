import { PendingScreen } from '@/components/ui/pending-screen';
import { useContact } from '@/hooks/contacts/use-contacts';
import { useInitialRecord } from '@/hooks/logbook/use-initial-record';

import { ContactForm } from './contact-form';
import { MissingContactScreen } from './missing-contact-screen';

export function EditContactScreen({ id }: { id: string }) {
  const query = useContact(id);
  const contact = useInitialRecord(query);
  if (contact === undefined) return <PendingScreen title="Edit contact" query={query} />;
  return contact ? <ContactForm contact={contact} /> : <MissingContactScreen />;
}
