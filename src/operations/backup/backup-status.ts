/** These dates are flags, not records: they describe this phone, so a backup does not hold them. */
import type { BackupStatus } from '@/lib/backup/backup-reminder';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { getToday, runBestEffort, type OperationContext } from '../context';

const LAST_BACKUP_FLAG = 'lastBackupDate';
const REMINDER_DISMISSED_FLAG = 'backupReminderDismissedDate';

export async function getBackupStatus({ services }: OperationContext): Promise<BackupStatus> {
  return {
    lastBackupDate: await services.flags.getItem(LAST_BACKUP_FLAG),
    dismissedDate: await services.flags.getItem(REMINDER_DISMISSED_FLAG),
  };
}

export function storeLastBackupDate(context: OperationContext, date: CalendarDate): Promise<void> {
  return runBestEffort(context, `store flag key=${LAST_BACKUP_FLAG}`, () =>
    context.services.flags.setItem(LAST_BACKUP_FLAG, date),
  );
}

export function dismissBackupReminder(context: OperationContext): Promise<void> {
  return runBestEffort(context, `store flag key=${REMINDER_DISMISSED_FLAG}`, () =>
    context.services.flags.setItem(REMINDER_DISMISSED_FLAG, getToday(context)),
  );
}
