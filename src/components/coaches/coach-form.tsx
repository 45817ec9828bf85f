import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/forms/field-row';
import { FormScreen } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/number-field';
import { SwitchField } from '@/components/forms/switch-field';
import { TextField } from '@/components/forms/text-field';
import { getReplaceMeterHref } from '@/components/readings/replace-meter-link';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { useDeleteCoach } from '@/hooks/coaches/use-delete-coach';
import { useSaveCoach } from '@/hooks/coaches/use-save-coach';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/use-format';
import {
  coachFormSchema,
  createCoachFormValues,
  parseCoachFormValues,
  type SavedCoach,
} from '@/lib/coaches/coach-form';
import { getMeterLabel } from '@/lib/readings/meter-labels';

import { CoachUnitField } from './coach-unit-field';

/** Coach Edit. `saved` is null for a new coach. */
export function CoachForm({ saved }: { saved: SavedCoach | null }) {
  const { locale } = useFormat();
  const { defaultUnit } = useSettings();
  const saveCoach = useSaveCoach(saved);
  const deleteCoach = useDeleteCoach();
  const form = useZodForm({
    defaultValues: createCoachFormValues(saved, defaultUnit, locale),
    schema: coachFormSchema,
    toSchemaInput: (values) => parseCoachFormValues(values, locale),
  });
  const { control } = form;
  const [unit, isTowable, hasGenerator] = useWatch({
    control,
    name: ['unit', 'isTowable', 'hasGenerator'],
  });

  const deleteAction = saved && {
    label: 'Delete coach',
    confirmTitle: `Delete ${saved.coach.name}?`,
    confirmMessage:
      "Its service items, log entries, readings, receipts and documents will be deleted too. This can't be undone.",
    onDelete: () => deleteCoach(saved.coach.id),
    onDeleted: () => router.dismissTo('/'),
  };

  return (
    <FormScreen
      title={saved ? 'Edit coach' : 'New coach'}
      form={form}
      onSave={saveCoach}
      onSaved={({ replacement }) => {
        if (replacement) router.replace(getReplaceMeterHref(replacement.meter, replacement.value));
        else router.dismissTo('/');
      }}
      deleteAction={deleteAction ?? undefined}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SwitchField
          control={control}
          name="isTowable"
          label="It's towed"
          hint="A trailer or fifth wheel"
        />
        <SwitchField control={control} name="hasGenerator" label="It has a generator" />
      </Card>
      <SectionHeader title="Current readings" />
      <Card>
        <CoachUnitField form={form} savedUnit={saved?.coach.unit ?? null} />
        <FieldRow>
          <NumberField
            control={control}
            name="odometer"
            label={getMeterLabel('odometer', { unit, isTowable })}
            hint={isTowable ? 'Your best guess of the total' : undefined}
            suffix={unit}
          />
          {hasGenerator && (
            <NumberField control={control} name="genHours" label="Generator hours" suffix="h" />
          )}
        </FieldRow>
      </Card>
      <SectionHeader title="Details" detail="Optional" />
      <Card>
        <FieldRow>
          <NumberField control={control} name="year" label="Year" isInteger />
          <TextField
            control={control}
            name="make"
            label="Make"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </FieldRow>
        <TextField
          control={control}
          name="model"
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="vin"
          label="VIN"
          autoCapitalize="characters"
          autoCorrect={false}
          isLast
        />
      </Card>
    </FormScreen>
  );
}
