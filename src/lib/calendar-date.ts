import dayjs from 'dayjs';

/** A date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** Both ends are inclusive. A null end is unbounded. */
export interface DateRange {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the local date of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns the instant at which the local clock shows `hour` on `date`. */
export function toLocalInstant(date: CalendarDate, hour: number): Date {
  return dayjs(date).hour(hour).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Clamps to the last day of a shorter month: 2026-08-31 plus 6 months is 2027-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(monthCount, 'month').toDate());
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns the first and last day of the month that contains `date`. */
export function getMonthRange(date: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  const month = date.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${dayjs(date).daysInMonth()}` };
}

/** Sorts the earliest date first. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
