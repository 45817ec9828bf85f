import { useLocalSearchParams } from 'expo-router';

import { EditCoachScreen } from '@/components/coaches/edit-coach-screen';

export default function EditCoachRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCoachScreen key={id} id={id} />;
}
