/** Runs `task` after every task that was enqueued earlier has settled. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only waits for it.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
