import { useLocalSearchParams } from 'expo-router';

import { EditEntryScreen } from '@/components/entries/edit-entry-screen';

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEntryScreen key={id} id={id} />;
}
