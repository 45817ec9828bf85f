import { formatMoney, sumByCurrency, toMinorUnits } from './money';

it.each([
  [19.99, 'USD', 1_999],
  [5_000, 'JPY', 5_000],
  [1.234, 'KWD', 1_234],
])('stores %d %s as %d minor units', (amount, currency, expected) => {
  expect(toMinorUnits(amount, currency)).toBe(expected);
});

it.each([
  [123_456_789, 'USD', '$1,234,567.89'],
  [5_000, 'JPY', '¥5,000'],
])('shows %d minor units of %s as %s', (costMinor, currency, expected) => {
  expect(formatMoney({ costMinor, currency }, 'en-US')).toBe(expected);
});

it('never adds amounts in different currencies', () => {
  const amounts = [
    { costMinor: 100, currency: 'USD' },
    { costMinor: 700, currency: 'CAD' },
    { costMinor: 250, currency: 'USD' },
  ];
  expect(sumByCurrency(amounts)).toEqual([
    { costMinor: 350, currency: 'USD' },
    { costMinor: 700, currency: 'CAD' },
  ]);
});
