import { useState } from 'react';

import { goBack } from '@/components/nav/go-back';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useStoredEntry } from '@/hooks/entries/use-entry-queries';
import type { StoredEntry } from '@/operations/entries/load-entry-form';

import { EditEntryForm } from './edit-entry-form';
import { FormPlaceholder } from './form-placeholder';

export function EditEntryScreen({ id }: { id: string }) {
  const query = useStoredEntry(id);
  // The form keeps the first result, so that it stays on screen while it closes after a deletion.
  const [stored, setStored] = useState<StoredEntry | null>(null);
  if (!stored && query.data) setStored(query.data);

  if (stored) return <EditEntryForm {...stored} />;
  if (query.data !== null) return <FormPlaceholder title="Entry" query={query} />;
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
