import { execFileSync } from 'node:child_process';

import { addDays, addMonths, countDaysBetween, getMonthRange } from './calendar-date';

it.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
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
  // A process reads its time zone once, so the conversion runs in a child process.
  const script = `console.log(require('./calendar-date').toCalendarDate(new Date('2026-04-01T03:30Z')))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: 'America/Los_Angeles' },
    encoding: 'utf8',
  });
  expect(output.trim()).toBe('2026-03-31');
});
