import { isReadingStale } from './reading-age';

it.each([
  ['2026-12-12', false],
  ['2026-12-11', true],
  ['2027-03-01', false],
])('on 2027-01-10, a reading dated %s has isStale=%s', (date, expected) => {
  expect(isReadingStale({ date }, '2027-01-10')).toBe(expected);
});
