/** Drives the pure logic of the entry form as its screen does. */
import { applyFieldChange, createNewEntryValues } from '@/lib/entries/entry-form-prefill';
import { createEntryFormSchema } from '@/lib/entries/entry-form-schema';
import {
  parseFormValues,
  type EntryFieldName,
  type EntryFormContext,
  type EntryFormValues,
} from '@/lib/entries/entry-form-values';
import {
  createBlankEntryFields,
  type EntryType,
  type LogEntryFields,
} from '@/lib/records/log-entry';

import { TODAY } from './builders';

export const FORM_CONTEXT: EntryFormContext = { locale: 'en-US', currency: 'USD', today: TODAY };

/** Changes the fields in the order of `changes`, as the owner would. */
export function changeFields(
  values: EntryFormValues,
  changes: Partial<EntryFormValues>,
  context = FORM_CONTEXT,
) {
  return (Object.keys(changes) as EntryFieldName[]).reduce(
    (current, name) => applyFieldChange({ ...current, [name]: changes[name] }, name, context),
    values,
  );
}

export function fillNewForm(
  type: EntryType,
  changes: Partial<EntryFormValues> = {},
  context = FORM_CONTEXT,
) {
  const defaults = { type, date: TODAY, fuelKind: 'diesel', fuelVolumeUnit: 'gal' } as const;
  return changeFields(createNewEntryValues(defaults, context), changes, context);
}

/** Returns the fields that would be saved, and the error message of each invalid field. */
export function submitForm(
  values: EntryFormValues,
  context = FORM_CONTEXT,
  storedEntry: LogEntryFields | null = null,
) {
  const baseFields =
    storedEntry ?? createBlankEntryFields(values.type, values.date, context.currency);
  const result = createEntryFormSchema(context, storedEntry).safeParse(
    parseFormValues(values, baseFields, context),
  );
  const issues = result.error?.issues ?? [];
  return {
    fields: result.data?.fields,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message])),
  };
}
