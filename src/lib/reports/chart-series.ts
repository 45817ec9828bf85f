/** Reduces a report to as many bars or points as a phone's chart can show. */
import { calculateAverageEconomy, type FuelSegment } from '../fuel-economy';
import type { EntryType } from '../records/log-entry';
import { sumField, type CategoryTotal, type MonthTotal } from './spending';

export interface CategoryBar {
  label: string;
  costMinor: number;
  /** Null for the bar that holds the remaining categories. */
  type: EntryType | null;
}

/** `categories` are ordered from the largest. Those that do not fit share the last bar. */
export function listCategoryBars(categories: CategoryTotal[], maxBarCount: number): CategoryBar[] {
  const bars = categories
    .filter(({ costMinor }) => costMinor > 0)
    .map(({ category, costMinor, type }) => ({ label: category, costMinor, type }));
  if (bars.length <= maxBarCount) return bars;
  const remainingBars = bars.slice(maxBarCount - 1);
  return [
    ...bars.slice(0, maxBarCount - 1),
    {
      label: `${remainingBars.length} more`,
      costMinor: sumField(remainingBars, 'costMinor'),
      type: null,
    },
  ];
}

const MONTHS_PER_PAGE = 12;

/** Returns the twelve months that hold `selectedIndex`. Pages count back from the last month. */
export function getMonthPage(months: MonthTotal[], selectedIndex: number): MonthTotal[] {
  const pageIndex = Math.floor((months.length - 1 - selectedIndex) / MONTHS_PER_PAGE);
  const start = Math.max(0, months.length - (pageIndex + 1) * MONTHS_PER_PAGE);
  return months.slice(start, start + MONTHS_PER_PAGE);
}

/** Returns each segment's economy, or the averages of `maxPointCount` consecutive runs of them. */
export function listTrendPoints(segments: FuelSegment[], maxPointCount: number): number[] {
  const pointCount = Math.min(segments.length, maxPointCount);
  const getRunStart = (index: number) => Math.floor((index * segments.length) / pointCount);
  return Array.from({ length: pointCount }, (_, index) =>
    calculateAverageEconomy(segments.slice(getRunStart(index), getRunStart(index + 1))),
  ).filter((economy) => economy !== null);
}

/** Returns the smallest 1, 1.5, 2, 3, 4, 5, 6 or 8 times a power of ten that reaches `value` (> 0). */
export function roundUpAxisValue(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 1.5, 2, 3, 4, 5, 6, 8].find((factor) => factor * power >= value) ?? 10);
}
