import type { EntryType } from '@/lib/records/log-entry';

/** Offered after the owner's own categories and the type's default. */
export const SUGGESTED_CATEGORIES: Record<EntryType, readonly string[]> = {
  maintenance: ['Repairs', 'Tires', 'Upgrades'],
  fuel: ['Propane', 'Generator fuel', 'Towed car'],
  campground: ['Long-term site'],
  restaurant: ['Coffee'],
  expense: [
    'Insurance',
    'Tolls',
    'Supplies',
    'Groceries',
    'Laundry',
    'Dump station',
    'Storage',
    'Registration',
    'Memberships',
  ],
};
