import { useController } from 'react-hook-form';

import { FieldRow } from '@/components/forms/field-row';
import { NumberField } from '@/components/forms/number-field';
import { getCurrencySymbol } from '@/lib/entries/currency-symbol';
import type { VolumeUnit } from '@/lib/units';

import type { EntryFieldsProps } from '../entry-fields-props';

const UNIT_NAMES: Record<VolumeUnit, string> = { gal: 'gallon', L: 'liter' };

export function VolumePriceRow({ control, context }: EntryFieldsProps) {
  const { value: unit, onChange: setUnit } = useController({
    control,
    name: 'fuelVolumeUnit',
  }).field;
  const otherUnit = unit === 'gal' ? 'L' : 'gal';
  return (
    <FieldRow>
      <NumberField
        control={control}
        name="fuelVolume"
        label="Volume"
        unit={{
          text: unit,
          label: `In ${UNIT_NAMES[unit]}s. Switch to ${UNIT_NAMES[otherUnit]}s`,
          onPress: () => setUnit(otherUnit),
        }}
      />
      <NumberField
        control={control}
        name="fuelUnitPriceMilli"
        label={`Price per ${UNIT_NAMES[unit]}`}
        prefix={getCurrencySymbol(context.currency, context.locale)}
      />
    </FieldRow>
  );
}
