import { Redirect, useLocalSearchParams } from 'expo-router';

import { DocumentsScreen } from '@/components/documents/documents-screen';
import { useCoaches } from '@/hooks/use-coaches';
import { useSelectedCoach } from '@/hooks/use-selected-coach';

export default function DocumentsRoute() {
  const { coachId } = useLocalSearchParams<{ coachId?: string }>();
  const selectedCoach = useSelectedCoach();
  const coach = useCoaches().find(({ id }) => id === coachId) ?? selectedCoach;
  return coach ? <DocumentsScreen coach={coach} /> : <Redirect href="/" />;
}
