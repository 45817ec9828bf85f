import { createBackup } from '@/operations/backup/create-backup';

import { useArchiveExport } from '../archive/use-archive-export';
import { useLogbookMutation } from '../logbook/use-logbook-mutation';

export function useBackupExport() {
  // A mutation, because it changes the date of the last backup that other screens show.
  const writeBackup = useLogbookMutation(createBackup);
  const { createArchive, ...archiveExport } = useArchiveExport();
  const createBackupFile = (password: string | null) =>
    createArchive((task) => writeBackup(password, task));
  return { ...archiveExport, createBackupFile };
}
