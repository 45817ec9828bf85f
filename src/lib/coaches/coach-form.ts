/** Converts between a coach and the values of Coach Edit, which holds numbers as text. */
import { z } from 'zod';

import { formatNumberInput, parseNumberInput } from '../number-input';
import { listCoachMeters } from '../readings/meter-labels';
import { coachFieldsSchema, type Coach } from '../records/coach';
import { readingField } from '../records/fields';
import type { CurrentReadings } from '../records/reading';
import { convertDistance, type DistanceUnit, type Meter } from '../units';

export interface CoachFormValues extends Record<Meter, string> {
  name: string;
  make: string;
  model: string;
  year: string;
  vin: string;
  unit: DistanceUnit;
  isTowable: boolean;
  hasGenerator: boolean;
  /** The answer to the question that follows a change of a saved coach's unit. */
  shouldConvertDistances: boolean;
}

export interface SavedCoach {
  coach: Coach;
  readings: CurrentReadings;
}

export const coachFormSchema = coachFieldsSchema.extend({
  odometer: readingField.nullable(),
  genHours: readingField.nullable(),
  shouldConvertDistances: z.boolean(),
});

export type CoachFormOutput = z.infer<typeof coachFormSchema>;

export function createCoachFormValues(
  saved: SavedCoach | null,
  defaultUnit: DistanceUnit,
  locale: string,
): CoachFormValues {
  const coach = saved?.coach;
  return {
    name: coach?.name ?? '',
    make: coach?.make ?? '',
    model: coach?.model ?? '',
    year: coach?.year?.toString() ?? '',
    vin: coach?.vin ?? '',
    unit: coach?.unit ?? defaultUnit,
    isTowable: coach?.isTowable ?? false,
    hasGenerator: coach?.hasGenerator ?? true,
    odometer: formatNumberInput(saved?.readings.odometer?.value ?? null, locale),
    genHours: formatNumberInput(saved?.readings.genHours?.value ?? null, locale),
    shouldConvertDistances: false,
  };
}

export function parseCoachFormValues(values: CoachFormValues, locale: string) {
  return {
    ...values,
    year: parseNumberInput(values.year, locale),
    odometer: parseNumberInput(values.odometer, locale),
    genHours: values.hasGenerator ? parseNumberInput(values.genHours, locale) : null,
  };
}

/** Converts a typed distance. Blank and unparsable text is returned unchanged. */
export function convertDistanceInput(
  text: string,
  from: DistanceUnit,
  to: DistanceUnit,
  locale: string,
): string {
  const distance = parseNumberInput(text, locale);
  if (distance === null || Number.isNaN(distance)) return text;
  return formatNumberInput(convertDistance(distance, from, to), locale);
}

/** Returns the readings that the owner typed. An untouched or cleared field records nothing. */
export function getEditedReadings(
  output: CoachFormOutput,
  saved: SavedCoach | null,
): Partial<Record<Meter, number>> {
  const editedReadings: Partial<Record<Meter, number>> = {};
  for (const meter of listCoachMeters(output)) {
    const value = output[meter];
    if (value !== null && value !== getUntouchedValue(meter, output, saved)) {
      editedReadings[meter] = value;
    }
  }
  return editedReadings;
}

function getUntouchedValue(meter: Meter, output: CoachFormOutput, saved: SavedCoach | null) {
  const reading = saved?.readings[meter];
  if (!saved || !reading) return null;
  return meter === 'odometer' && output.shouldConvertDistances
    ? convertDistance(reading.value, saved.coach.unit, output.unit)
    : reading.value;
}
