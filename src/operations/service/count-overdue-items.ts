import { listCoaches } from '@/db/repos/coaches';

import { getToday, type OperationContext } from '../context';
import { loadServiceSchedule } from './load-service-schedule';

/** Resolves to the number of Overdue items, by coach id. */
export async function countOverdueItems(
  context: OperationContext,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const coach of await listCoaches(context.db)) {
    const { items } = await loadServiceSchedule(context.db, coach, getToday(context));
    counts[coach.id] = items.filter(({ status }) => status === 'overdue').length;
  }
  return counts;
}
