import type { Control } from 'react-hook-form';

import { FieldFrame } from '@/components/forms/field-frame';
import { NumberField } from '@/components/forms/number-field';
import { SegmentedField } from '@/components/forms/segmented-field';
import { useField } from '@/components/forms/use-field';
import { Card } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { Coach } from '@/lib/records/coach';
import type { StarterSchedule, StarterValues } from '@/lib/service/starter-form';
import { getMeterUnit, type Meter } from '@/lib/units';

const COACH_OPTIONS = [
  { value: 'gasMotorhome', label: 'Gas motorhome', icon: 'coach' },
  { value: 'dieselMotorhome', label: 'Diesel motorhome', icon: 'bus' },
  {
    value: 'towable',
    label: 'Towable',
    icon: 'link',
    description: 'Travel trailer or fifth wheel',
  },
] as const;

const GENERATOR_OPTIONS = [
  { value: 'gas', label: 'Gas' },
  { value: 'diesel', label: 'Diesel' },
  { value: 'none', label: 'None' },
] as const;

interface StarterQuestionsProps {
  control: Control<StarterValues, unknown, StarterSchedule>;
  coach: Coach;
  /** The meters whose current reading must be typed. */
  missingMeters: Meter[];
}

export function StarterQuestions({ control, coach, missingMeters }: StarterQuestionsProps) {
  const { value: coachKind, onChange, error, frameRef } = useField({ control, name: 'coachKind' });
  const readingLabels = {
    odometer: coachKind === 'towable' ? 'Distance towed so far' : 'Current odometer',
    genHours: 'Current generator hours',
  };

  return (
    <>
      <SectionHeader title="Your coach" />
      <FieldFrame ref={frameRef} error={error}>
        <RowGroup>
          {COACH_OPTIONS.map(({ value, ...option }) => (
            <RadioRow
              key={value}
              {...option}
              isSelected={value === coachKind}
              onPress={() => onChange(value)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      {(coach.hasGenerator || missingMeters.length > 0) && (
        <Card>
          {coach.hasGenerator && (
            <SegmentedField
              control={control}
              name="generatorKind"
              label="Generator"
              options={GENERATOR_OPTIONS}
            />
          )}
          {missingMeters.map((meter) => (
            <NumberField
              key={meter}
              control={control}
              name={meter}
              label={readingLabels[meter]}
              suffix={getMeterUnit(meter, coach.unit)}
              hint="The schedule counts from this reading."
            />
          ))}
        </Card>
      )}
    </>
  );
}
