import type { OptionalEntryType } from '@/lib/transfer/transfer-selection';

export const ENTRY_GROUP_LABELS: Record<OptionalEntryType, string> = {
  fuel: 'Fuel',
  campground: 'Campgrounds',
  restaurant: 'Restaurants',
  expense: 'Expenses',
};
