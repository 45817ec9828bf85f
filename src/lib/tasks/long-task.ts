/** Progress, cancellation and yielding for work that takes longer than a frame. */

const MAX_BLOCKING_MILLISECONDS = 32;
const MAP_BATCH_SIZE = 100;

export class TaskCancelledError extends Error {
  constructor() {
    super('Long task was cancelled');
    this.name = 'TaskCancelledError';
  }
}

export interface LongTask {
  /** Records progress from 0 to 1. Throws `TaskCancelledError` once the task is cancelled. */
  setProgress(fraction: number): void;
  /** Like `setProgress`, and lets the screen render and handle touches. Await it between steps. */
  reportProgress(fraction: number): Promise<void>;
}

interface LongTaskOptions {
  signal?: AbortSignal;
  /** Called only when the whole percentage changes. */
  onProgress?: (fraction: number) => void;
}

/** Without options, the task has no observer and cannot be cancelled. */
export function createLongTask({ signal, onProgress }: LongTaskOptions = {}): LongTask {
  let lastPercentage = -1;
  let lastYieldTime = performance.now();

  function setProgress(fraction: number) {
    if (signal?.aborted) throw new TaskCancelledError();
    const percentage = Math.floor(fraction * 100);
    if (percentage === lastPercentage) return;
    lastPercentage = percentage;
    onProgress?.(percentage / 100);
  }

  async function reportProgress(fraction: number) {
    // A timer can take a whole frame to fire, which is too slow to wait for after every step.
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    setProgress(fraction);
  }

  return { setProgress, reportProgress };
}

/** Returns a task whose progress from 0 to 1 covers `start` to `end` of the progress of `task`. */
export function createSubtask(task: LongTask, start: number, end: number): LongTask {
  const scaleFraction = (fraction: number) => start + fraction * (end - start);
  return {
    setProgress: (fraction) => task.setProgress(scaleFraction(fraction)),
    reportProgress: (fraction) => task.reportProgress(scaleFraction(fraction)),
  };
}

/** Runs `processBatch` on consecutive slices of `items`, and reports progress before each. */
export async function processInBatches<Item>(
  task: LongTask,
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await task.reportProgress(startIndex / items.length);
    await processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}

/** Like `Array.map`, with progress reports between batches of items. */
export async function mapInBatches<Item, Result>(
  task: LongTask,
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(task, items, MAP_BATCH_SIZE, (batch) => {
    results.push(...batch.map((item) => mapItem(item)));
  });
  return results;
}
