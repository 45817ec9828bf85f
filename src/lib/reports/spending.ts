import type { CalendarDate } from '../dates/calendar-date';
import { listMonthStarts } from '../dates/date-range';
import type { Money } from '../money';
import type { EntryType } from '../records/log-entry';

/** The sums of the entries that share a category, type and currency. */
export interface EntryGroup extends Money {
  categoryKey: string;
  category: string;
  type: EntryType;
  entryCount: number;
  nightCount: number;
  /** The cost of the entries that state their nights. */
  nightsCostMinor: number;
}

export interface CategoryTotal extends Money {
  categoryKey: string;
  category: string;
  /** The commonest type in the category, which selects its icon and colour. */
  type: EntryType;
  entryCount: number;
}

export interface MonthTotal extends Money {
  monthStart: CalendarDate;
}

/** What was spent in one currency. */
export interface Spending extends Money {
  entryCount: number;
  /** The largest first. */
  categories: CategoryTotal[];
  /** Every month from the first entry's to the last one's. */
  months: MonthTotal[];
  /** Null without a stay that states its nights. */
  stays: { nightCount: number; costMinor: number } | null;
}

export function sumField<Field extends string>(
  records: readonly Record<Field, number>[],
  field: Field,
): number {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** Merges the groups of each category. Its cost is meaningful only when `groups` share one currency. */
function mergeCategories(groups: EntryGroup[]): CategoryTotal[] {
  const totals = new Map<string, CategoryTotal>();
  const commonestFirst = [...groups].sort((first, second) => second.entryCount - first.entryCount);
  for (const { categoryKey, category, type, currency, costMinor, entryCount } of commonestFirst) {
    const total = totals.get(categoryKey);
    if (total) {
      total.costMinor += costMinor;
      total.entryCount += entryCount;
    } else {
      totals.set(categoryKey, { categoryKey, category, type, currency, costMinor, entryCount });
    }
  }
  return [...totals.values()].sort((first, second) => second.costMinor - first.costMinor);
}

/** Lists the categories of `groups`, in any currency, in alphabetical order. */
export function listCategories(groups: EntryGroup[]) {
  return mergeCategories(groups)
    .map(({ categoryKey, category, type }) => ({ categoryKey, category, type }))
    .sort((first, second) => first.categoryKey.localeCompare(second.categoryKey));
}

/** `months` are in date order. */
function fillEmptyMonths(months: MonthTotal[], currency: string): MonthTotal[] {
  const [first] = months;
  const last = months.at(-1);
  if (!first || !last) return [];
  const totals = new Map(months.map((month) => [month.monthStart, month]));
  return listMonthStarts(first.monthStart, last.monthStart).map(
    (monthStart) => totals.get(monthStart) ?? { monthStart, currency, costMinor: 0 },
  );
}

function summarizeCurrency(currency: string, groups: EntryGroup[], months: MonthTotal[]): Spending {
  const stayGroups = groups.filter(({ type }) => type === 'campground');
  const nightCount = sumField(stayGroups, 'nightCount');
  return {
    currency,
    costMinor: sumField(groups, 'costMinor'),
    entryCount: sumField(groups, 'entryCount'),
    categories: mergeCategories(groups),
    months: fillEmptyMonths(months, currency),
    stays:
      nightCount > 0 ? { nightCount, costMinor: sumField(stayGroups, 'nightsCostMinor') } : null,
  };
}

/** Returns one summary for each currency, the one with the most entries first. */
export function summarizeSpending(groups: EntryGroup[], months: MonthTotal[]): Spending[] {
  return [...new Set(groups.map(({ currency }) => currency))]
    .map((currency) =>
      summarizeCurrency(
        currency,
        groups.filter((group) => group.currency === currency),
        months.filter((month) => month.currency === currency),
      ),
    )
    .sort((first, second) => second.entryCount - first.entryCount);
}

/** Unlike their costs, the nights of all currencies add up. */
export function countNights(spendings: Spending[]): number {
  return spendings.reduce((sum, { stays }) => sum + (stays?.nightCount ?? 0), 0);
}
