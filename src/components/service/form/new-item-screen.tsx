import { useState } from 'react';

import { PendingScreen } from '@/components/ui/pending-screen';
import { useCoachMeters } from '@/hooks/service/use-service-queries';
import type { Coach } from '@/lib/records/coach';

import { ServiceItemForm } from './service-item-form';

export function NewItemScreen({ initialCoach }: { initialCoach: Coach }) {
  // A notification tap can select another coach while the form is open.
  const [coach] = useState(initialCoach);
  const query = useCoachMeters(coach);
  if (!query.data) return <PendingScreen title="New service item" query={query} />;
  return <ServiceItemForm meters={query.data} />;
}
