import { formatDate, formatMonth, formatMonthAndDay } from '../format/date-format';
import { addMonths, getMonthRange, type CalendarDate, type DateRange } from './calendar-date';

export const ALL_TIME: DateRange = { from: null, to: null };
const ALL_TIME_LABEL = 'All time';

function getYearRange(date: CalendarDate): DateRange {
  const year = date.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function listRangePresets(today: CalendarDate): { label: string; range: DateRange }[] {
  return [
    { label: ALL_TIME_LABEL, range: ALL_TIME },
    { label: 'This month', range: getMonthRange(today) },
    { label: 'Last month', range: getMonthRange(addMonths(today, -1)) },
    { label: 'This year', range: getYearRange(today) },
    { label: 'Last year', range: getYearRange(addMonths(today, -12)) },
  ];
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** Replaces each unbounded end with a date beyond any record. */
export function closeRange({ from, to }: DateRange): { from: CalendarDate; to: CalendarDate } {
  return { from: from ?? '1000-01-01', to: to ?? '9999-12-31' };
}

/** `All time`, `March 2026`, `Mar 5, 2026`, `Jan 1 to Dec 31, 2026` or `From Mar 5, 2026`. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === null) return to === null ? ALL_TIME_LABEL : `Up to ${formatDate(to)}`;
  if (to === null) return `From ${formatDate(from)}`;
  if (from === to) return formatDate(to);
  if (isSameRange({ from, to }, getMonthRange(from))) return formatMonth(from);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isOneYear ? formatMonthAndDay(from) : formatDate(from)} to ${formatDate(to)}`;
}

/** Returns the first day of each month from the one that contains `from` to the one that contains `to`. */
export function listMonthStarts(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  const toMonthIndex = (date: CalendarDate) =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  const firstIndex = toMonthIndex(from);
  return Array.from({ length: toMonthIndex(to) - firstIndex + 1 }, (_, offset) => {
    const index = firstIndex + offset;
    return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}-01`;
  });
}

/** `Mar` */
export function formatMonthAbbreviation(date: CalendarDate): string {
  return formatMonth(date).slice(0, 3);
}
