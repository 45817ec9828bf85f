import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DocumentsScreen } from '@/components/documents/documents-screen';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function DocumentsRoute() {
  // A tapped notification can select another coach while this screen is open.
  const [initialCoachId] = useState(useSelectedCoach()?.id);
  const { coachId = initialCoachId } = useLocalSearchParams<{ coachId?: string }>();
  const coach = useCoaches().find(({ id }) => id === coachId);
  return coach ? <DocumentsScreen coach={coach} /> : <Redirect href="/" />;
}
