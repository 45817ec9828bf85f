import { forecastDueDate, formatForecast } from './forecast';

function buildSpan(firstDate: string, lastLifetimeValue = 11_500) {
  return {
    first: { date: firstDate, lifetimeValue: 10_000 },
    last: { date: '2027-01-07', lifetimeValue: lastLifetimeValue },
  };
}

describe('forecastDueDate', () => {
  it('puts 500 mi at 1,500 mi in 30 days 10 days after the latest reading', () => {
    expect(forecastDueDate(buildSpan('2026-12-08'), 12_000)).toBe('2027-01-17');
  });

  it('accepts readings that are 14 days apart', () => {
    expect(forecastDueDate(buildSpan('2026-12-24'), 13_000)).toBe('2027-01-21');
  });

  it('returns null for readings that are 13 days apart', () => {
    expect(forecastDueDate(buildSpan('2026-12-25'), 13_000)).toBeNull();
  });

  it('returns null for a meter that did not move', () => {
    expect(forecastDueDate(buildSpan('2026-12-08', 10_000), 12_000)).toBeNull();
  });

  it('returns null for a date more than ten years away', () => {
    expect(forecastDueDate(buildSpan('2026-12-08', 10_001), 160_000)).toBeNull();
  });
});

describe('formatForecast', () => {
  it.each([
    ['2027-01-17', 'Around Jan 17 at your recent pace'],
    ['2028-03-02', 'Around Mar 2, 2028 at your recent pace'],
    ['2027-01-09', 'Likely due by now at your recent pace'],
  ])('formats %s on 2027-01-10', (date, expectedText) => {
    expect(formatForecast(date, '2027-01-10')).toBe(expectedText);
  });
});
