import { useServices } from '@/context/services';
import type { EntryFormOutput } from '@/lib/entries/entry-form-schema';
import { listRequiredMeters } from '@/lib/entries/required-readings';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';
import { previewLogEntry, saveLogEntry } from '@/operations/entries/save-log-entry';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useOperation } from '../logbook/use-operation';
import { useConfirmReadingChanges } from '../readings/use-confirm-reading-changes';
import type { EntryFormHandle } from './use-entry-form';

const MISSING_READING_MESSAGE = 'Enter this reading to set the next service';

/** The returned function resolves to the saved fields, or to false when the owner has more to do. */
export function useSaveEntry(form: EntryFormHandle, coach: Coach, storedEntry: LogEntry | null) {
  const { haptics } = useServices();
  const confirmReadingChanges = useConfirmReadingChanges();
  const previewEntry = useOperation(previewLogEntry);
  const saveEntry = useLogbookMutation(saveLogEntry);

  return async ({ fields, attachments }: EntryFormOutput) => {
    const input = { id: storedEntry?.id, coachId: coach.id, fields, attachments };
    const { missingMeters, readingChanges } = await previewEntry(input);
    const requiredMeters = listRequiredMeters(missingMeters, fields, storedEntry);
    requiredMeters.forEach((meter, index) =>
      form.setError(meter, { message: MISSING_READING_MESSAGE }, { shouldFocus: index === 0 }),
    );
    if (requiredMeters.length > 0) return false;
    if (!(await confirmReadingChanges(coach, readingChanges))) return false;

    await saveEntry(input);
    if (storedEntry === null && fields.completedItems.length > 0) haptics.playSuccess();
    return fields;
  };
}
