import type { CalendarDate } from '@/lib/dates/calendar-date';

import { useBackupStatus } from './use-backup-status';

/** The date on which the last backup was created. The app cannot know whether it was saved. */
export function useLastBackupDate(): CalendarDate | null {
  return useBackupStatus()?.lastBackupDate ?? null;
}
