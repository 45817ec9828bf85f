import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/forms/number-field';
import { getCurrencySymbol } from '@/lib/entries/currency-symbol';
import { calculateFormCostMinor, formatCostInput } from '@/lib/entries/entry-form-values';

import type { EntryFieldsProps } from '../entry-fields-props';

/** Its placeholder is the amount that a blank cost is saved as. */
export function CostField({ control, context, type }: EntryFieldsProps) {
  const [fuelVolume, fuelUnitPriceMilli, prefilledFields] = useWatch({
    control,
    name: ['fuelVolume', 'fuelUnitPriceMilli', 'prefilledFields'],
  });
  const defaultCostMinor = calculateFormCostMinor(
    { type, fuelVolume, fuelUnitPriceMilli },
    context,
  );
  const isCalculated = prefilledFields.includes('costMinor');
  return (
    <NumberField
      control={control}
      name="costMinor"
      label={type === 'campground' ? 'Total cost' : 'Cost'}
      prefix={getCurrencySymbol(context.currency, context.locale)}
      suffix={isCalculated ? 'auto' : undefined}
      placeholder={formatCostInput(defaultCostMinor ?? 0, context)}
      selectTextOnFocus={isCalculated}
    />
  );
}
