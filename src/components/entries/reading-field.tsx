import { NumberField } from '@/components/forms/number-field';
import { formatNumber } from '@/lib/number-format';
import { getEntryMeter } from '@/lib/readings/entry-readings';
import type { ReadingMeter } from '@/lib/records/reading';
import { getMeterUnit, type Meter } from '@/lib/units';

import type { EntryFieldsProps } from './entry-fields-props';

const LABELS: Record<ReadingMeter, string> = {
  odometer: 'Odometer',
  towOdometer: 'Tow vehicle odometer',
  genHours: 'Generator hours',
};

export function ReadingField({
  control,
  context,
  type,
  schedule,
  meter,
}: EntryFieldsProps & { meter: Meter }) {
  const entryMeter = getEntryMeter(schedule.coach, { type }, meter);
  const current = entryMeter === meter ? schedule.readings[meter] : null;
  return (
    <NumberField
      control={control}
      name={meter}
      label={LABELS[entryMeter]}
      suffix={getMeterUnit(meter, schedule.coach.unit)}
      placeholder={current ? `Now ${formatNumber(current.value, context.locale)}` : undefined}
    />
  );
}
