import type { CalendarDate, DateRange } from '../dates/calendar-date';
import type { FuelEconomy } from '../fuel-economy';
import type { Money } from '../money';
import type { Spending } from './spending';

export interface ReportFilter {
  range: DateRange;
  /** Empty for every category. */
  categoryKeys: readonly string[];
}

/** The dates that the coach's own odometer readings cover. `from` can precede the report's range. */
export interface Travel {
  from: CalendarDate;
  to: CalendarDate;
  /** Above 0. */
  distance: number;
  /** One total for each currency, of the entries from `from` to `to`. */
  costs: Money[];
}

export interface Report {
  filter: ReportFilter;
  /** One for each currency. Empty when no entry matches. */
  spendings: Spending[];
  /** Follows the range, but not the category filter. */
  economy: FuelEconomy;
  travel: Travel | null;
}

export function findTravelCost(travel: Travel | null, currency: string): Money | null {
  return travel?.costs.find((total) => total.currency === currency && total.costMinor > 0) ?? null;
}

/** Returns the cost of one mile or kilometre, in fractional minor units, or null without a cost. */
export function calculateDistanceCost(travel: Travel | null, currency: string): Money | null {
  const cost = findTravelCost(travel, currency);
  return travel && cost && { currency, costMinor: cost.costMinor / travel.distance };
}

/** Returns the cost of one night, in fractional minor units, or null without a paid stay. */
export function calculateNightCost({ stays, currency }: Spending): Money | null {
  return stays?.costMinor ? { currency, costMinor: stays.costMinor / stays.nightCount } : null;
}
