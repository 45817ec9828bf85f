import { getExpiryStatus } from './expiry';

it.each([
  ['2027-02-10', undefined],
  ['2027-02-09', '30 days left'],
  ['2027-01-11', '1 day left'],
  ['2027-01-10', 'Last day'],
  ['2027-01-09', 'Expired'],
])('gives an expiry on %s the badge %j on 2027-01-10', (expires, expectedLabel) => {
  expect(getExpiryStatus(expires, '2027-01-10').badge?.label).toBe(expectedLabel);
});
