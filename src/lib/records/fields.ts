/** Field rules that the record schemas share. Their messages are shown to the owner. */
import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_READING } from '@/constants/limits';

import { hasAtMostDecimals } from '../decimal';

const textField = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const nameField = textField.min(1, 'Enter a name');

/** Blank text becomes null. */
export const optionalTextField = textField.nullable().transform((text) => text || null);

export const notesField = z.string().max(MAX_NOTES_LENGTH, 'Use 10,000 characters or fewer');

export const dateField = z.iso
  .date('Choose a date')
  .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', 'Check the year');

export const currencyField = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code');

export const readingField = z
  .number('Enter a number')
  .min(0, 'Enter 0 or more')
  .max(MAX_READING, 'This number is too large')
  .refine((value) => hasAtMostDecimals(value, 1), 'Use one decimal at most');

export function createIntegerField(minimum: number, maximum: number) {
  const message = `Enter a whole number from ${minimum} to ${maximum}`;
  return z.int(message).min(minimum, message).max(maximum, message);
}
