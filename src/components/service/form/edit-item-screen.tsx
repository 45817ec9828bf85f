import { useState } from 'react';

import { useServiceDetail } from '@/hooks/service/use-service-queries';
import type { ServiceDetail } from '@/lib/service/service-detail';

import { MissingItemScreen } from '../missing-item-screen';
import { PendingScreen } from '../pending-screen';
import { ServiceItemForm } from './service-item-form';

interface EditItemScreenProps {
  id: string;
  isReplacingEstimate: boolean;
}

export function EditItemScreen({ id, isReplacingEstimate }: EditItemScreenProps) {
  const query = useServiceDetail(id, 1);
  // The form keeps the item as it was loaded, so it stays in place while a delete closes the screen.
  const [detail, setDetail] = useState<ServiceDetail | null>(null);
  if (!detail && query.data) setDetail(query.data);

  if (detail) {
    return (
      <ServiceItemForm meters={detail} detail={detail} isReplacingEstimate={isReplacingEstimate} />
    );
  }
  if (query.data === null) return <MissingItemScreen />;
  return <PendingScreen title="Edit service item" query={query} />;
}
