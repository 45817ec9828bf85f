import type { EntryType, FuelKind } from '@/lib/records/log-entry';

/** What one entry of each type is called. */
export const ENTRY_NAMES: Record<EntryType, string> = {
  maintenance: 'Maintenance',
  fuel: 'Fuel stop',
  campground: 'Campground stay',
  restaurant: 'Restaurant visit',
  expense: 'Expense',
};

export const FUEL_KIND_LABELS: Record<FuelKind, string> = {
  gas: 'Gas',
  diesel: 'Diesel',
  propane: 'Propane',
};
