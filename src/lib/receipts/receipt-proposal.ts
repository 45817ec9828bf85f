import type { ReceiptField, ReceiptValues } from '../receipt-parser';

/** Holds only the fields to change, and never a null. */
export type ReceiptProposal = Partial<ReceiptValues>;

const VOLUME_FIELDS: ReceiptField[] = ['fuelVolume', 'fuelVolumeUnit', 'fuelUnitPriceMilli'];

/** Returns the values of `receipt` that differ from `formValues`, apart from `lockedFields`. */
export function buildReceiptProposal(
  receipt: ReceiptValues,
  formValues: ReceiptValues,
  lockedFields: readonly ReceiptField[],
): ReceiptProposal {
  // A volume, its unit and a price per unit are meaningful only together.
  const hasUnitConflict =
    receipt.fuelVolumeUnit !== formValues.fuelVolumeUnit &&
    VOLUME_FIELDS.some((field) => lockedFields.includes(field));
  const excludedFields = hasUnitConflict ? [...lockedFields, ...VOLUME_FIELDS] : lockedFields;

  const fields = (Object.keys(receipt) as ReceiptField[]).filter(
    (field) =>
      receipt[field] !== null &&
      receipt[field] !== formValues[field] &&
      !excludedFields.includes(field),
  );
  return Object.fromEntries(fields.map((field) => [field, receipt[field]]));
}
