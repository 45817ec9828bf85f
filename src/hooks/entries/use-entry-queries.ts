import { listUsedCategories } from '@/db/repos/entries/entry-suggestions';
import type { Coach } from '@/lib/records/coach';
import type { EntryType } from '@/lib/records/log-entry';
import {
  listPlaceSuggestions,
  loadEntryDefaults,
  loadStoredEntry,
} from '@/operations/entries/load-entry-form';

import { useLogbookQuery } from '../logbook/use-logbook-query';

export function useEntryDefaults(coach: Coach) {
  return useLogbookQuery(['entryDefaults', coach], (context) => loadEntryDefaults(context, coach));
}

export function useStoredEntry(id: string) {
  return useLogbookQuery(['storedEntry', id], (context) => loadStoredEntry(context, id));
}

export function usePlaceSuggestions(coachId: string, type: EntryType, typedText: string) {
  return useLogbookQuery(
    ['placeSuggestions', coachId, type, typedText],
    ({ db }) => listPlaceSuggestions(db, coachId, type, typedText),
    { keepsPreviousData: true },
  ).data;
}

export function useUsedCategories(type: EntryType) {
  return useLogbookQuery(['usedCategories', type], ({ db }) => listUsedCategories(db, type)).data;
}
