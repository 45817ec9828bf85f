import { getLocales, type Locale } from 'expo-localization';

import { formatNumber } from '@/lib/format/number-format';
import type { Region } from '@/services/types';

/**
 * The iOS decimal keypad follows the region and the number format in Settings, not the language.
 * With `en-US` and a comma keypad, a typed `4,259` would parse as 4259. Hermes on iOS also ignores
 * `numberingSystem`, so a locale must use Latin digits by itself.
 */
function selectNumberLocale({ languageTag, regionCode, decimalSeparator }: Locale): string {
  const usesComma = decimalSeparator === ',';
  const matchesKeypad = (locale: string) =>
    formatNumber(1.5, locale) === (usesComma ? '1,5' : '1.5');

  const preferredLocales = regionCode ? [languageTag, `en-${regionCode}`] : [languageTag];
  return preferredLocales.find(matchesKeypad) ?? (usesComma ? 'en-DE' : 'en-US');
}

export function getRegion(): Region {
  const [locale] = getLocales();
  return {
    locale: selectNumberLocale(locale),
    countryCode: locale.regionCode,
    currency: locale.currencyCode,
  };
}
