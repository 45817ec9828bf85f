import { getEntryPlace, toCategoryKey, type LogEntryFields } from '../../records/log-entry';
import type { ImportFormat } from '../types';

function listBasicValues(entry: LogEntryFields) {
  return [
    entry.date,
    entry.type,
    toCategoryKey(entry.category),
    getEntryPlace(entry),
    entry.odometer,
    entry.genHours,
    entry.costMinor,
    entry.currency,
    entry.notes.replace(/\r\n?/g, '\n'),
  ];
}

function listDetailValues(entry: LogEntryFields) {
  // An import links a title to the service item of that name, which adds nothing to compare.
  const titleKey = toCategoryKey(entry.title ?? '');
  const itemKeys = entry.completedItems.map(({ name }) => toCategoryKey(name));
  return [
    entry.title,
    itemKeys.filter((key) => key !== titleKey),
    entry.locationText,
    entry.nights,
    entry.rating,
    entry.fuelKind,
    entry.fuelVolume,
    entry.fuelVolume === null ? null : entry.fuelVolumeUnit,
    entry.fuelUnitPriceMilli,
    entry.isPartialFill,
    entry.hasMissedFill,
  ];
}

/**
 * A row and an entry with the same key are equal in every field. The app's export without details
 * is compared on its own columns, so that it does not duplicate the entries that it came from.
 */
export function toEntryKey(entry: LogEntryFields, format: ImportFormat): string {
  const detailValues = format === 'coachmile' ? [] : listDetailValues(entry);
  return JSON.stringify([listBasicValues(entry), detailValues]);
}
