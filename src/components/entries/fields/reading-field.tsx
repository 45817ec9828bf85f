import { NumberField } from '@/components/forms/number-field';
import { formatNumber } from '@/lib/format/number-format';
import { getEntryMeter } from '@/lib/readings/entry-readings';
import { getMeterLabel } from '@/lib/readings/meter-labels';
import { getMeterUnit, type Meter } from '@/lib/units';

import type { EntryFieldsProps } from '../entry-fields-props';

export function ReadingField({
  control,
  context,
  type,
  schedule,
  storedEntry,
  meter,
}: EntryFieldsProps & { meter: Meter }) {
  const isTowVehicle = getEntryMeter(schedule.coach, { type }, meter) === 'towOdometer';
  const current = isTowVehicle || storedEntry ? null : schedule.readings[meter];
  return (
    <NumberField
      control={control}
      name={meter}
      label={isTowVehicle ? 'Tow vehicle odometer' : getMeterLabel(meter, schedule.coach)}
      suffix={getMeterUnit(meter, schedule.coach.unit)}
      placeholder={current ? `Now ${formatNumber(current.value, context.locale)}` : undefined}
    />
  );
}
