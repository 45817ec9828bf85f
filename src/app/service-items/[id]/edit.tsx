import { useLocalSearchParams } from 'expo-router';

import { EditItemScreen } from '@/components/service/form/edit-item-screen';

export default function EditServiceItemRoute() {
  const { id, baseline } = useLocalSearchParams<{ id: string; baseline?: string }>();
  return <EditItemScreen key={id} id={id} isRetypingBaseline={baseline === '1'} />;
}
