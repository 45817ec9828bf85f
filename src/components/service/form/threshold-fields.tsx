import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/forms/field-row';
import { NumberField } from '@/components/forms/number-field';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import type { ItemForm } from '@/hooks/service/use-item-form';
import { formatNumberInput } from '@/lib/number-input';
import { getFormDefaultThresholds, type ItemFormContext } from '@/lib/service/item-form';
import type { ServiceThresholds } from '@/lib/service-status';

interface ThresholdFieldsProps {
  itemForm: ItemForm;
  context: ItemFormContext;
}

export function ThresholdFields({ itemForm, context: { coach, locale } }: ThresholdFieldsProps) {
  const { form, trackTypedThreshold } = itemForm;
  const [intervalDistance, intervalMonths, intervalGenHours] = useWatch({
    control: form.control,
    name: ['intervalDistance', 'intervalMonths', 'intervalGenHours'],
  });
  const defaults = getFormDefaultThresholds(
    { intervalDistance, intervalMonths, intervalGenHours },
    locale,
  );
  const getFieldProps = (name: keyof ServiceThresholds) => ({
    control: form.control,
    name,
    placeholder: formatNumberInput(defaults[name], locale),
    onValueChange: (text: string) => trackTypedThreshold(name, text),
  });

  return (
    <>
      <SectionHeader title="Show as Due Soon" />
      <Card>
        <FieldRow>
          <NumberField
            {...getFieldProps('soonDistance')}
            label="Distance before"
            suffix={coach.unit}
          />
          <NumberField {...getFieldProps('soonDays')} label="Days before" isInteger />
        </FieldRow>
        {coach.hasGenerator && (
          <NumberField {...getFieldProps('soonGenHours')} label="Hours before" suffix="h" />
        )}
      </Card>
    </>
  );
}
