import { useEffect, useEffectEvent } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';

import { applyFieldChange } from '@/lib/entries/entry-form-prefill';
import { createEntryFormSchema, type EntryFormOutput } from '@/lib/entries/entry-form-schema';
import {
  parseFormValues,
  type EntryFieldName,
  type EntryFormContext,
  type EntryFormValues,
} from '@/lib/entries/entry-form-values';
import { createBlankEntryFields, type LogEntry } from '@/lib/records/log-entry';

import { useZodForm } from '../forms/use-zod-form';

export type EntryFormHandle = UseFormReturn<EntryFormValues, unknown, EntryFormOutput>;
export type EntryControl = Control<EntryFormValues, unknown, EntryFormOutput>;

/** Sets the fields that `transform` changes, and revalidates those that show an error. */
export function updateFormValues(
  form: EntryFormHandle,
  transform: (values: EntryFormValues) => EntryFormValues,
): void {
  const values = form.getValues();
  const nextValues = transform(values);
  for (const name of Object.keys(nextValues) as EntryFieldName[]) {
    if (nextValues[name] === values[name]) continue;
    form.setValue(name, nextValues[name], { shouldValidate: form.getFieldState(name).invalid });
  }
}

/** `storedEntry` is null for a new entry. */
export function useEntryForm(
  defaultValues: EntryFormValues,
  storedEntry: LogEntry | null,
  context: EntryFormContext,
): EntryFormHandle {
  const form = useZodForm({
    defaultValues,
    schema: createEntryFormSchema(context, storedEntry),
    toSchemaInput: (values) => {
      const baseFields =
        storedEntry ?? createBlankEntryFields(values.type, values.date, context.currency);
      return parseFormValues(values, baseFields, context);
    },
  });

  const handleFieldChange = useEffectEvent((name: EntryFieldName) =>
    updateFormValues(form, (values) => applyFieldChange(values, name, context)),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only the owner's input has the type 'change'. setValue and reset have none.
        callback: ({ name, type }) => {
          if (type === 'change') handleFieldChange(name as EntryFieldName);
        },
      }),
    [form],
  );
  return form;
}
