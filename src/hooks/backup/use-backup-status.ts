import { getBackupStatus } from '@/operations/backup/backup-status';

import { useLogbookQuery } from '../logbook/use-logbook-query';

/** Returns undefined while it loads. */
export function useBackupStatus() {
  return useLogbookQuery(['backupStatus'], getBackupStatus).data;
}
