import { Redirect } from 'expo-router';

import { StarterScreen } from '@/components/service/starter/starter-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function StarterScheduleRoute() {
  const coach = useSelectedCoach();
  return coach ? <StarterScreen initialCoach={coach} /> : <Redirect href="/welcome" />;
}
