import { useWatch } from 'react-hook-form';

import { SwitchField } from '@/components/forms/switch-field';
import { useDraftEconomy } from '@/hooks/fuel/use-draft-economy';
import { formatEconomy } from '@/lib/fuel/economy-format';
import { parseNumberInput } from '@/lib/number-input';

import type { EntryFieldsProps } from '../entry-fields-props';

/** The inputs of fuel economy and its result. Propane never counts, so it gets neither. */
export function FillSwitches({
  control,
  context: { locale },
  schedule: { coach },
  storedEntry,
}: EntryFieldsProps) {
  const [date, odometer, fuelVolume, fuelVolumeUnit, fuelKind, isPartialFill, hasMissedFill] =
    useWatch({
      control,
      name: [
        'date',
        'odometer',
        'fuelVolume',
        'fuelVolumeUnit',
        'fuelKind',
        'isPartialFill',
        'hasMissedFill',
      ],
    });
  const fill = useDraftEconomy(coach, {
    id: storedEntry?.id,
    date,
    odometer: parseNumberInput(odometer, locale),
    fuelVolume: parseNumberInput(fuelVolume, locale),
    fuelVolumeUnit,
    fuelKind,
    isPartialFill,
    hasMissedFill,
  });
  if (fuelKind === 'propane') return null;

  function describeEconomy() {
    if (isPartialFill) return 'Counts toward the next full tank';
    if (fill?.isOdometerOutOfOrder) return 'Check odometer: not above the last full tank';
    if (fill?.economy)
      return `${formatEconomy(fill.economy, coach.unit, locale)} since the last full tank`;
    return 'Full tanks measure fuel economy';
  }

  return (
    <>
      <SwitchField
        control={control}
        name="isPartialFill"
        label="Filled the tank"
        hint={describeEconomy()}
        isInverted
      />
      <SwitchField control={control} name="hasMissedFill" label="Missed a fill before this one" />
    </>
  );
}
