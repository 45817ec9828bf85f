import type { EntryType } from '@/lib/records/log-entry';
import type { ServiceStatus } from '@/lib/service-status';

import type { IconName } from './icons';
import type { Tone } from './theme';

interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const ENTRY_TYPE_APPEARANCE: Record<EntryType, Appearance> = {
  maintenance: { label: 'Maintenance', icon: 'construct', tone: 'maintenance' },
  fuel: { label: 'Fuel', icon: 'fuel-pump', tone: 'fuel' },
  campground: { label: 'Campground', icon: 'tent', tone: 'campground' },
  restaurant: { label: 'Restaurant', icon: 'restaurant', tone: 'restaurant' },
  expense: { label: 'Expense', icon: 'receipt', tone: 'expense' },
};

export const SERVICE_STATUS_APPEARANCE: Record<ServiceStatus, Appearance> = {
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'overdue' },
  dueSoon: { label: 'Due Soon', icon: 'time', tone: 'dueSoon' },
  ok: { label: 'OK', icon: 'checkmark-circle', tone: 'ok' },
};
