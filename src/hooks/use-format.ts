import { useServices } from '@/context/services';
import { formatCount, formatNumber } from '@/lib/format/number-format';
import { formatMoney, formatTotals, type Money } from '@/lib/money';
import { formatReading, type DistanceUnit, type Meter } from '@/lib/units';

/** The number formats, bound to the phone's locale. */
export function useFormat() {
  const { locale } = useServices().region;
  return {
    locale,
    formatNumber: (value: number, maxDecimalCount?: number) =>
      formatNumber(value, locale, maxDecimalCount),
    formatCount: (count: number, singular: string, plural?: string) =>
      formatCount(count, locale, singular, plural),
    formatMoney: (money: Money) => formatMoney(money, locale),
    formatTotals: (totals: Money[]) => formatTotals(totals, locale),
    formatReading: (value: number, meter: Meter, unit: DistanceUnit) =>
      formatReading(value, meter, unit, locale),
  };
}
