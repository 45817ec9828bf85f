import { toSystemDate } from './system-date';

it('pads the month and the day', () => {
  expect(toSystemDate(new Date(2027, 0, 5, 23, 59))).toBe('2027-01-05');
});

it('follows the system where the local fields are from another time zone', () => {
  const instant = new Date(2027, 0, 11, 1);
  jest.spyOn(instant, 'toLocaleDateString').mockReturnValue('1/10/2027');

  expect(toSystemDate(instant)).toBe('2027-01-10');
});
