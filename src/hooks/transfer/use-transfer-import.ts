import { useServices } from '@/context/services';
import { importTransfer } from '@/operations/transfer/import-transfer';
import type { VerifiedTransfer } from '@/operations/transfer/inspect-transfer';
import { resetLogFilter } from '@/stores/log-filter';

import { useArchiveTask } from '../archive/use-archive-task';
import { useSelectCoach } from '../coaches/use-selected-coach';
import { useLogbookMutation } from '../logbook/use-logbook-mutation';

export function useTransferImport() {
  const { haptics } = useServices();
  const writeTransfer = useLogbookMutation(importTransfer);
  const selectCoach = useSelectCoach();
  const { runTask, ...progress } = useArchiveTask("The coach wasn't imported");

  /** Resolves to true once the new coach is imported and selected. */
  async function importCoach(transfer: VerifiedTransfer): Promise<boolean> {
    const coachId = await runTask((task) => writeTransfer(transfer, task));
    if (coachId === null) return false;
    selectCoach(coachId);
    resetLogFilter();
    haptics.playSuccess();
    return true;
  }

  return { ...progress, importCoach };
}
