import { z } from 'zod';

import { DEFAULT_CATEGORIES } from '@/constants/categories';
import { MAX_COST_MINOR, MAX_FUEL_UNIT_PRICE_MILLI, MAX_FUEL_VOLUME } from '@/constants/limits';

import type { CalendarDate } from '../dates/calendar-date';
import { hasAtMostDecimals } from '../decimal';
import { VOLUME_UNITS } from '../units';
import {
  createIntegerField,
  currencyField,
  dateField,
  nameField,
  notesField,
  optionalTextField,
  readingField,
} from './fields';

export const ENTRY_TYPES = ['maintenance', 'fuel', 'campground', 'restaurant', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const FUEL_KINDS = ['gas', 'diesel', 'propane'] as const;
export type FuelKind = (typeof FUEL_KINDS)[number];

/** `serviceItemId` is null once the item is deleted. `name` still says what was done. */
const completedItemSchema = z.object({ serviceItemId: z.string().nullable(), name: nameField });
export type CompletedItem = z.infer<typeof completedItemSchema>;

/** The rules for every stored entry. The form also requires a volume, nights and a place name. */
export const logEntryFieldsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  date: dateField,
  title: optionalTextField,
  costMinor: z
    .int('Enter a cost')
    .min(0, 'Enter 0 or more')
    .max(MAX_COST_MINOR, 'This cost is too large'),
  currency: currencyField,
  category: nameField,
  notes: notesField,
  odometer: readingField.nullable(),
  genHours: readingField.nullable(),
  /** The station, campground or restaurant. */
  placeName: optionalTextField,
  locationText: optionalTextField,
  nights: createIntegerField(1, 999).nullable(),
  rating: createIntegerField(1, 5).nullable(),
  fuelVolume: z
    .number('Enter a volume')
    .positive('Enter a volume above 0')
    .max(MAX_FUEL_VOLUME, 'This volume is too large')
    .refine((volume) => hasAtMostDecimals(volume, 3), 'Use three decimals at most')
    .nullable(),
  fuelVolumeUnit: z.enum(VOLUME_UNITS).nullable(),
  /** Thousandths of the major unit: 3799 is $3.799. */
  fuelUnitPriceMilli: z
    .int('Enter a price')
    .min(0, 'Enter 0 or more')
    .max(MAX_FUEL_UNIT_PRICE_MILLI, 'This price is too large')
    .nullable(),
  fuelKind: z.enum(FUEL_KINDS).nullable(),
  isPartialFill: z.boolean(),
  hasMissedFill: z.boolean(),
  /** The payee of a maintenance or expense entry. */
  vendor: optionalTextField,
  completedItems: z.array(completedItemSchema),
});

export type LogEntryFields = z.infer<typeof logEntryFieldsSchema>;

/** An entry as it is written. */
export interface LogEntryRecord extends LogEntryFields {
  id: string;
  coachId: string;
  isFromPreviousOwner: boolean;
}

/** An entry as it is read. A corrected reading keeps its value and counts as no reading. */
export interface LogEntry extends LogEntryRecord {
  isOdometerCorrected: boolean;
  isGenHoursCorrected: boolean;
  attachmentCount: number;
}

export function createBlankEntryFields(
  type: EntryType,
  date: CalendarDate,
  currency: string,
): LogEntryFields {
  return {
    type,
    date,
    title: null,
    costMinor: 0,
    currency,
    category: DEFAULT_CATEGORIES[type],
    notes: '',
    odometer: null,
    genHours: null,
    placeName: null,
    locationText: null,
    nights: null,
    rating: null,
    fuelVolume: null,
    fuelVolumeUnit: null,
    fuelUnitPriceMilli: null,
    fuelKind: null,
    isPartialFill: false,
    hasMissedFill: false,
    vendor: null,
    completedItems: [],
  };
}

/** Returns the violated date rule as a message for the owner, or null. */
export function getEntryDateError(
  entry: Pick<LogEntryFields, 'type' | 'date'>,
  today: CalendarDate,
) {
  return entry.type === 'maintenance' && entry.date > today
    ? "Maintenance can't be in the future"
    : null;
}

/** Categories with the same key are one category. */
export function toCategoryKey(category: string): string {
  return category.normalize('NFC').toLowerCase();
}

/** Returns the station, campground, restaurant or vendor. */
export function getEntryPlace(entry: Pick<LogEntryFields, 'placeName' | 'vendor'>): string | null {
  return entry.placeName ?? entry.vendor;
}

export type HeadlineFields = Pick<
  LogEntryFields,
  'title' | 'completedItems' | 'placeName' | 'vendor' | 'category'
>;

/** Returns the most specific text that names the entry in a list. */
export function getEntryHeadline(entry: HeadlineFields): string {
  const itemNames = entry.completedItems.map((item) => item.name).join(', ');
  return entry.title ?? (itemNames || getEntryPlace(entry)) ?? entry.category;
}
