import { useEffect, useEffectEvent, useState } from 'react';

import { PasswordError } from '@/lib/backup/backup-password';
import { inspectBackup, type VerifiedBackup } from '@/operations/backup/inspect-backup';

import { useArchiveTask } from '../archive/use-archive-task';
import { useOperation } from '../logbook/use-operation';

/** Verifies the file at `uri` on mount, and again with each password that the owner tries. */
export function useBackupInspection(uri: string) {
  const readBackup = useOperation(inspectBackup);
  const { runTask, ...progress } = useArchiveTask("This file didn't open");
  const [backup, setBackup] = useState<VerifiedBackup | null>(null);
  const [isEncrypted, setIsEncrypted] = useState(false);

  function inspectFile(password: string | null) {
    return runTask((task) =>
      readBackup({ uri, password }, task).catch((error: unknown) => {
        if (error instanceof PasswordError) return 'locked' as const;
        throw error;
      }),
    );
  }

  function storeResult(result: VerifiedBackup | 'locked' | null) {
    if (result === 'locked') setIsEncrypted(true);
    else setBackup(result);
    return { isPasswordRejected: result === 'locked' };
  }

  const openBackup = (password: string | null) => inspectFile(password).then(storeResult);
  const openWithoutPassword = useEffectEvent(() => openBackup(null));
  useEffect(() => void openWithoutPassword(), []);

  return { ...progress, backup, isEncrypted, openBackup };
}
