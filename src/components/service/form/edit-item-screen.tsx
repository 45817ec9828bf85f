import { PendingScreen } from '@/components/ui/pending-screen';
import { useInitialRecord } from '@/hooks/logbook/use-initial-record';
import { useServiceDetail } from '@/hooks/service/use-service-queries';

import { MissingItemScreen } from '../missing-item-screen';
import { ServiceItemForm } from './service-item-form';

interface EditItemScreenProps {
  id: string;
  isRetypingBaseline: boolean;
}

export function EditItemScreen({ id, isRetypingBaseline }: EditItemScreenProps) {
  const query = useServiceDetail(id, 1);
  const detail = useInitialRecord(query);
  if (detail === undefined) return <PendingScreen title="Edit service item" query={query} />;
  if (detail === null) return <MissingItemScreen />;
  return (
    <ServiceItemForm meters={detail} detail={detail} isRetypingBaseline={isRetypingBaseline} />
  );
}
