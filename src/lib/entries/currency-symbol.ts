import { formatMoney } from '../money';

/** `$`, `CA$` or `€`, as `locale` writes it. Hermes on iOS has no `formatToParts`. */
export function getCurrencySymbol(currency: string, locale: string): string {
  return formatMoney({ costMinor: 0, currency }, locale)
    .replace(/0([.,]0+)?/, '')
    .trim();
}
