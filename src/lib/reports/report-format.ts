import { formatNumber, getNumberFormat } from '../format/number-format';
import { formatMoney, toMajorUnits, type Money } from '../money';

const MAGNITUDES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** `$840`, `$8.4k`, `$1.2M`. Hermes on iOS has no compact notation. */
export function formatCompactMoney({ costMinor, currency }: Money, locale: string): string {
  const amount = toMajorUnits(costMinor, currency);
  if (amount > 0 && amount < 10) return formatMoney({ costMinor, currency }, locale);
  // An amount that rounds up to the next magnitude takes its suffix: 999.60 is $1k.
  const { divisor = 1, suffix = '' } =
    MAGNITUDES.find((magnitude) => amount >= magnitude.divisor * 0.9995) ?? {};
  const scaledAmount = amount / divisor;
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: divisor > 1 && scaledAmount < 100 ? 1 : 0,
  })
    .format(scaledAmount)
    .replace(/\d(?=\D*$)/, `$&${suffix}`);
}

/** Formats a cost per unit. One that would round to zero reads `<$0.01`. */
export function formatRate(rate: Money, locale: string): string {
  return rate.costMinor < 0.5
    ? `<${formatMoney({ ...rate, costMinor: 1 }, locale)}`
    : formatMoney(rate, locale);
}

/** `39%` or `<1%`. Returns null for a part that is zero. */
export function formatShare(part: number, total: number, locale: string): string | null {
  if (part === 0) return null;
  const percentage = (100 * part) / total;
  return percentage < 1 ? '<1%' : `${formatNumber(percentage, locale, 0)}%`;
}
