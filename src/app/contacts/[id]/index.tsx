import { useLocalSearchParams } from 'expo-router';

import { ContactScreen } from '@/components/contacts/contact-screen';

export default function ContactRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactScreen key={id} id={id} />;
}
