import { buildServiceItem, TODAY } from '@test/builders';

import { evaluateServiceItem, getDefaultThresholds } from './service-status';

const STATE = { odometer: 10_000, genHours: 100, today: TODAY };

it.each([
  [14_499.9, 'ok'],
  [14_500, 'dueSoon'],
  [14_999.9, 'dueSoon'],
  [15_000, 'overdue'],
])('rates an item due at 15,000 with the odometer at %d as %s', (odometer, expected) => {
  expect(evaluateServiceItem(buildServiceItem(), { ...STATE, odometer }).status).toBe(expected);
});

it.each([
  [250.3, 'dueSoon'],
  [250.4, 'overdue'],
])('rates an item done at 100.4 h, every 150 h, at %d h as %s', (genHours, expected) => {
  const item = buildServiceItem({
    intervalDistance: null,
    intervalGenHours: 150,
    lastDoneGenHours: 100.4,
  });
  expect(evaluateServiceItem(item, { ...STATE, genHours }).status).toBe(expected);
});

it.each([
  ['2026-12-05', 'ok'],
  ['2026-12-06', 'dueSoon'],
  ['2027-01-04', 'dueSoon'],
  ['2027-01-05', 'overdue'],
])('rates an item due on 2027-01-05 on %s as %s', (today, expected) => {
  const item = buildServiceItem({ intervalDistance: null, intervalMonths: 12 });
  expect(evaluateServiceItem(item, { ...STATE, today }).status).toBe(expected);
});

describe('an item with three triggers', () => {
  const item = buildServiceItem({
    intervalMonths: 24,
    intervalGenHours: 250,
    lastDoneGenHours: 100,
  });

  it('has a next-due value for each', () => {
    expect(evaluateServiceItem(item, STATE)).toMatchObject({
      nextDistance: 15_000,
      nextDate: '2028-01-05',
      nextHours: 350,
    });
  });

  it('takes the worst status', () => {
    expect(evaluateServiceItem(item, { ...STATE, genHours: 360 }).status).toBe('overdue');
  });

  it('orders equal statuses by the share of the interval used', () => {
    const { triggers } = evaluateServiceItem(item, { ...STATE, odometer: 14_000 });
    expect(triggers.map(({ kind }) => kind)).toEqual(['odometer', 'months', 'genHours']);
  });
});

describe('getDefaultThresholds', () => {
  it('gives 500, 30 and 25 for long intervals', () => {
    expect(
      getDefaultThresholds({ intervalDistance: 5_000, intervalMonths: 12, intervalGenHours: 150 }),
    ).toEqual({ soonDistance: 500, soonDays: 30, soonGenHours: 25 });
  });

  it('gives half of a short interval', () => {
    expect(
      getDefaultThresholds({ intervalDistance: 600, intervalMonths: 1, intervalGenHours: 25 }),
    ).toEqual({ soonDistance: 300, soonDays: 15, soonGenHours: 12.5 });
  });
});
