import { getDecimalSeparator } from './format/number-format';

/** An optional sign and currency symbol around digits and separators. */
const NUMBER_PATTERN = /^([-−]?)\s*(?:[A-Z]{0,2}[$€£¥₹₩])?\s*([-−]?)([\d.,'’\s]+)[$€£¥₹₩]?$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

function parseInteger(text: string): string | null {
  if (/^\d*$/.test(text)) return text;
  const separators = new Set(text.match(/\D/g));
  const isGrouped = separators.size === 1 && GROUPED_INTEGER_PATTERN.test(text.replace(/\D/g, '_'));
  return isGrouped ? text.replace(/\D/g, '') : null;
}

function parseWithSeparator(text: string, decimalSeparator: string): number | null {
  const [integerText = '', fractionText = '', ...extraParts] = text.split(decimalSeparator);
  const integerDigits = parseInteger(integerText);
  if (extraParts.length > 0 || integerDigits === null || !/^\d*$/.test(fractionText)) return null;
  if (integerDigits === '' && fractionText === '') return null;
  return Number(`${integerDigits}.${fractionText}`);
}

/**
 * Parses a typed number, or returns null. The decimal separator of `locale` is tried first, and the
 * other one only where that fails: in en-US, `14,600` is 14600 and `12,50` is 12.5.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const match = NUMBER_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, outerSign, innerSign, body = ''] = match;
  if (outerSign && innerSign) return null;

  const digits = body.trim();
  const localeSeparator = getDecimalSeparator(locale);
  const otherSeparator = localeSeparator === ',' ? '.' : ',';
  const magnitude =
    parseWithSeparator(digits, localeSeparator) ?? parseWithSeparator(digits, otherSeparator);
  if (magnitude === null) return null;
  return (outerSign || innerSign) && magnitude !== 0 ? -magnitude : magnitude;
}

/** Returns `value × 10^decimalCount` rounded half up, without binary error: 1.005 at 2 is 101. */
export function scaleToInteger(value: number, decimalCount: number): number {
  return Math.round(Number((value * 10 ** decimalCount).toPrecision(15)));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return scaleToInteger(value, decimalCount) / 10 ** decimalCount;
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return roundToDecimals(value, decimalCount) === value;
}

/** Readings keep one decimal. Rounding each sum and difference makes comparisons exact. */
export function roundReading(value: number): number {
  return Math.round(value * 10) / 10;
}
