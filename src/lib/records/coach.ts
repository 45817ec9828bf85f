import { z } from 'zod';

import { DISTANCE_UNITS } from '../units';
import { createIntegerField, nameField, optionalTextField } from './fields';

export const coachFieldsSchema = z.object({
  name: nameField,
  make: optionalTextField,
  model: optionalTextField,
  year: createIntegerField(1900, 2199).nullable(),
  vin: optionalTextField,
  unit: z.enum(DISTANCE_UNITS),
  /** The fuel entries of a towable carry the tow vehicle's odometer. */
  isTowable: z.boolean(),
  hasGenerator: z.boolean(),
});

export type CoachFields = z.infer<typeof coachFieldsSchema>;

export interface Coach extends CoachFields {
  id: string;
  /** ISO 8601 instant. */
  createdAt: string;
}

/** `2021 Tiffin Allegro Red`, or `''` without a year, make or model. */
export function describeCoach({ year, make, model }: CoachFields): string {
  return [year, make, model].filter(Boolean).join(' ');
}
