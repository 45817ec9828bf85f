import { createLongTask, createSubtask, processInBatches, TaskCancelledError } from './long-task';

it('reports each whole percentage once', async () => {
  const onProgress = jest.fn();
  const task = createLongTask({ onProgress });

  for (const fraction of [0.101, 0.109, 0.5]) await task.reportProgress(fraction);

  expect(onProgress.mock.calls).toEqual([[0.1], [0.5]]);
});

it('maps the progress of a subtask onto its range', async () => {
  const onProgress = jest.fn();

  await createSubtask(createLongTask({ onProgress }), 0.5, 1).reportProgress(0.5);

  expect(onProgress.mock.calls).toEqual([[0.75]]);
});

it('processes every item in order', async () => {
  const batches: number[][] = [];

  await processInBatches(createLongTask(), [1, 2, 3], 2, (batch) => void batches.push(batch));

  expect(batches).toEqual([[1, 2], [3]]);
});

it('stops before the next batch after a cancellation', async () => {
  const controller = new AbortController();
  const processBatch = jest.fn(() => controller.abort());

  const result = processInBatches(createLongTask(controller), [1, 2, 3], 1, processBatch);

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(processBatch).toHaveBeenCalledTimes(1);
});
