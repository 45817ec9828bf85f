import { PendingScreen } from '@/components/ui/pending-screen';
import { ENTRY_NAMES } from '@/constants/entry-labels';
import { useEntryDefaults } from '@/hooks/entries/use-entry-queries';
import type { Coach } from '@/lib/records/coach';

import { NewEntryForm, type NewEntryOptions } from './new-entry-form';

export function NewEntryScreen({ coach, ...options }: NewEntryOptions & { coach: Coach }) {
  const query = useEntryDefaults(coach);
  if (query.data === undefined)
    return <PendingScreen title={ENTRY_NAMES[options.type]} query={query} />;
  return <NewEntryForm {...options} defaults={query.data} />;
}
