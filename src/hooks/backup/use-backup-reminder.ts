import { isBackupReminderDue } from '@/lib/backup/backup-reminder';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { dismissBackupReminder } from '@/operations/backup/backup-status';

import { useCoaches } from '../coaches/use-coaches';
import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useToday } from '../use-today';
import { useBackupStatus } from './use-backup-status';

/** Returns null unless the reminder is due. */
export function useBackupReminder() {
  const status = useBackupStatus();
  const [firstCoach] = useCoaches();
  const today = useToday();
  const dismiss = useLogbookMutation(dismissBackupReminder);
  if (!status || !firstCoach) return null;

  const firstCoachDate = toCalendarDate(new Date(firstCoach.createdAt));
  if (!isBackupReminderDue(status, firstCoachDate, today)) return null;
  return { lastBackupDate: status.lastBackupDate, dismiss };
}
