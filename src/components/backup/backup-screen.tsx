import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useLogbookSummary } from '@/hooks/backup/use-logbook-summary';
import { hasRecords } from '@/lib/backup/backup-format';

import { BackupForm } from './backup-form';

export function BackupScreen() {
  const summaryQuery = useLogbookSummary();
  if (summaryQuery.data && hasRecords(summaryQuery.data)) {
    return <BackupForm summary={summaryQuery.data} />;
  }
  return (
    <Screen title="Back up">
      <QueryView query={summaryQuery}>
        {() => (
          <EmptyState
            title="Nothing to back up yet"
            message="Add a coach, and come back once it has a few records."
            action={{ label: 'Add your coach', onPress: () => router.replace('/coaches/new') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
