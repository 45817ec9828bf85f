import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/forms/date-field';
import { FieldRow } from '@/components/forms/field-row';
import { NumberField } from '@/components/forms/number-field';
import { SwitchField } from '@/components/forms/switch-field';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import type { ItemForm } from '@/hooks/service/use-item-form';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/format/date-format';
import { getMeterLabel, listCoachMeters } from '@/lib/readings/meter-labels';
import { BASELINE_FIELDS } from '@/lib/records/service-item';
import { getEstimatedBaseline, type ItemFormContext } from '@/lib/service/item-form';
import type { ServiceDetail } from '@/lib/service/service-detail';
import { getMeterUnit, type Meter } from '@/lib/units';

interface BaselineFieldsProps {
  form: ItemForm['form'];
  context: ItemFormContext;
  detail?: ServiceDetail;
}

export function BaselineFields({ form: { control }, context, detail }: BaselineFieldsProps) {
  const { formatReading } = useFormat();
  const { coach, item, readings, today } = context;
  const isEstimated = useWatch({ control, name: 'isBaselineEstimated' });
  const estimate = getEstimatedBaseline(context);
  const meters = listCoachMeters(coach);
  const typedMeters = meters.filter(
    (meter) => !isEstimated || estimate[BASELINE_FIELDS[meter]] === null,
  );

  function describeEstimate(): string {
    if (detail?.completionCount) return 'An entry in the history replaces any estimate.';
    const values = meters.flatMap((meter) => {
      const value = estimate[BASELINE_FIELDS[meter]];
      return value === null ? [] : formatReading(value, meter, coach.unit);
    });
    return `Counts from ${[formatDate(estimate.lastDoneDate), ...values].join(' · ')}`;
  }

  function renderReadingField(meter: Meter) {
    const current = readings[meter];
    const meterLabel = meter === 'genHours' ? 'Hours' : getMeterLabel(meter, coach);
    return (
      <NumberField
        key={meter}
        control={control}
        name={BASELINE_FIELDS[meter]}
        label={isEstimated ? `${meterLabel} to count from` : `${meterLabel} then`}
        suffix={getMeterUnit(meter, coach.unit)}
        hint={current ? `Now ${formatReading(current.value, meter, coach.unit)}` : undefined}
      />
    );
  }

  const baselineEntry = detail?.baselineEntry;
  return (
    <>
      <SectionHeader title="Last done" />
      {baselineEntry && (
        <Banner
          title={`Counting from your ${formatDate(baselineEntry.date)} entry`}
          message="What you enter here takes over only if it's later than that entry. To change the entry, open it in the item's history."
        />
      )}
      <Card>
        <SwitchField
          control={control}
          name="isBaselineEstimated"
          label={
            item?.isBaselineEstimated
              ? 'Not sure, keep the estimate'
              : 'Not sure, start counting today'
          }
          hint={isEstimated ? describeEstimate() : undefined}
        />
        {!isEstimated && (
          <DateField
            control={control}
            name="lastDoneDate"
            label="Date last done"
            placeholder="Choose a date"
            maximumDate={today}
          />
        )}
        {typedMeters.length > 0 && <FieldRow>{typedMeters.map(renderReadingField)}</FieldRow>}
      </Card>
    </>
  );
}
