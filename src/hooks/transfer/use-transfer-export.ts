import type { TransferSelection } from '@/lib/transfer/transfer-selection';
import { exportTransfer } from '@/operations/transfer/export-transfer';

import { useArchiveExport } from '../archive/use-archive-export';
import { useOperation } from '../logbook/use-operation';

export function useTransferExport() {
  const writeTransfer = useOperation(exportTransfer);
  const { createArchive, ...archiveExport } = useArchiveExport();
  const createTransfer = (coachId: string, selection: TransferSelection) =>
    createArchive((task) => writeTransfer({ coachId, selection }, task));
  return { ...archiveExport, createTransfer };
}
