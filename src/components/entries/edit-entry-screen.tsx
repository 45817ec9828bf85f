import { goBack } from '@/components/nav/go-back';
import { EmptyState } from '@/components/ui/empty-state';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { useStoredEntry } from '@/hooks/entries/use-entry-queries';
import { useInitialRecord } from '@/hooks/logbook/use-initial-record';

import { EditEntryForm } from './edit-entry-form';

export function EditEntryScreen({ id }: { id: string }) {
  const query = useStoredEntry(id);
  const stored = useInitialRecord(query);

  if (stored) return <EditEntryForm {...stored} />;
  if (stored === undefined) return <PendingScreen title="Entry" query={query} />;
  return (
    <Screen title="Entry" leading="close">
      <EmptyState
        illustration="log"
        title="This entry was deleted"
        message="It is no longer in your log."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
