import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';

const REMINDER_INTERVAL_DAYS = 30;

export interface BackupStatus {
  lastBackupDate: CalendarDate | null;
  dismissedDate: CalendarDate | null;
}

/** The interval starts at the latest of the first coach's creation, a backup and a dismissal. */
export function isBackupReminderDue(
  { lastBackupDate, dismissedDate }: BackupStatus,
  firstCoachDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return [firstCoachDate, lastBackupDate, dismissedDate].every(
    (date) => date === null || countDaysBetween(date, today) >= REMINDER_INTERVAL_DAYS,
  );
}
