import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/forms/form-screen';
import { goBack } from '@/components/nav/go-back';
import { ENTRY_NAMES } from '@/constants/entry-labels';
import { useToast } from '@/context/toast';
import { useEntryForm } from '@/hooks/entries/use-entry-form';
import { useSaveEntry } from '@/hooks/entries/use-save-entry';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import {
  createNewEntryValues,
  prefillCompletion,
  prefillType,
} from '@/lib/entries/entry-form-prefill';
import type { EntryFormOutput } from '@/lib/entries/entry-form-schema';
import { getCreationMessage } from '@/lib/entries/entry-messages';
import type { EntryType } from '@/lib/records/log-entry';
import type { EntryDefaults } from '@/operations/entries/load-entry-form';

import { EntryFormContent } from './entry-form-content';

export interface NewEntryOptions {
  type: EntryType;
  /** The item of "Mark done". */
  serviceItemId?: string;
  isScan: boolean;
}

export function NewEntryForm({
  defaults: { schedule, ...fuelDefaults },
  type: initialType,
  serviceItemId,
  isScan,
}: NewEntryOptions & { defaults: EntryDefaults }) {
  const { showToast } = useToast();
  const { locale } = useFormat();
  const { currency } = useSettings();
  const today = useToday();
  const context = { locale, currency, today };

  function createInitialValues() {
    const values = createNewEntryValues(
      { ...fuelDefaults, type: initialType, date: today },
      context,
    );
    if (serviceItemId) return prefillCompletion(values, schedule, serviceItemId, context);
    return isScan ? prefillType(values) : values;
  }

  const form = useEntryForm(createInitialValues(), null, context);
  const type = useWatch({ control: form.control, name: 'type' });
  const saveEntry = useSaveEntry(form, schedule.coach, null);

  async function saveAndStartNext(output: EntryFormOutput) {
    const fields = await saveEntry(output);
    if (!fields) return false;
    const values = createNewEntryValues(form.getValues(), context);
    form.reset(isScan ? prefillType(values) : values);
    showToast(getCreationMessage(fields));
    return true;
  }

  return (
    <FormScreen
      title={ENTRY_NAMES[type]}
      subtitle={schedule.coach.name}
      form={form}
      onSave={saveEntry}
      onSaved={(fields) => {
        showToast(getCreationMessage(fields));
        goBack();
      }}
      secondaryAction={
        serviceItemId ? undefined : { label: 'Save and add another', onSave: saveAndStartNext }
      }
    >
      <EntryFormContent
        context={context}
        type={type}
        schedule={schedule}
        storedEntry={null}
        isScan={isScan}
        form={form}
      />
    </FormScreen>
  );
}
