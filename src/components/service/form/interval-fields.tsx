import { FieldRow } from '@/components/forms/field-row';
import { NumberField } from '@/components/forms/number-field';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { ItemForm } from '@/hooks/service/use-item-form';
import type { Coach } from '@/lib/records/coach';

export function IntervalFields({ itemForm, coach }: { itemForm: ItemForm; coach: Coach }) {
  const { form, updateDefaultThreshold } = itemForm;
  return (
    <>
      <SectionHeader title="Due every" />
      <Card>
        <FieldRow>
          <NumberField
            control={form.control}
            name="intervalDistance"
            label="Distance"
            suffix={coach.unit}
            onValueChange={() => updateDefaultThreshold('soonDistance')}
          />
          <NumberField
            control={form.control}
            name="intervalMonths"
            label="Months"
            isInteger
            onValueChange={() => updateDefaultThreshold('soonDays')}
          />
        </FieldRow>
        {coach.hasGenerator && (
          <NumberField
            control={form.control}
            name="intervalGenHours"
            label="Generator hours"
            suffix="h"
            onValueChange={() => updateDefaultThreshold('soonGenHours')}
          />
        )}
        <Text variant="caption" color="textSecondary">
          Fill in one or more. Whichever comes first makes it due.
        </Text>
      </Card>
    </>
  );
}
