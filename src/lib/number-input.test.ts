import { formatNumberInput, parseNumberInput, parseScaledInput } from './number-input';
import { readingField } from './records/fields';

it.each([
  ['48,260', 48260],
  ['', null],
  ['  ', null],
  ['12 miles', NaN],
])('parses the number input "%s" as %s', (text, expected) => {
  expect(parseNumberInput(text, 'en-US')).toBe(expected);
});

it.each([
  ['12.5', 2, 1250],
  ['3.799', 3, 3799],
  ['5000', 0, 5000],
  ['', 2, null],
  ['12.505', 2, NaN],
  ['free', 2, NaN],
])('scales "%s" at %i decimals to %s', (text, decimalCount, expected) => {
  expect(parseScaledInput(text, 'en-US', decimalCount)).toBe(expected);
});

it('makes an optional schema field reject unparsable text', () => {
  const result = readingField.nullable().safeParse(parseNumberInput('1.2.3', 'en-US'));

  expect(result.error?.issues[0]?.message).toBe('Enter a number');
});

it.each([
  [62.418, 'en-US', '62.418'],
  [48260.5, 'de-DE', '48.260,5'],
  [null, 'en-US', ''],
])('formats %s in %s as "%s"', (value, locale, expected) => {
  expect(formatNumberInput(value, locale)).toBe(expected);
});
