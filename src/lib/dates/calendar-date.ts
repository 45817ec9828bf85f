/**
 * Arithmetic uses `Date` directly. It runs for every service item after each write, and dayjs was a
 * third of that time without an optimizing compiler, as on Hermes.
 */

/** A date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** Both ends are inclusive. A null end is unbounded. */
export interface DateRange {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

const MILLISECONDS_PER_DAY = 86_400_000;

function parseDate(date: CalendarDate) {
  return {
    year: Number(date.slice(0, 4)),
    monthIndex: Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

/** An out-of-range `monthIndex` or `day` carries over: day 0 is the last day of the month before. */
function createDate(year: number, monthIndex: number, day: number): CalendarDate {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

/** Returns the local date of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns the instant at which the local clock shows `hour` on `date`. */
export function toLocalInstant(date: CalendarDate, hour: number): Date {
  const { year, monthIndex, day } = parseDate(date);
  return new Date(year, monthIndex, day, hour);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const { year, monthIndex, day } = parseDate(date);
  return createDate(year, monthIndex, day + dayCount);
}

/** Clamps to the last day of a shorter month: 2026-08-31 plus 6 months is 2027-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { year, monthIndex, day } = parseDate(date);
  const lastDay = new Date(Date.UTC(year, monthIndex + monthCount + 1, 0)).getUTCDate();
  return createDate(year, monthIndex + monthCount, Math.min(day, lastDay));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** Returns the first and last day of the month that contains `date`. */
export function getMonthRange(date: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  const { year, monthIndex } = parseDate(date);
  return { from: createDate(year, monthIndex, 1), to: createDate(year, monthIndex + 1, 0) };
}

/** Sorts the earliest date first. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
