import type { Coach } from '@/lib/records/coach';
import { getToday } from '@/operations/context';
import { loadServiceSchedule } from '@/operations/service/load-service-schedule';

import { useLogbookQuery } from '../logbook/use-logbook-query';

/** The coach's current readings and its service items with their statuses. */
export function useServiceSchedule(coach: Coach) {
  return useLogbookQuery(['serviceSchedule', coach], (context) =>
    loadServiceSchedule(context.db, coach, getToday(context)),
  );
}
