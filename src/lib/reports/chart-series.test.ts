import { listMonthStarts } from '../dates/date-range';
import { getMonthPage, listCategoryBars, listTrendPoints, roundUpAxisValue } from './chart-series';

function buildCategories(costs: number[]) {
  return costs.map((costMinor, index) => ({
    categoryKey: `category ${index}`,
    category: `Category ${index}`,
    type: 'expense' as const,
    currency: 'USD',
    entryCount: 1,
    costMinor,
  }));
}

describe('listCategoryBars', () => {
  it('merges the categories that do not fit into the last bar', () => {
    expect(listCategoryBars(buildCategories([500, 300, 200, 100]), 2)).toEqual([
      { label: 'Category 0', costMinor: 500, type: 'expense' },
      { label: '3 more', costMinor: 600, type: null },
    ]);
  });

  it('omits a category without a cost', () => {
    expect(listCategoryBars(buildCategories([500, 0]), 5)).toHaveLength(1);
  });
});

it.each([
  [14, '2026-04-01'],
  [3, '2026-04-01'],
  [2, '2026-01-01'],
])('starts the page of month index %d at %s', (selectedIndex, expectedStart) => {
  const months = listMonthStarts('2026-01-01', '2027-03-01').map((monthStart) => ({
    monthStart,
    costMinor: 100,
    currency: 'USD',
  }));
  expect(getMonthPage(months, selectedIndex)[0]?.monthStart).toBe(expectedStart);
});

it('averages runs of segments by distance and volume', () => {
  const segments = [25, 75, 40, 40].map((volume) => ({
    fillId: 'fill',
    date: '2026-03-01',
    fuelKind: 'diesel' as const,
    distance: 400,
    volume,
    economy: 400 / volume,
  }));
  expect(listTrendPoints(segments, 2)).toEqual([8, 10]);
});

it.each([
  [100, 100],
  [2_340, 3_000],
  [81, 100],
])('rounds the axis value %d up to %d', (value, expectedValue) => {
  expect(roundUpAxisValue(value)).toBe(expectedValue);
});
