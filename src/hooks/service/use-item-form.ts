import { useState } from 'react';

import { formatNumberInput } from '@/lib/number-input';
import {
  createItemFormSchema,
  createItemFormValues,
  getFormDefaultThresholds,
  toItemFields,
  type ItemFormContext,
} from '@/lib/service/item-form';
import { getDefaultThresholds, type ServiceThresholds } from '@/lib/service-status';

import { useZodForm } from '../forms/use-zod-form';

type ThresholdName = keyof ServiceThresholds;

const THRESHOLD_NAMES: ThresholdName[] = ['soonDistance', 'soonDays', 'soonGenHours'];

function listCustomThresholds({ item }: ItemFormContext): ThresholdName[] {
  if (!item) return [];
  const defaults = getDefaultThresholds(item);
  return THRESHOLD_NAMES.filter((name) => item[name] !== defaults[name]);
}

export function useItemForm(context: ItemFormContext) {
  const form = useZodForm({
    defaultValues: createItemFormValues(context),
    schema: createItemFormSchema(context),
    toSchemaInput: (formValues) => toItemFields(formValues, context),
  });
  const [customThresholds, setCustomThresholds] = useState(() => listCustomThresholds(context));

  /** Call it after the interval of threshold `name` changes. A typed threshold stays. */
  function updateDefaultThreshold(name: ThresholdName) {
    if (customThresholds.includes(name)) return;
    const defaults = getFormDefaultThresholds(form.getValues(), context.locale);
    form.setValue(name, formatNumberInput(defaults[name], context.locale));
  }

  /** Call it after the owner types `text` as threshold `name`. Blank text restores the default. */
  function trackTypedThreshold(name: ThresholdName, text: string) {
    const otherNames = customThresholds.filter((customName) => customName !== name);
    setCustomThresholds(text.trim() === '' ? otherNames : [...otherNames, name]);
  }

  return { form, updateDefaultThreshold, trackTypedThreshold };
}

export type ItemForm = ReturnType<typeof useItemForm>;
