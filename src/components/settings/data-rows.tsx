import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useArchivePicker } from '@/hooks/archive/use-archive-picker';
import { useLastBackupDate } from '@/hooks/backup/use-last-backup-date';
import { useToday } from '@/hooks/use-today';
import { formatAge } from '@/lib/format/date-format';

export function DataRows() {
  const { pickBackup, pickTransfer } = useArchivePicker();
  const lastBackupDate = useLastBackupDate();
  const today = useToday();

  return (
    <RowGroup>
      <ListRow
        icon="archive"
        title="Back up"
        subtitle={
          lastBackupDate
            ? `Last backup created ${formatAge(lastBackupDate, today)}`
            : 'No backup created yet'
        }
        hasChevron
        onPress={() => router.push('/backup')}
      />
      <ListRow
        icon="refresh"
        title="Restore a backup"
        subtitle="Replaces what's on this phone"
        hasChevron
        onPress={pickBackup}
      />
      <ListRow
        icon="download"
        tone="maintenance"
        title="Import coach"
        subtitle="From a seller's transfer file"
        hasChevron
        onPress={pickTransfer}
      />
      <ListRow
        icon="document-text"
        tone="maintenance"
        title="Import history"
        subtitle="From a CSV file or another app"
        hasChevron
        onPress={() => router.push('/import-history')}
      />
    </RowGroup>
  );
}
