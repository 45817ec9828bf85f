import { ContactsScreen } from '@/components/contacts/contacts-screen';

export default function ContactsRoute() {
  return <ContactsScreen />;
}
