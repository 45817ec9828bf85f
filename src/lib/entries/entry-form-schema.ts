import { z } from 'zod';

import { toMinorUnits } from '../money';
import type { AttachmentDraft } from '../records/attachment';
import { nameField, optionalTextField } from '../records/fields';
import { getEntryDateError, logEntryFieldsSchema, type LogEntryFields } from '../records/log-entry';
import { formatCostInput, formatPriceInput, type EntryFormContext } from './entry-form-values';

export interface EntryFormOutput {
  fields: LogEntryFields;
  attachments: AttachmentDraft[];
}

const { shape } = logEntryFieldsSchema;

/**
 * The rules of a stored entry, and the fields that each type's form requires. A field that an import
 * left empty in `storedEntry` stays optional, so that an edit never forces an invented value.
 */
export function createEntryFormSchema(
  context: EntryFormContext,
  storedEntry: LogEntryFields | null,
): z.ZodType<EntryFormOutput> {
  // Unparsable text and surplus decimals both arrive as NaN, so the messages show the format.
  const costExample = formatCostInput(toMinorUnits(125, context.currency), context);
  const priceExample = formatPriceInput(3_799, context);

  const placeField = storedEntry?.placeName === null ? optionalTextField : nameField;

  const commonSchema = logEntryFieldsSchema.extend({
    costMinor: z.number(`Enter an amount like ${costExample}`).pipe(shape.costMinor),
    place: optionalTextField,
    attachments: z.custom<AttachmentDraft[]>(),
  });

  return z
    .discriminatedUnion('type', [
      commonSchema.extend({
        type: z.literal('maintenance'),
        date: shape.date.superRefine((date, refinement) => {
          const message = getEntryDateError({ type: 'maintenance', date }, context.today);
          if (message) refinement.addIssue(message);
        }),
      }),
      commonSchema.extend({
        type: z.literal('fuel'),
        fuelVolume: storedEntry?.fuelVolume === null ? shape.fuelVolume : shape.fuelVolume.unwrap(),
        fuelUnitPriceMilli: z
          .number(`Enter a price like ${priceExample}`)
          .nullable()
          .pipe(shape.fuelUnitPriceMilli),
      }),
      commonSchema.extend({
        type: z.literal('campground'),
        place: placeField,
        nights: storedEntry?.nights === null ? shape.nights : shape.nights.unwrap(),
      }),
      commonSchema.extend({ type: z.literal('restaurant'), place: placeField }),
      commonSchema.extend({ type: z.literal('expense') }),
    ])
    .transform(({ place, attachments, ...fields }) => {
      const hasVendor = fields.type === 'maintenance' || fields.type === 'expense';
      const placeFields = hasVendor
        ? { placeName: null, vendor: place }
        : { placeName: place, vendor: null };
      return { fields: { ...fields, ...placeFields }, attachments };
    });
}
