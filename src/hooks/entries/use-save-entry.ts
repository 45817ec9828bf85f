import { useServices } from '@/context/services';
import type { EntryFormOutput } from '@/lib/entries/entry-form-schema';
import type { Coach } from '@/lib/records/coach';
import type { Meter } from '@/lib/units';
import { previewLogEntry, saveLogEntry } from '@/operations/entries/save-log-entry';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';
import { useOperation } from '../logbook/use-operation';
import type { EntryFormHandle } from './use-entry-form';

const MISSING_READING_MESSAGES: Record<Meter, string> = {
  odometer: 'Enter the odometer, to know when this is due again',
  genHours: 'Enter the hours, to know when this is due again',
};

/** The returned function resolves to the saved fields, or to false when the owner has more to do. */
export function useSaveEntry(form: EntryFormHandle, coach: Coach, id: string | undefined) {
  const { haptics } = useServices();
  const previewEntry = useOperation(previewLogEntry);
  const saveEntry = useLogbookMutation(saveLogEntry);

  return async ({ fields, attachments }: EntryFormOutput) => {
    const input = { id, coachId: coach.id, fields, attachments };
    const { missingMeters } = await previewEntry(input);
    missingMeters.forEach((meter, index) =>
      form.setError(
        meter,
        { message: MISSING_READING_MESSAGES[meter] },
        { shouldFocus: index === 0 },
      ),
    );
    if (missingMeters.length > 0) return false;

    await saveEntry(input);
    if (id === undefined && fields.completedItems.length > 0) haptics.playSuccess();
    return fields;
  };
}
