import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

import { ImportFlow } from './import-flow';

export function ImportHistoryScreen() {
  const coaches = useCoaches();
  const selectedCoach = useSelectedCoach();
  // A tapped notification can select another coach during the import.
  const [coachId, setCoachId] = useState(selectedCoach?.id);
  const coach = coaches.find(({ id }) => id === coachId) ?? selectedCoach;

  if (coach) return <ImportFlow coach={coach} onChangeCoach={setCoachId} />;
  return (
    <Screen title="Import history">
      <EmptyState
        title="Add your coach first"
        message="Imported entries go into a coach's log."
        action={{ label: 'Add your coach', onPress: () => router.push('/coaches/new') }}
      />
    </Screen>
  );
}
