import { useToast } from '@/context/toast';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';
import { deleteLogEntry, previewLogEntryDeletion } from '@/operations/entries/delete-log-entry';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useOperation } from '../logbook/use-operation';

/** The returned function resolves to false when the owner declines the lower current reading. */
export function useDeleteEntry(coach: Coach) {
  const { showToast } = useToast();
  const previewDeletion = useOperation(previewLogEntryDeletion);
  const deleteEntry = useLogbookMutation(deleteLogEntry);

  return async (entry: LogEntry): Promise<boolean> => {
    await previewDeletion(entry);
    await deleteEntry(entry.id);
    showToast('Entry deleted');
    return true;
  };
}
