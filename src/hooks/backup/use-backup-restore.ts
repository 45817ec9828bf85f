import { useServices } from '@/context/services';
import type { VerifiedBackup } from '@/operations/backup/inspect-backup';
import { restoreBackup } from '@/operations/backup/restore-backup';

import { useArchiveTask } from '../archive/use-archive-task';
import { useLogbookMutation } from '../logbook/use-logbook-mutation';

export function useBackupRestore() {
  const { haptics } = useServices();
  const writeBackup = useLogbookMutation(restoreBackup);
  const { runTask, ...progress } = useArchiveTask("The backup wasn't restored");

  /** Resolves to true once the logbook is replaced. */
  async function replaceLogbook(backup: VerifiedBackup): Promise<boolean> {
    const isRestored = (await runTask((task) => writeBackup(backup, task))) !== null;
    if (isRestored) haptics.playSuccess();
    return isRestored;
  }

  return { ...progress, replaceLogbook };
}
