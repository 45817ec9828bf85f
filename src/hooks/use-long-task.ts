import { useEffect, useRef, useState } from 'react';

import { createLongTask, TaskCancelledError, type LongTask } from '@/lib/tasks/long-task';

/** Runs one long task at a time, and holds what a `ProgressSheet` shows. Unmounting cancels it. */
export function useLongTask() {
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [fraction, setFraction] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to null after a cancellation, and at once while another task is running. */
  async function runTask<Result>(work: (task: LongTask) => Promise<Result>) {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    setFraction(null);
    setIsRunning(true);
    return work(createLongTask({ signal: controller.signal, onProgress: setFraction }))
      .catch((error: unknown) => {
        if (error instanceof TaskCancelledError) return null;
        throw error;
      })
      .finally(() => {
        controllerRef.current = null;
        setIsRunning(false);
      });
  }

  return { isRunning, fraction, runTask, cancel: () => controllerRef.current?.abort() };
}
