import { sumSizes } from '@/lib/archive/manifest';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';

/** Runs `processMember` on each member in turn, and reports progress in proportion to their sizes. */
export async function processMembers<Member extends { sizeBytes: number }>(
  task: LongTask,
  members: readonly Member[],
  processMember: (member: Member, memberTask: LongTask) => Promise<unknown>,
): Promise<void> {
  const totalBytes = sumSizes(members) || 1;
  let processedBytes = 0;
  for (const member of members) {
    const start = processedBytes / totalBytes;
    processedBytes += member.sizeBytes;
    await task.reportProgress(start);
    await processMember(member, createSubtask(task, start, processedBytes / totalBytes));
  }
}
