import { FormScreen } from '@/components/forms/form-screen';
import { ENTRY_NAMES } from '@/constants/entry-labels';
import { useDeleteEntry } from '@/hooks/entries/use-delete-entry';
import { useEntryForm } from '@/hooks/entries/use-entry-form';
import { useSaveEntry } from '@/hooks/entries/use-save-entry';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { toFormValues } from '@/lib/entries/entry-form-values';
import { getDeletionPrompt } from '@/lib/entries/entry-messages';
import type { StoredEntry } from '@/operations/entries/load-entry-form';

import { EntryFormContent } from './entry-form-content';

export function EditEntryForm({ entry, attachments, defaults }: StoredEntry) {
  const { schedule, fuelVolumeUnit } = defaults;
  const { locale } = useFormat();
  const today = useToday();
  const context = { locale, currency: entry.currency, today };
  const form = useEntryForm(
    { ...toFormValues(entry, fuelVolumeUnit, context), attachments },
    entry,
    context,
  );
  const saveEntry = useSaveEntry(form, schedule.coach, entry);
  const deleteEntry = useDeleteEntry(schedule.coach);
  const deletionPrompt = getDeletionPrompt(entry, locale);

  return (
    <FormScreen
      title={ENTRY_NAMES[entry.type]}
      subtitle={`${schedule.coach.name}${entry.isFromPreviousOwner ? ' · Previous owner' : ''}`}
      form={form}
      onSave={saveEntry}
      deleteAction={{
        label: 'Delete entry',
        confirmTitle: deletionPrompt.title,
        confirmMessage: deletionPrompt.message,
        onDelete: () => deleteEntry(entry),
      }}
    >
      <EntryFormContent
        context={context}
        type={entry.type}
        schedule={schedule}
        storedEntry={entry}
        form={form}
      />
    </FormScreen>
  );
}
