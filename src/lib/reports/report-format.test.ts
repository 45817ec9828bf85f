import { formatCompactMoney, formatRate, formatShare } from './report-format';

it.each([
  [0, 'USD', 'en-US', '$0'],
  [450, 'USD', 'en-US', '$4.50'],
  [84_049, 'USD', 'en-US', '$840'],
  [99_960, 'USD', 'en-US', '$1k'],
  [842_000, 'USD', 'en-US', '$8.4k'],
  [123_456_789, 'USD', 'en-US', '$1.2M'],
  [5_000, 'JPY', 'en-US', '¥5k'],
  [842_000, 'EUR', 'de-DE', '8,4k\u00a0€'],
])('abbreviates %d minor units of %s in %s', (costMinor, currency, locale, expectedText) => {
  expect(formatCompactMoney({ costMinor, currency }, locale)).toBe(expectedText);
});

it('does not round a small rate to zero', () => {
  expect(formatRate({ costMinor: 0.2, currency: 'USD' }, 'en-US')).toBe('<$0.01');
});

it.each([
  [39, 100, '39%'],
  [1, 1_000, '<1%'],
  [0, 0, null],
])('formats the share %d of %d', (part, total, expectedText) => {
  expect(formatShare(part, total, 'en-US')).toBe(expectedText);
});
