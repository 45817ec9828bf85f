import { getLocaleDateOrder, parseDateCell } from './dates';

describe('parseDateCell', () => {
  it.each([
    '2026-03-04',
    '2026/3/4',
    '20260304',
    '2026-03-04 23:59:59',
    '2026-03-04T23:30:00-08:00',
    '4 Mar 2026',
    '04-Mar-26',
    '4th of March 2026',
    'Mar 4, 2026',
    'Wednesday, March 4, 2026 at 9:15 PM',
    '46085',
  ])('reads %s as 4 March 2026 under every order', (cell) => {
    expect(parseDateCell(cell)).toEqual({
      dayFirst: '2026-03-04',
      monthFirst: '2026-03-04',
      yearFirst: '2026-03-04',
    });
  });

  it.each(['3/4/26', '03.04.2026', '3-4-2026 8:00 AM'])('offers both readings of %s', (cell) => {
    expect(parseDateCell(cell)).toEqual({
      dayFirst: '2026-04-03',
      monthFirst: '2026-03-04',
      yearFirst: null,
    });
  });

  it('offers one reading where the other has no such month', () => {
    expect(parseDateCell('25/04/2026')).toEqual({
      dayFirst: '2026-04-25',
      monthFirst: null,
      yearFirst: null,
    });
  });

  it('reads a two-digit year of the last century', () => {
    expect(parseDateCell('4 Mar 98').dayFirst).toBe('1998-03-04');
  });

  it.each(['2026-02-30', '31/02/2026', 'March 2026', '3/4', '2026', 'soon', '########'])(
    'finds no date in %s',
    (cell) => {
      expect(parseDateCell(cell)).toEqual({ dayFirst: null, monthFirst: null, yearFirst: null });
    },
  );
});

it.each([
  ['en-US', 'monthFirst'],
  ['en-GB', 'dayFirst'],
])('%s writes dates %s', (locale, expectedOrder) => {
  expect(getLocaleDateOrder(locale)).toBe(expectedOrder);
});
