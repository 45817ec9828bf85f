/** Converts between an entry and the contents of its form. */
import type { CalendarDate } from '../dates/calendar-date';
import { formatFixed } from '../format/number-format';
import { calculateFuelCostMinor } from '../fuel-cost';
import { getCurrencyExponent, toMajorUnits } from '../money';
import { formatNumberInput, parseNumberInput, parseScaledInput } from '../number-input';
import type { AttachmentDraft } from '../records/attachment';
import {
  getEntryPlace,
  type CompletedItem,
  type EntryType,
  type FuelKind,
  type LogEntryFields,
} from '../records/log-entry';
import type { VolumeUnit } from '../units';

export type EntryFieldName = keyof EntryFormValues;

/** Numbers are held as typed text, under the keys of `LogEntryFields`, so that errors find them. */
export interface EntryFormValues {
  type: EntryType;
  date: CalendarDate;
  title: string;
  costMinor: string;
  category: string;
  notes: string;
  odometer: string;
  genHours: string;
  /** The station, campground, restaurant or vendor. */
  place: string;
  locationText: string;
  nights: string;
  rating: number | null;
  fuelVolume: string;
  fuelVolumeUnit: VolumeUnit;
  fuelUnitPriceMilli: string;
  fuelKind: FuelKind | null;
  isPartialFill: boolean;
  hasMissedFill: boolean;
  completedItems: CompletedItem[];
  attachments: AttachmentDraft[];
  /** Fields whose value came from the app, which may replace it. It never replaces another value. */
  prefilledFields: EntryFieldName[];
}

export interface EntryFormContext {
  locale: string;
  /** The entry's own currency, which for a stored entry may differ from the one in Settings. */
  currency: string;
  today: CalendarDate;
}

const PRICE_DECIMAL_COUNT = 3;

export function formatCostInput(costMinor: number, { currency, locale }: EntryFormContext): string {
  return formatFixed(toMajorUnits(costMinor, currency), locale, getCurrencyExponent(currency));
}

export function formatPriceInput(priceMilli: number, { locale }: EntryFormContext): string {
  return formatNumberInput(priceMilli / 10 ** PRICE_DECIMAL_COUNT, locale);
}

export function parseCostInput(text: string, { currency, locale }: EntryFormContext) {
  return parseScaledInput(text, locale, getCurrencyExponent(currency));
}

export function parsePriceInput(text: string, { locale }: EntryFormContext) {
  return parseScaledInput(text, locale, PRICE_DECIMAL_COUNT);
}

/** Returns volume × price, or null unless the entry is a fill with both. */
export function calculateFormCostMinor(
  values: Pick<EntryFormValues, 'type' | 'fuelVolume' | 'fuelUnitPriceMilli'>,
  context: EntryFormContext,
): number | null {
  const { currency, locale } = context;
  const fuelVolume = parseNumberInput(values.fuelVolume, locale) ?? NaN;
  const fuelUnitPriceMilli = parsePriceInput(values.fuelUnitPriceMilli, context) ?? NaN;
  return values.type === 'fuel' && fuelVolume > 0 && fuelUnitPriceMilli >= 0
    ? calculateFuelCostMinor({ fuelVolume, fuelUnitPriceMilli, currency })
    : null;
}

/** `defaultVolumeUnit` applies to an entry that has no unit. */
export function toFormValues(
  entry: LogEntryFields,
  defaultVolumeUnit: VolumeUnit,
  context: EntryFormContext,
): EntryFormValues {
  const formatInput = (value: number | null) => formatNumberInput(value, context.locale);
  const purchase = {
    type: entry.type,
    fuelVolume: formatInput(entry.fuelVolume),
    fuelUnitPriceMilli:
      entry.fuelUnitPriceMilli === null ? '' : formatPriceInput(entry.fuelUnitPriceMilli, context),
  };
  const calculatedCostMinor = calculateFormCostMinor(purchase, context);
  // A free fill shows its 0, because a blank cost would be calculated on the next save.
  const isCostBlank = entry.costMinor === 0 && calculatedCostMinor === null;

  return {
    ...purchase,
    date: entry.date,
    title: entry.title ?? '',
    costMinor: isCostBlank ? '' : formatCostInput(entry.costMinor, context),
    category: entry.category,
    notes: entry.notes,
    odometer: formatInput(entry.odometer),
    genHours: formatInput(entry.genHours),
    place: getEntryPlace(entry) ?? '',
    locationText: entry.locationText ?? '',
    nights: formatInput(entry.nights),
    rating: entry.rating,
    fuelVolumeUnit: entry.fuelVolumeUnit ?? defaultVolumeUnit,
    fuelKind: entry.fuelKind,
    isPartialFill: entry.isPartialFill,
    hasMissedFill: entry.hasMissedFill,
    completedItems: entry.completedItems,
    attachments: [],
    prefilledFields: entry.costMinor === calculatedCostMinor ? ['costMinor'] : [],
  };
}

function parseTypeFields(
  values: EntryFormValues,
  context: EntryFormContext,
): Partial<LogEntryFields> {
  const { locale } = context;
  const { locationText, rating, completedItems, fuelKind, fuelVolumeUnit } = values;
  switch (values.type) {
    case 'maintenance':
      return { completedItems, genHours: parseNumberInput(values.genHours, locale) };
    case 'fuel':
      return {
        fuelKind,
        fuelVolumeUnit,
        fuelVolume: parseNumberInput(values.fuelVolume, locale),
        fuelUnitPriceMilli: parsePriceInput(values.fuelUnitPriceMilli, context),
        isPartialFill: values.isPartialFill,
        hasMissedFill: values.hasMissedFill,
      };
    case 'campground':
      return { locationText, rating, nights: parseNumberInput(values.nights, locale) };
    case 'restaurant':
      return { locationText, rating };
    case 'expense':
      return {};
  }
}

/**
 * Returns the unvalidated input of `createEntryFormSchema`. Fields that the type's form does not
 * show come from `baseFields`, so that an edit keeps what an import stored there.
 */
export function parseFormValues(
  values: EntryFormValues,
  baseFields: LogEntryFields,
  context: EntryFormContext,
) {
  const { type, date, title, category, notes, place, attachments } = values;
  const typedCostMinor = parseCostInput(values.costMinor, context);
  return {
    ...baseFields,
    type,
    date,
    title,
    category,
    notes,
    place,
    attachments,
    costMinor: typedCostMinor ?? calculateFormCostMinor(values, context) ?? 0,
    odometer: parseNumberInput(values.odometer, context.locale),
    ...parseTypeFields(values, context),
  };
}
