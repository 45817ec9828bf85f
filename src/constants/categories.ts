import type { EntryType } from '@/lib/records/log-entry';

export const DEFAULT_CATEGORIES: Record<EntryType, string> = {
  maintenance: 'Service',
  fuel: 'Fuel',
  campground: 'Camping',
  restaurant: 'Dining',
  expense: 'Other',
};
