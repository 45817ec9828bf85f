import { MAX_SCHEDULED_NOTIFICATIONS } from '@/constants/limits';
import type { NotificationTarget } from '@/services/types';

import {
  compareDates,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from '../dates/calendar-date';

const REMINDER_HOUR = 9;

export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Reminder extends NotificationContent {
  itemId: string;
  date: CalendarDate;
}

export function getReminderInstant(reminder: Reminder): Date {
  return toLocalInstant(reminder.date, REMINDER_HOUR);
}

/** Drops the reminders whose time has passed, and keeps the earliest that the system can hold. */
export function selectUpcomingReminders(reminders: Reminder[], now: Date): Reminder[] {
  const today = toCalendarDate(now);
  const isTodayPending = now.getHours() < REMINDER_HOUR;
  return reminders
    .filter(({ date }) => date > today || (date === today && isTodayPending))
    .sort((first, second) => compareDates(first.date, second.date))
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
