/** Connects the entry form with the values that a receipt proposes. */
import { formatNumberInput, parseNumberInput } from '../number-input';
import type { ReceiptField, ReceiptValues } from '../receipt-parser';
import { applyFieldChange, canReplaceField } from './entry-form-prefill';
import {
  formatCostInput,
  formatPriceInput,
  parseCostInput,
  parsePriceInput,
  type EntryFieldName,
  type EntryFormContext,
  type EntryFormValues,
} from './entry-form-values';

const FUEL_FIELDS: ReceiptField[] = [
  'fuelKind',
  'fuelVolumeUnit',
  'fuelVolume',
  'fuelUnitPriceMilli',
];
const RECEIPT_FIELDS: ReceiptField[] = ['date', 'costMinor', 'vendor', ...FUEL_FIELDS];

export function toReceiptValues(values: EntryFormValues, context: EntryFormContext): ReceiptValues {
  return {
    date: values.date,
    costMinor: parseCostInput(values.costMinor, context),
    vendor: values.place || null,
    fuelVolume: parseNumberInput(values.fuelVolume, context.locale),
    fuelVolumeUnit: values.fuelVolumeUnit,
    fuelUnitPriceMilli: parsePriceInput(values.fuelUnitPriceMilli, context),
    fuelKind: values.fuelKind,
  };
}

/** Lists the fields that the owner typed or chose, and the fuel fields of an entry that cannot be a fill. */
export function listLockedFields(values: EntryFormValues): ReceiptField[] {
  const canBeFill = values.type === 'fuel' || canReplaceField(values, 'type');
  return RECEIPT_FIELDS.filter(
    (field) =>
      !canReplaceField(values, field === 'vendor' ? 'place' : field) ||
      (!canBeFill && FUEL_FIELDS.includes(field)),
  );
}

/** Enters `proposal` as if the owner had typed it. A proposed volume makes the entry a fill. */
export function applyReceiptProposal(
  values: EntryFormValues,
  proposal: Partial<ReceiptValues>,
  context: EntryFormContext,
): EntryFormValues {
  const { date, costMinor = null, vendor, fuelVolume = null, fuelUnitPriceMilli = null } = proposal;
  const changes = {
    type: fuelVolume === null ? null : 'fuel',
    date,
    place: vendor,
    fuelKind: proposal.fuelKind,
    fuelVolumeUnit: proposal.fuelVolumeUnit,
    costMinor: costMinor === null ? null : formatCostInput(costMinor, context),
    fuelVolume: formatNumberInput(fuelVolume, context.locale),
    fuelUnitPriceMilli:
      fuelUnitPriceMilli === null ? null : formatPriceInput(fuelUnitPriceMilli, context),
  };
  let nextValues = values;
  for (const [name, value] of Object.entries(changes)) {
    if (!value) continue;
    nextValues = applyFieldChange(
      { ...nextValues, [name]: value },
      name as EntryFieldName,
      context,
    );
  }
  return nextValues;
}
