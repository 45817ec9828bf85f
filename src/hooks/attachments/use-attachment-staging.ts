import { useEffect, useRef } from 'react';

import { useLogbook } from '@/context/logbook';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { removeUnreferencedFiles } from '@/operations/attachments/attachment-transactions';
import { stageAttachment } from '@/operations/attachments/stage-attachment';
import type { PickedFile } from '@/services/types';

/**
 * Returns a function that copies a file into attachment storage. When the calling component
 * unmounts, the files that were not saved with a record are removed.
 */
export function useAttachmentStaging(): (file: PickedFile) => Promise<AttachmentDraft> {
  const context = useLogbook();
  // Promises, so that a file that is still being copied at unmount is removed as well.
  const stagingsRef = useRef<Promise<AttachmentDraft>[]>([]);

  useEffect(() => {
    const stagings = stagingsRef.current;
    return () => {
      if (stagings.length === 0) return;
      void Promise.allSettled(stagings).then((results) => {
        const filePaths = results.flatMap((result) =>
          result.status === 'fulfilled' ? result.value.filePath : [],
        );
        return removeUnreferencedFiles(context, filePaths);
      });
    };
  }, [context]);

  return (file) => {
    const staging = stageAttachment(context, file);
    stagingsRef.current.push(staging);
    return staging;
  };
}
