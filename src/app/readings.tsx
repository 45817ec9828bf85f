import { Redirect } from 'expo-router';

import { ReadingHistoryScreen } from '@/components/readings/reading-history-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function ReadingsRoute() {
  const coach = useSelectedCoach();
  return coach ? <ReadingHistoryScreen key={coach.id} coach={coach} /> : <Redirect href="/" />;
}
