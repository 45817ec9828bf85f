import type { Database } from '@/db/database';
import { toCalendarDate, type CalendarDate } from '@/lib/calendar-date';
import type { Services } from '@/services/types';

/** The first argument of every operation. `openLogbook` creates one for each launch. */
export interface OperationContext {
  db: Database;
  services: Services;
}

export function getToday({ services }: OperationContext): CalendarDate {
  return toCalendarDate(services.clock.getNow());
}
