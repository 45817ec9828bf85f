import { useToast } from '@/context/toast';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';
import { deleteLogEntry, previewLogEntryDeletion } from '@/operations/entries/delete-log-entry';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useOperation } from '../logbook/use-operation';
import { useConfirmReadingChanges } from '../readings/use-confirm-reading-changes';

/** The returned function resolves to false when the owner declines the lower current reading. */
export function useDeleteEntry(coach: Coach) {
  const { showToast } = useToast();
  const confirmReadingChanges = useConfirmReadingChanges();
  const previewDeletion = useOperation(previewLogEntryDeletion);
  const deleteEntry = useLogbookMutation(deleteLogEntry);

  return async (entry: LogEntry): Promise<boolean> => {
    const readingChanges = await previewDeletion(entry);
    if (!(await confirmReadingChanges(coach, readingChanges))) return false;
    await deleteEntry(entry.id);
    showToast('Entry deleted');
    return true;
  };
}
