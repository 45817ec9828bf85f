import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { useCurrentReadings } from '@/hooks/readings/use-current-readings';

import { CoachForm } from './coach-form';

export function EditCoachScreen({ id }: { id: string }) {
  const coaches = useCoaches();
  // Held in state so that the form stays on screen while it slides away after a deletion.
  const [coach] = useState(coaches.find((candidate) => candidate.id === id));
  const query = useCurrentReadings(id);

  if (!coach) {
    return (
      <Screen title="Edit coach">
        <EmptyState title="This coach isn't here" message="It may have been deleted." />
      </Screen>
    );
  }
  if (!query.data) return <PendingScreen title="Edit coach" query={query} />;
  return <CoachForm saved={{ coach, readings: query.data }} />;
}
