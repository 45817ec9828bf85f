import dayjs from 'dayjs';

import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';

const formattedDates = new Map<CalendarDate, string>();

/** `Jan 8, 2027`. Results are cached, since each reminder sync formats every due date. */
export function formatDate(date: CalendarDate): string {
  const text = formattedDates.get(date) ?? dayjs(date).format('MMM D, YYYY');
  formattedDates.set(date, text);
  return text;
}

/** `Jan 8` */
export function formatMonthAndDay(date: CalendarDate): string {
  return dayjs(date).format('MMM D');
}

/** `Jan 8` in the year of `today`, otherwise `Jan 8, 2026`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthAndDay(date) : formatDate(date);
}

/** `January 2027` */
export function formatMonth(date: CalendarDate): string {
  return dayjs(date).format('MMMM YYYY');
}

/** `today`, `yesterday`, `12 days ago`, or `on Mar 2` after 60 days. */
export function formatAge(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount > 1 && dayCount <= 60
    ? `${dayCount} days ago`
    : `on ${formatShortDate(date, today)}`;
}
