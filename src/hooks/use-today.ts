import type { CalendarDate } from '@/lib/dates/calendar-date';
import { useTodayStore } from '@/stores/today';

export function useToday(): CalendarDate {
  return useTodayStore((state) => state.today);
}
