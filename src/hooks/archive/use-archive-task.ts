import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ArchiveError } from '@/lib/archive/archive-error';
import type { LongTask } from '@/lib/tasks/long-task';

import { useErrorMessage } from '../use-error-message';
import { useLongTask } from '../use-long-task';

const FALLBACK_MESSAGE =
  'Nothing was changed. Check that your phone has free space, and try again.';

export interface ArchiveFailure {
  title: string;
  message: string;
}

/** A long task that keeps its last failure. `fallbackTitle` heads an unexpected one. */
export function useArchiveTask(fallbackTitle: string) {
  const { runTask, ...progress } = useLongTask();
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState<ArchiveFailure | null>(null);

  function showFailure(error: unknown) {
    const title = error instanceof ArchiveError ? error.userTitle : fallbackTitle;
    setFailure({ title, message: getErrorMessage(error, FALLBACK_MESSAGE) });
    AccessibilityInfo.announceForAccessibility(title);
    return null;
  }

  /** Resolves to null after a failure or a cancellation. */
  function runArchiveTask<Result>(work: (task: LongTask) => Promise<Result>) {
    setFailure(null);
    return runTask(work).catch(showFailure);
  }

  return { ...progress, failure, runTask: runArchiveTask };
}
