import { getCurrencySymbol } from './currency-symbol';

it.each([
  ['USD', 'en-US', '$'],
  ['CAD', 'en-US', 'CA$'],
  ['EUR', 'de-DE', '€'],
  ['JPY', 'en-US', '¥'],
  ['CHF', 'de-CH', 'CHF'],
])('writes %s in %s as %s', (currency, locale, expectedSymbol) => {
  expect(getCurrencySymbol(currency, locale)).toBe(expectedSymbol);
});
