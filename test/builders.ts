import type { CoachFields } from '@/lib/records/coach';
import {
  createBlankEntryFields,
  type EntryType,
  type LogEntryFields,
} from '@/lib/records/log-entry';
import type { ServiceItemFields } from '@/lib/records/service-item';

/** The date on the clock of the fake services. */
export const TODAY = '2027-01-10';

export function buildCoach(overrides: Partial<CoachFields> = {}): CoachFields {
  return {
    name: 'Juniper',
    make: null,
    model: null,
    year: null,
    vin: null,
    unit: 'mi',
    isTowable: false,
    hasGenerator: true,
    ...overrides,
  };
}

/** Due every 5,000 mi, and last done on 2026-01-05 at 10,000. */
export function buildServiceItem(overrides: Partial<ServiceItemFields> = {}): ServiceItemFields {
  return {
    name: 'Engine oil',
    notes: '',
    intervalDistance: 5_000,
    intervalMonths: null,
    intervalGenHours: null,
    soonDistance: 500,
    soonDays: 30,
    soonGenHours: 25,
    lastDoneDate: '2026-01-05',
    lastDoneOdometer: 10_000,
    lastDoneGenHours: null,
    isBaselineEstimated: false,
    ...overrides,
  };
}

export function buildEntry(
  type: EntryType,
  overrides: Partial<LogEntryFields> = {},
): LogEntryFields {
  return { ...createBlankEntryFields(type, TODAY, 'USD'), ...overrides };
}

/** A full fill of 40 gal of diesel at 4.25. */
export function buildFuelEntry(overrides: Partial<LogEntryFields> = {}): LogEntryFields {
  return buildEntry('fuel', {
    fuelKind: 'diesel',
    fuelVolume: 40,
    fuelVolumeUnit: 'gal',
    fuelUnitPriceMilli: 4_250,
    costMinor: 17_000,
    ...overrides,
  });
}

/** A maintenance entry that completes the item `serviceItemId`. */
export function buildCompletion(
  serviceItemId: string,
  overrides: Partial<LogEntryFields> = {},
): LogEntryFields {
  return buildEntry('maintenance', {
    completedItems: [{ serviceItemId, name: 'Engine oil' }],
    ...overrides,
  });
}
