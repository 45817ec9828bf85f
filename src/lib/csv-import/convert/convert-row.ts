/** Turns one mapped row into an entry that passes the same rules as the entry form. */
import { DEFAULT_CATEGORIES } from '@/constants/categories';
import { MAX_NAME_LENGTH } from '@/constants/limits';

import type { CalendarDate } from '../../dates/calendar-date';
import { roundReading, roundToDecimals, scaleToInteger } from '../../decimal';
import { calculateFuelCostMinor } from '../../fuel-cost';
import { toMinorUnits } from '../../money';
import {
  createBlankEntryFields,
  getEntryDateError,
  logEntryFieldsSchema,
  type EntryType,
  type LogEntryFields,
} from '../../records/log-entry';
import { parseServiceItemNames } from '../../reports/csv-format';
import { convertDistance, type DistanceUnit } from '../../units';
import type { Notation } from '../analyze/detect-notation';
import {
  inferDistanceUnit,
  inferEntryType,
  inferFuelKind,
  inferVolumeUnit,
  isNonZero,
} from '../analyze/infer-row';
import { findEntryType } from '../cells/words';
import type { ImportChoices, ImportField, RowValues } from '../types';
import {
  InvalidRowError,
  quoteCell,
  readCurrency,
  readDate,
  readFlag,
  readNumber,
} from './read-cells';

const LITERS_PER_UK_GALLON = 4.54609;

/** The fields whose entry property has another name. */
const FIELDS_BY_PROPERTY: Partial<Record<keyof LogEntryFields, ImportField>> = {
  costMinor: 'cost',
  fuelUnitPriceMilli: 'fuelUnitPrice',
  placeName: 'place',
  vendor: 'place',
  locationText: 'location',
  completedItems: 'serviceItems',
};

/** The logbook that receives the entries. */
export interface ImportTarget {
  /** Null keeps each odometer in the unit of the file. */
  distanceUnit: DistanceUnit | null;
  currency: string;
  today: CalendarDate;
}

export interface ConversionContext {
  notation: Notation;
  choices: ImportChoices;
  target: ImportTarget;
}

function readReadings(values: RowValues, { notation, choices, target }: ConversionContext) {
  const odometer = readNumber(values, 'odometer', notation, choices);
  const genHours = readNumber(values, 'genHours', notation, choices);
  const unit = inferDistanceUnit(values) ?? choices.distanceUnit;
  return {
    odometer:
      odometer === null ? null : convertDistance(odometer, unit, target.distanceUnit ?? unit),
    genHours: genHours === null ? null : roundReading(genHours),
  };
}

function readFuel(values: RowValues, currency: string, { notation, choices }: ConversionContext) {
  const volume = readNumber(values, 'fuelVolume', notation, choices) || null;
  const unitPrice = readNumber(values, 'fuelUnitPrice', notation, choices);
  const statedUnit = inferVolumeUnit(values);
  const unit = statedUnit ?? choices.volumeUnit;
  const factor = unit === 'ukGal' ? LITERS_PER_UK_GALLON : 1;
  const hasUnit = statedUnit !== undefined || volume !== null || unitPrice !== null;
  const storedUnit = unit === 'ukGal' ? 'L' : unit;
  return {
    costMinor: calculateFuelCostMinor({
      fuelVolume: volume ?? 0,
      fuelUnitPriceMilli: scaleToInteger(unitPrice ?? 0, 3),
      currency,
    }),
    fuelVolume: volume === null ? null : roundToDecimals(volume * factor, 3),
    fuelVolumeUnit: hasUnit ? storedUnit : null,
    fuelUnitPriceMilli: unitPrice === null ? null : scaleToInteger(unitPrice / factor, 3),
    fuelKind: inferFuelKind(values) ?? choices.fuelKind,
    isPartialFill: readFlag(values, 'isPartialFill') ?? readFlag(values, 'isFullFill') === false,
    hasMissedFill: readFlag(values, 'hasMissedFill') ?? false,
  };
}

/** A type such as "Insurance" says more than "expense" does, so it becomes the category. */
function readCategory(values: RowValues, type: EntryType): string {
  const isGenericType =
    /^expenses?$/i.test(values.type ?? '') || (type !== 'expense' && findEntryType(values.type));
  return values.category ?? (isGenericType ? undefined : values.type) ?? DEFAULT_CATEGORIES[type];
}

/** Text that does not fit its own field goes into the notes, so none is lost. */
function readText(values: RowValues, type: EntryType) {
  const { title = '', serviceItems = '', place = null } = values;
  const isLongTitle = title.length > MAX_NAME_LENGTH;
  const hasItems = type === 'maintenance' && serviceItems !== '';
  const itemNames = hasItems ? parseServiceItemNames(serviceItems).map((name) => name.trim()) : [];
  const noteParts = [isLongTitle && title, !hasItems && serviceItems, values.notes];
  const hasVendor = type === 'maintenance' || type === 'expense';
  return {
    title: isLongTitle ? null : title,
    category: readCategory(values, type),
    notes: noteParts.filter(Boolean).join('\n'),
    placeName: hasVendor ? null : place,
    vendor: hasVendor ? place : null,
    locationText: values.location ?? null,
    completedItems: itemNames.filter(Boolean).map((name) => ({ serviceItemId: null, name })),
  };
}

function validateEntry(values: RowValues, fields: LogEntryFields, today: CalendarDate) {
  const result = logEntryFieldsSchema.safeParse(fields);
  if (!result.success) {
    const [issue] = result.error.issues;
    const property = issue?.path[0] as keyof LogEntryFields;
    const field = FIELDS_BY_PROPERTY[property] ?? (property as ImportField);
    throw new InvalidRowError(`${quoteCell(values, field)}: ${issue?.message}.`);
  }
  const dateError = getEntryDateError(result.data, today);
  if (dateError) throw new InvalidRowError(`${dateError}.`);
  return result.data;
}

/** Throws `InvalidRowError` for a row that cannot become an entry. */
export function convertRow(values: RowValues, context: ConversionContext): LogEntryFields {
  const { notation, choices, target } = context;
  const date = readDate(values, notation, choices);
  const type = inferEntryType(values) ?? choices.entryType;
  const currency = readCurrency(values, target.currency);
  const cost = readNumber(values, 'cost', notation, choices);
  const fields: LogEntryFields = {
    ...createBlankEntryFields(type, date, currency),
    ...readText(values, type),
    ...readReadings(values, context),
    ...(type === 'fuel' && readFuel(values, currency, context)),
    ...(cost !== null && { costMinor: toMinorUnits(cost, currency) }),
    nights: readNumber(values, 'nights', notation, choices) || null,
    rating: readNumber(values, 'rating', notation, choices) || null,
  };
  return validateEntry(values, fields, target.today);
}

/** Returns how `entry` differs from its row, for the owner, or undefined. */
export function findRowNotice(values: RowValues, entry: LogEntryFields): string | undefined {
  if (values.notice) return values.notice;
  if (entry.type !== 'fuel' && isNonZero(values.fuelVolume)) {
    return "A volume on a row that isn't fuel is left off.";
  }
  if (entry.fuelVolume !== null && inferVolumeUnit(values) === 'ukGal') {
    return 'UK gallons are converted to liters.';
  }
  if (values.title && entry.title === null) return 'A long title is kept in the notes.';
  return undefined;
}
