import { getLocales, type Locale } from 'expo-localization';

import { parseDecimal } from '@/lib/decimal';

import { getRegion } from './region';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPhoneLocale(locale: Partial<Locale>) {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
}

it('keeps a language whose decimal separator is that of the keypad', () => {
  setPhoneLocale({
    languageTag: 'fr-CA',
    regionCode: 'CA',
    currencyCode: 'CAD',
    decimalSeparator: ',',
  });

  expect(getRegion()).toEqual({ locale: 'fr-CA', countryCode: 'CA', currency: 'CAD' });
});

it.each([
  { languageTag: 'en-US', regionCode: 'DE', decimalSeparator: ',' },
  { languageTag: 'en-US', regionCode: 'US', decimalSeparator: ',' },
  { languageTag: 'de-DE', regionCode: 'GB', decimalSeparator: '.' },
  { languageTag: 'de-DE', regionCode: null, decimalSeparator: '.' },
])('parses "$decimalSeparator" as the separator for $languageTag in $regionCode', (locale) => {
  setPhoneLocale(locale);

  expect(parseDecimal(`4${locale.decimalSeparator}259`, getRegion().locale)).toBe(4.259);
});
