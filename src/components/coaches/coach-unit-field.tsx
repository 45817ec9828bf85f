import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FieldFrame } from '@/components/forms/field-frame';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useChoice } from '@/context/confirm';
import { useFormat } from '@/hooks/use-format';
import {
  convertDistanceInput,
  type CoachFormOutput,
  type CoachFormValues,
} from '@/lib/coaches/coach-form';
import { DISTANCE_UNIT_LABELS, DISTANCE_UNIT_OPTIONS } from '@/lib/readings/meter-labels';
import { convertDistance, type DistanceUnit } from '@/lib/units';

const EXAMPLE_DISTANCE = 1_000;

interface CoachUnitFieldProps {
  form: UseFormReturn<CoachFormValues, unknown, CoachFormOutput>;
  /** Null for a new coach, which has no distances to convert. */
  savedUnit: DistanceUnit | null;
}

/** Asks about conversion at once, so that the odometer field always matches the unit beside it. */
export function CoachUnitField({ form, savedUnit }: CoachUnitFieldProps) {
  const choose = useChoice();
  const { locale, formatReading } = useFormat();
  const [unit, shouldConvertDistances] = useWatch({
    control: form.control,
    name: ['unit', 'shouldConvertDistances'],
  });
  // Converting back would round twice, and could turn an untouched reading into a correction.
  const unconvertedOdometerRef = useRef('');

  async function askToConvert(nextUnit: DistanceUnit) {
    const formatDistance = (distance: number, distanceUnit: DistanceUnit) =>
      formatReading(distance, 'odometer', distanceUnit);
    const example = formatDistance(EXAMPLE_DISTANCE, unit);
    const converted = formatDistance(convertDistance(EXAMPLE_DISTANCE, unit, nextUnit), nextUnit);
    const relabelled = formatDistance(EXAMPLE_DISTANCE, nextUnit);
    return choose({
      title: `Switch to ${DISTANCE_UNIT_LABELS[nextUnit].toLowerCase()}?`,
      message: `Converting turns ${example} into ${converted} in every reading and interval. If the unit was simply wrong, fix the label: ${example} becomes ${relabelled}.`,
      choices: [
        { value: true, label: 'Convert the numbers' },
        { value: false, label: 'Only fix the label' },
      ],
    });
  }

  async function changeUnit(nextUnit: DistanceUnit) {
    if (nextUnit === unit) return;
    const shouldConvert = unit === savedUnit ? await askToConvert(nextUnit) : false;
    if (shouldConvert === null) return;

    if (shouldConvert) {
      const odometer = form.getValues('odometer');
      unconvertedOdometerRef.current = odometer;
      form.setValue('odometer', convertDistanceInput(odometer, unit, nextUnit, locale));
    } else if (shouldConvertDistances) {
      form.setValue('odometer', unconvertedOdometerRef.current);
    }
    form.setValue('unit', nextUnit);
    form.setValue('shouldConvertDistances', shouldConvert);
  }

  const pendingChange = shouldConvertDistances
    ? 'Every distance will be converted when you save.'
    : 'Only the label will change when you save.';

  return (
    <FieldFrame
      label="Distance unit"
      hint={savedUnit !== null && unit !== savedUnit ? pendingChange : undefined}
    >
      <SegmentedControl
        label="Distance unit"
        options={DISTANCE_UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) => void changeUnit(nextUnit)}
      />
    </FieldFrame>
  );
}
