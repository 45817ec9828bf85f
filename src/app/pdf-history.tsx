import { Redirect } from 'expo-router';

import { PdfHistoryScreen } from '@/components/pdf-history/pdf-history-screen';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function PdfHistoryRoute() {
  const coach = useSelectedCoach();
  return coach ? <PdfHistoryScreen key={coach.id} coach={coach} /> : <Redirect href="/" />;
}
