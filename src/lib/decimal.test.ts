import { parseDecimal, scaleToInteger } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['14,600', 'en-US', 14600],
    ['12,50', 'en-US', 12.5],
    ['$1,234.56', 'en-US', 1234.56],
    ['1.234,56', 'en-US', 1234.56],
    ['0,125', 'en-US', 0.125],
    ['.5', 'en-US', 0.5],
    ['12.', 'en-US', 12],
    [' -3 ', 'en-US', -3],
    ['1,799', 'de-DE', 1.799],
    ['1.234,56', 'de-DE', 1234.56],
    ['14.600', 'de-DE', 14600],
    ['12.5', 'de-DE', 12.5],
    ['1\u202f234,56 €', 'fr-FR', 1234.56],
    ['1’234.50', 'de-CH', 1234.5],
    ['1,23,456', 'en-IN', 123456],
  ])('reads %j in %s as %d', (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it.each(['12abc', '1.2.3', '', '.', '$', '1,23,4', '1e5', '12 5', '--1'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text, 'en-US')).toBeNull();
    },
  );
});

it('rounds half up without binary error', () => {
  expect(scaleToInteger(1.005, 2)).toBe(101);
});
