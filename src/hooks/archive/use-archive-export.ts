import { useState } from 'react';

import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import type { LongTask } from '@/lib/tasks/long-task';
import type { CreatedArchive } from '@/operations/archive/write-archive';

import { useArchiveTask } from './use-archive-task';

/** Creates a transfer or backup file and offers the share sheet. */
export function useArchiveExport() {
  const { sharing, haptics } = useServices();
  const { showErrorToast } = useToast();
  const { runTask, ...progress } = useArchiveTask("The file wasn't created");
  const [archive, setArchive] = useState<CreatedArchive | null>(null);

  function shareArchive({ path }: CreatedArchive) {
    sharing
      .shareFile(path, 'application/zip')
      .catch((error: unknown) => showErrorToast(error, "Sharing didn't open. Try again."));
  }

  async function createArchive(write: (task: LongTask) => Promise<CreatedArchive>) {
    const createdArchive = await runTask(write);
    if (!createdArchive) return;
    setArchive(createdArchive);
    haptics.playSuccess();
    // The share sheet would cover the names of the missing files.
    if (createdArchive.missingFileNames.length === 0) shareArchive(createdArchive);
  }

  return { ...progress, archive, createArchive, shareArchive };
}
