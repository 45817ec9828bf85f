import { InspectionScreen } from '@/components/archive/inspection-screen';
import { useTransferInspection } from '@/hooks/transfer/use-transfer-inspection';

import { ImportPreview } from './import-preview';

export function ImportSteps({ uri }: { uri: string }) {
  const { transfer, fraction, failure } = useTransferInspection(uri);
  if (transfer) return <ImportPreview transfer={transfer} />;
  return <InspectionScreen screenTitle="Import coach" fraction={fraction} failure={failure} />;
}
