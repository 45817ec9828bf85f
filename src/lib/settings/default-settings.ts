import type { Region } from '@/services/types';

import type { Settings } from '../records/settings';

/** Countries whose odometers show miles. */
const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];

export function getDefaultSettings({ countryCode, currency }: Region): Settings {
  return {
    currency: currency ?? 'USD',
    defaultUnit: countryCode === null || MILE_COUNTRY_CODES.includes(countryCode) ? 'mi' : 'km',
    notificationsEnabled: true,
  };
}
