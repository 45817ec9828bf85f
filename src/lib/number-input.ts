/** Converts between the text of a number field and the numbers of the record schemas. */
import { hasAtMostDecimals, parseDecimal, scaleToInteger } from './decimal';
import { formatNumber } from './format/number-format';

const MAX_DECIMAL_COUNT = 3;

/** Returns null for blank text, and NaN for unparsable text, which every number schema rejects. */
export function parseNumberInput(text: string, locale: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text, locale) ?? NaN);
}

/**
 * Parses `text` and multiplies it by `10^decimalCount`: `12.5` at 2 decimals is 1250. Text with more
 * decimals is NaN, so that an amount is never rounded silently.
 */
export function parseScaledInput(
  text: string,
  locale: string,
  decimalCount: number,
): number | null {
  const value = parseNumberInput(text, locale);
  if (value === null) return null;
  return hasAtMostDecimals(value, decimalCount) ? scaleToInteger(value, decimalCount) : NaN;
}

export function formatNumberInput(value: number | null, locale: string): string {
  return value === null ? '' : formatNumber(value, locale, MAX_DECIMAL_COUNT);
}
