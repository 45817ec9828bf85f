import { Redirect } from 'expo-router';

import { NewItemScreen } from '@/components/service/form/new-item-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function NewServiceItemRoute() {
  const coach = useSelectedCoach();
  return coach ? <NewItemScreen initialCoach={coach} /> : <Redirect href="/welcome" />;
}
