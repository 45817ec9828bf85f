import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useLogbook } from '@/context/logbook';
import { findUnrecognizedAttachment } from '@/db/repos/attachments/recognized-text';
import { recognizeAttachment } from '@/operations/attachments/recognize-text';

/**
 * Recognizes saved photos one at a time. Every write invalidates the query, which finds the next
 * one. A photo that fails is skipped until the next launch.
 */
export function useBackgroundRecognition(): void {
  const context = useLogbook();
  const queryClient = useQueryClient();
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const { data: attachment } = useQuery({
    queryKey: ['unrecognized-attachment', failedIds],
    queryFn: () => findUnrecognizedAttachment(context.db, failedIds),
  });

  useEffect(() => {
    if (!attachment) return;
    void recognizeAttachment(context, attachment).then((isRecognized) => {
      if (!isRecognized) return setFailedIds((ids) => [...ids, attachment.id]);
      void queryClient.invalidateQueries({ queryKey: ['unrecognized-attachment'] });
      void queryClient.invalidateQueries({ queryKey: ['search'] });
    });
  }, [attachment, context, queryClient]);
}
