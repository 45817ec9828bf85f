import { useLocalSearchParams } from 'expo-router';

import { EditContactScreen } from '@/components/contacts/edit-contact-screen';

export default function EditContactRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditContactScreen key={id} id={id} />;
}
