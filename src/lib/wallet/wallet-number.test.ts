import { describeMaskedNumber, groupDigits, maskNumber } from './wallet-number';

it.each([
  ['7000 1234 5678 7765', '•••• 7765'],
  ['TR-2204-48-21', '•••• 4821'],
  ['12345', '•••• 2345'],
  ['1234', '••••'],
  ['12-34', '••••'],
  ['7', '••••'],
])('masks %j as %j', (number, expectedText) => {
  expect(maskNumber(number)).toBe(expectedText);
});

it('does not read a short number to screen readers', () => {
  expect(describeMaskedNumber('1234')).toBe('Number hidden');
});

it.each([
  ['7000123456787765', '7000 1234 5678 7765'],
  ['3700 123456 78901', '3700 123456 78901'],
  ['155501', '155501'],
])('shows %j as %j', (number, expectedText) => {
  expect(groupDigits(number)).toBe(expectedText);
});
