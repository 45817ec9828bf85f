import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { useBackupReminder } from '@/hooks/backup/use-backup-reminder';
import { useToday } from '@/hooks/use-today';
import { formatAge } from '@/lib/format/date-format';

export function BackupReminderBanner() {
  const reminder = useBackupReminder();
  const today = useToday();
  if (!reminder) return null;

  const { lastBackupDate, dismiss } = reminder;
  return (
    <Banner
      icon="shield-checkmark"
      title="Time for a backup"
      message={
        lastBackupDate
          ? `Your last backup was created ${formatAge(lastBackupDate, today)}.`
          : 'Your records exist only on this phone.'
      }
      action={{ label: 'Back up now', onPress: () => router.push('/backup') }}
      onDismiss={() => void dismiss()}
    />
  );
}
