import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../format/date-format';

export const EXPIRY_THRESHOLD_DAYS = 30;

export interface ExpiryStatus {
  /** `Expires Feb 2, 2027` */
  text: string;
  /** Null while the expiry is more than `EXPIRY_THRESHOLD_DAYS` away. */
  badge: { label: string; tone: 'dueSoon' | 'overdue' } | null;
}

/** An item is still valid on its expiry date. */
export function getExpiryStatus(expires: CalendarDate, today: CalendarDate): ExpiryStatus {
  const dayCount = countDaysBetween(today, expires);
  if (dayCount < 0) {
    return { text: `Ended ${formatDate(expires)}`, badge: { label: 'Expired', tone: 'overdue' } };
  }
  const text = `Expires ${formatDate(expires)}`;
  if (dayCount > EXPIRY_THRESHOLD_DAYS) return { text, badge: null };
  const label = ['Last day', '1 day left'][dayCount] ?? `${dayCount} days left`;
  return { text, badge: { label, tone: 'dueSoon' } };
}
