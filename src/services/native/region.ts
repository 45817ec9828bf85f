import { getLocales } from 'expo-localization';

import type { Region } from '@/services/types';

export function getRegion(): Region {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return { locale: languageTag, countryCode: regionCode, currency: currencyCode };
}
