import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { NumberField } from '@/components/forms/number-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { typography } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useFormSubmit } from '@/hooks/forms/use-form-submit';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useUpdateReading } from '@/hooks/readings/use-update-reading';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { parseNumberInput } from '@/lib/number-input';
import { DISTANCE_UNIT_LABELS, getMeterLabel } from '@/lib/readings/meter-labels';
import { createAddedDistanceSchema, readingFormSchema } from '@/lib/readings/reading-forms';
import type { Coach } from '@/lib/records/coach';
import type { Reading } from '@/lib/records/reading';
import { getMeterUnit, type Meter } from '@/lib/units';

import { getReplaceMeterHref } from './replace-meter-link';

interface ReadingFormProps {
  coach: Coach;
  meter: Meter;
  current: Reading | null;
  /** The typed number is added to the current reading. */
  isAdding: boolean;
  onClose: () => void;
}

export function ReadingForm({ coach, meter, current, isAdding, onClose }: ReadingFormProps) {
  const { locale, formatReading } = useFormat();
  const { haptics } = useServices();
  const today = useToday();
  const updateReading = useUpdateReading();
  const form = useZodForm({
    defaultValues: { value: '' },
    schema: isAdding ? createAddedDistanceSchema(current?.value ?? 0) : readingFormSchema,
    toSchemaInput: ({ value }) => ({ value: parseNumberInput(value, locale) }),
  });
  const { submit, runAction, isSubmitting, errorMessage } = useFormSubmit(form);

  async function saveValue(value: number) {
    const answer = await updateReading(coach, meter, value);
    if (answer === false) return;
    onClose();
    if (answer === 'replaced') router.push(getReplaceMeterHref(meter, value));
    else haptics.playSuccess();
  }

  return (
    <>
      <NumberField
        control={form.control}
        name="value"
        label={
          isAdding ? `${DISTANCE_UNIT_LABELS[coach.unit]} to add` : getMeterLabel(meter, coach)
        }
        suffix={getMeterUnit(meter, coach.unit)}
        autoFocus
        isLast
        style={styles.input}
      />
      {errorMessage !== null && <Banner tone="overdue" message={errorMessage} />}
      <Button
        label="Save"
        isLoading={isSubmitting}
        onPress={() => submit(({ value }) => saveValue(value))}
      />
      {current && current.date < today && (
        <Button
          label={`Still ${formatReading(current.value, meter, coach.unit)}`}
          variant="tinted"
          onPress={() =>
            runAction(() => saveValue(current.value), "This couldn't be saved. Try again.")
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
});
