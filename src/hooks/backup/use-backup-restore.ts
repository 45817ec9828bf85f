import { useServices } from '@/context/services';
import type { VerifiedBackup } from '@/operations/backup/inspect-backup';
import { restoreBackup } from '@/operations/backup/restore-backup';
import { resetLogFilter } from '@/stores/log-filter';

import { useArchiveTask } from '../archive/use-archive-task';
import { useLogbookMutation } from '../logbook/use-logbook-mutation';

export function useBackupRestore() {
  const { haptics } = useServices();
  const writeBackup = useLogbookMutation(restoreBackup);
  const { runTask, ...progress } = useArchiveTask("The backup wasn't restored");

  /** Resolves to true once the logbook is replaced. */
  async function replaceLogbook(backup: VerifiedBackup): Promise<boolean> {
    if ((await runTask((task) => writeBackup(backup, task))) === null) return false;
    // A filter from before the restore would make the restored entries look lost.
    resetLogFilter();
    haptics.playSuccess();
    return true;
  }

  return { ...progress, replaceLogbook };
}
