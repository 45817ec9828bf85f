import { addDays, type CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../format/date-format';
import { EXPIRY_THRESHOLD_DAYS } from '../wallet/expiry';
import type { Reminder } from './reminder';

/** It has no number or notes, so neither can reach a notification. */
export interface ExpiringWalletItem {
  id: string;
  title: string;
  expires: CalendarDate;
}

export function planExpiryReminders({ id, title, expires }: ExpiringWalletItem): Reminder[] {
  const createReminder = (date: CalendarDate, predicate: string): Reminder => ({
    itemId: id,
    date,
    title: `${title} ${predicate}`,
    body: `Wallet · Expires ${formatDate(expires)}`,
    target: { kind: 'walletItem', id },
  });
  return [
    createReminder(
      addDays(expires, -EXPIRY_THRESHOLD_DAYS),
      `expires in ${EXPIRY_THRESHOLD_DAYS} days`,
    ),
    createReminder(expires, 'expires today'),
  ];
}
