import { formatDateRange, listMonthStarts, listRangePresets } from './date-range';

it('resolves the presets across a year boundary', () => {
  expect(listRangePresets('2027-01-31')).toEqual([
    { label: 'All time', range: { from: null, to: null } },
    { label: 'This month', range: { from: '2027-01-01', to: '2027-01-31' } },
    { label: 'Last month', range: { from: '2026-12-01', to: '2026-12-31' } },
    { label: 'This year', range: { from: '2027-01-01', to: '2027-12-31' } },
    { label: 'Last year', range: { from: '2026-01-01', to: '2026-12-31' } },
  ]);
});

it.each([
  [null, null, 'All time'],
  ['2028-02-01', '2028-02-29', 'February 2028'],
  ['2026-03-05', '2026-03-05', 'Mar 5, 2026'],
  ['2026-01-01', '2026-12-31', 'Jan 1 to Dec 31, 2026'],
  ['2025-11-03', '2026-02-09', 'Nov 3, 2025 to Feb 9, 2026'],
  ['2026-03-05', null, 'From Mar 5, 2026'],
  [null, '2026-03-05', 'Up to Mar 5, 2026'],
])('formats the range from %s to %s', (from, to, expectedText) => {
  expect(formatDateRange({ from, to })).toBe(expectedText);
});

it('lists the months that two dates span', () => {
  expect(listMonthStarts('2026-11-30', '2027-01-01')).toEqual([
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});
