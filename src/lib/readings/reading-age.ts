import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import type { Reading } from '../records/reading';

const STALE_AGE_DAYS = 30;

export function isReadingStale({ date }: Pick<Reading, 'date'>, today: CalendarDate): boolean {
  return countDaysBetween(date, today) >= STALE_AGE_DAYS;
}
