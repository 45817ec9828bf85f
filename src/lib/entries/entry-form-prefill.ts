/** The values that the app fills in, and when it replaces them. It never replaces a typed value. */
import { DEFAULT_CATEGORIES } from '@/constants/categories';

import type { CalendarDate } from '../dates/calendar-date';
import { formatNumberInput } from '../number-input';
import { createBlankEntryFields, type EntryType, type FuelKind } from '../records/log-entry';
import type { ServiceSchedule } from '../service/schedule';
import { METERS, type Meter, type VolumeUnit } from '../units';
import {
  calculateFormCostMinor,
  formatCostInput,
  toFormValues,
  type EntryFormContext,
  type EntryFormValues,
  type EntryFieldName,
} from './entry-form-values';

interface NewEntryDefaults {
  type: EntryType;
  date: CalendarDate;
  fuelKind: FuelKind | null;
  fuelVolumeUnit: VolumeUnit;
}

export function createNewEntryValues(
  { type, date, fuelKind, fuelVolumeUnit }: NewEntryDefaults,
  context: EntryFormContext,
): EntryFormValues {
  const fields = { ...createBlankEntryFields(type, date, context.currency), fuelKind, nights: 1 };
  return {
    ...toFormValues(fields, fuelVolumeUnit, context),
    prefilledFields: ['date', 'category', 'fuelKind', 'fuelVolumeUnit'],
  };
}

/** Prefills "Mark done" with the item and the current readings. An unknown item changes nothing. */
export function prefillCompletion(
  values: EntryFormValues,
  { coach, items, readings }: ServiceSchedule,
  serviceItemId: string,
  { locale }: EntryFormContext,
): EntryFormValues {
  const item = items.find((scheduled) => scheduled.item.id === serviceItemId)?.item;
  if (!item) return values;
  const genHours = coach.hasGenerator ? readings.genHours : null;
  return {
    ...values,
    completedItems: [{ serviceItemId, name: item.name }],
    odometer: formatNumberInput(readings.odometer?.value ?? null, locale),
    genHours: formatNumberInput(genHours?.value ?? null, locale),
    prefilledFields: [...values.prefilledFields, ...METERS],
  };
}

function setPrefilled(values: EntryFormValues, name: EntryFieldName, isPrefilled: boolean) {
  if (values.prefilledFields.includes(name) === isPrefilled) return values;
  const otherFields = values.prefilledFields.filter((field) => field !== name);
  return { ...values, prefilledFields: isPrefilled ? [...otherFields, name] : otherFields };
}

/** Lets a scanned receipt decide the type, until the owner chooses one. */
export function prefillType(values: EntryFormValues): EntryFormValues {
  return setPrefilled(values, 'type', true);
}

export function canReplaceField(values: EntryFormValues, name: EntryFieldName): boolean {
  return values[name] === '' || values[name] === null || values.prefilledFields.includes(name);
}

function recalculateCost(values: EntryFormValues, context: EntryFormContext): EntryFormValues {
  if (!canReplaceField(values, 'costMinor')) return values;
  const costMinor = calculateFormCostMinor(values, context);
  const text = costMinor === null ? '' : formatCostInput(costMinor, context);
  return setPrefilled({ ...values, costMinor: text }, 'costMinor', costMinor !== null);
}

function clearPrefilledReadings(values: EntryFormValues): EntryFormValues {
  const keepIfTyped = (meter: Meter) => (canReplaceField(values, meter) ? '' : values[meter]);
  return { ...values, odometer: keepIfTyped('odometer'), genHours: keepIfTyped('genHours') };
}

/** Returns `changedValues` with the consequences of the owner's change of the field `name`. */
export function applyFieldChange(
  changedValues: EntryFormValues,
  name: EntryFieldName,
  context: EntryFormContext,
): EntryFormValues {
  const values = setPrefilled(changedValues, name, false);
  if (name === 'fuelVolume' || name === 'fuelUnitPriceMilli')
    return recalculateCost(values, context);
  if (name === 'date' && values.date < context.today) return clearPrefilledReadings(values);
  if (name === 'type' && canReplaceField(values, 'category')) {
    return { ...values, category: DEFAULT_CATEGORIES[values.type] };
  }
  return values;
}
