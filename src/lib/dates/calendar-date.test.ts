import { setTimeZone } from '@test/time-zone';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  toCalendarDate,
  toLocalInstant,
} from './calendar-date';

it.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-03-31', -13, '2026-02-28'],
  ['2026-01-05', 12, '2027-01-05'],
])('adds months with clamping: %s + %d is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it('subtracts days across a year boundary', () => {
  expect(addDays('2027-01-10', -30)).toBe('2026-12-11');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-01', '2026-04-01')).toBe(31);
});

it('includes both ends in a month range', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('dates 20:30 on 31 March in Los Angeles as 31 March', () => {
  setTimeZone('America/Los_Angeles');
  expect(toCalendarDate(new Date('2026-04-01T03:30Z'))).toBe('2026-03-31');
});

it('finds 09:00 on the day that daylight saving starts', () => {
  setTimeZone('America/Los_Angeles');
  expect(toLocalInstant('2027-03-14', 9)).toEqual(new Date('2027-03-14T16:00Z'));
});
