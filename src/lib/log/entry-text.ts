import { FUEL_KIND_LABELS } from '@/constants/entry-labels';

import { formatMonthAndDay } from '../format/date-format';
import { formatCount, formatNumber } from '../format/number-format';
import {
  getEntryHeadline,
  getEntryPlace,
  type LogEntry,
  type LogEntryFields,
} from '../records/log-entry';

export interface EntryFlag {
  label: string;
  isWarning: boolean;
}

/** Like `getEntryHeadline`, but a fill with no title or station is named for its fuel. */
export function getEntryRowTitle(entry: LogEntryFields): string {
  const isUnnamed = entry.title === null && getEntryPlace(entry) === null;
  return isUnnamed && entry.fuelKind ? FUEL_KIND_LABELS[entry.fuelKind] : getEntryHeadline(entry);
}

function listTypeDetails(entry: LogEntryFields, locale: string): (string | null)[] {
  switch (entry.type) {
    case 'fuel':
      return [
        entry.fuelKind === 'propane' ? FUEL_KIND_LABELS.propane : null,
        entry.fuelVolume === null
          ? null
          : `${formatNumber(entry.fuelVolume, locale, 3)} ${entry.fuelVolumeUnit}`,
        entry.isPartialFill && entry.fuelKind !== 'propane' ? 'Partial' : null,
      ];
    case 'campground':
      return [entry.nights === null ? null : formatCount(entry.nights, locale, 'night')];
    case 'restaurant':
      return [entry.locationText];
    case 'maintenance':
      return [];
    case 'expense':
      return [entry.vendor !== null && entry.title !== null ? null : entry.category];
  }
}

/** Lists the parts of a row's second line, without the one that its title already shows. */
export function listEntryDetails(entry: LogEntryFields, locale: string): string[] {
  const title = getEntryRowTitle(entry);
  const details = [getEntryPlace(entry), ...listTypeDetails(entry, locale)];
  return [
    formatMonthAndDay(entry.date),
    ...details.filter((detail): detail is string => detail !== null && detail !== title),
  ];
}

/** `isOdometerOutOfOrder` is true for a fill whose odometer is not above that of the fill before it. */
export function listEntryFlags(
  entry: LogEntry,
  {
    hasGenerator,
    isOdometerOutOfOrder = false,
  }: { hasGenerator: boolean; isOdometerOutOfOrder?: boolean },
): EntryFlag[] {
  const flags: EntryFlag[] = [];
  if (entry.isOdometerCorrected || isOdometerOutOfOrder)
    flags.push({ label: 'Check odometer', isWarning: true });
  if (entry.isGenHoursCorrected && hasGenerator)
    flags.push({ label: 'Check hours', isWarning: true });
  if (entry.isFromPreviousOwner) flags.push({ label: 'Previous owner', isWarning: false });
  return flags;
}
