import { parseDecimal } from '../../decimal';

export type DecimalSeparator = '.' | ',';

const LOCALES_BY_SEPARATOR: Record<DecimalSeparator, string> = {
  '.': 'en-US',
  ',': 'de-DE',
};

/** Text before the digits, the digits with their separators, and text after them. */
const NUMBER_CELL_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(\D*)$/;

/** `1,234` and `1.234` are valid with either decimal separator, and differ by a factor of 1,000. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Most cells. They need no splitting, and read the same with either decimal separator. */
const PLAIN_NUMBER_PATTERN = /^\d+(\.\d{1,2})?$/;

export interface NumberCell {
  digits: string;
  isNegative: boolean;
  /** The currency or unit beside the digits, or `''`. */
  mark: string;
}

/** Splits `-$1,234.56`, `(12.50)` or `40.1 gal`. Returns null for text that is not one number. */
export function splitNumberCell(text: string): NumberCell | null {
  if (PLAIN_NUMBER_PATTERN.test(text)) return { digits: text, isNegative: false, mark: '' };
  const match = NUMBER_CELL_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const affixes = prefix + suffix;
  return {
    digits,
    isNegative: /[-−–(]/.test(prefix) || /^\s*-/.test(suffix),
    mark: affixes.replace(/[-−–+().']/g, '').trim(),
  };
}

export function isAmbiguousNumber({ digits }: NumberCell): boolean {
  return AMBIGUOUS_PATTERN.test(digits);
}

/** Returns the decimal separator that `cell` must have been written with, or null. */
export function findDecimalSeparator(cell: NumberCell): DecimalSeparator | null {
  const separators = cell.digits.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1);
  if (!lastSeparator || isAmbiguousNumber(cell)) return null;
  const isGroupSeparator = separators.length > 1 && separators[0] === lastSeparator;
  return (lastSeparator === '.') === isGroupSeparator ? ',' : '.';
}

/** `separator` decides an ambiguous number. Any other number can be read in only one way. */
export function parseNumberCell(cell: NumberCell, separator: DecimalSeparator): number | null {
  const magnitude = PLAIN_NUMBER_PATTERN.test(cell.digits)
    ? Number(cell.digits)
    : parseDecimal(cell.digits, LOCALES_BY_SEPARATOR[separator]);
  return magnitude && cell.isNegative ? -magnitude : magnitude;
}
