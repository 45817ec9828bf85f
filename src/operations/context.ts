import type { Database } from '@/db/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { toSystemDate } from '@/lib/dates/system-date';
import type { TaskQueue } from '@/lib/tasks/task-queue';
import type { Services } from '@/services/types';

/** The first argument of every operation. `openLogbook` creates one for each launch. */
export interface OperationContext {
  db: Database;
  services: Services;
  /** Private to `syncReminders`. */
  reminderSync: { enqueue: TaskQueue; scheduledPlanJson: string | null };
}

export function getToday({ services }: OperationContext): CalendarDate {
  return toSystemDate(services.clock.getNow());
}

/** Runs work whose failure must not fail the caller, such as clean-up after a commit. */
export async function runBestEffort(
  { services }: OperationContext,
  description: string,
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    services.logger.logError(`Failed to ${description}`, error);
  }
}
