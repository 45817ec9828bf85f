import { useState } from 'react';

import { PendingScreen } from '@/components/ui/pending-screen';
import { useStarterData } from '@/hooks/service/use-service-queries';
import type { Coach } from '@/lib/records/coach';

import { StarterForm } from './starter-form';

export function StarterScreen({ initialCoach }: { initialCoach: Coach }) {
  // A notification tap can select another coach while the form is open.
  const [coach] = useState(initialCoach);
  const query = useStarterData(coach);
  if (!query.data) return <PendingScreen title="Typical schedule" query={query} />;
  return <StarterForm initialData={query.data} coach={coach} />;
}
