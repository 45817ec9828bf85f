import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { roundReading } from '../decimal';
import { formatShortDate } from '../format/date-format';
import type { Reading } from '../records/reading';

export const FORECAST_WINDOW_DAYS = 180;
const MIN_SPAN_DAYS = 14;
const MAX_FORECAST_DAYS = 3_650;

type UsageReading = Pick<Reading, 'date' | 'lifetimeValue'>;

/** The two readings that define the recent usage rate. */
export interface UsageSpan {
  first: UsageReading;
  last: UsageReading;
}

/**
 * Returns the date on which the meter reaches `dueLifetimeValue` at the rate of `span`. Returns
 * null for a span under 14 days, a span without usage, or a date more than ten years away.
 */
export function forecastDueDate(span: UsageSpan, dueLifetimeValue: number): CalendarDate | null {
  const { first, last } = span;
  const spanDayCount = countDaysBetween(first.date, last.date);
  const usage = roundReading(last.lifetimeValue - first.lifetimeValue);
  if (spanDayCount < MIN_SPAN_DAYS || usage <= 0) return null;

  const remaining = roundReading(dueLifetimeValue - last.lifetimeValue);
  const dayCount = Math.round((remaining * spanDayCount) / usage);
  return dayCount > MAX_FORECAST_DAYS ? null : addDays(last.date, dayCount);
}

/** A forecast counts from the latest reading, so an old reading can put it before `today`. */
export function formatForecast(date: CalendarDate, today: CalendarDate): string {
  return date < today
    ? 'Likely due by now at your recent pace'
    : `Around ${formatShortDate(date, today)} at your recent pace`;
}
