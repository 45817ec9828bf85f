/** Reads the typed values of a mapped row. A cell that cannot be read throws `InvalidRowError`. */
import type { CalendarDate } from '../../dates/calendar-date';
import type { Notation } from '../analyze/detect-notation';
import { isCurrencyMark, resolveCurrency } from '../cells/currencies';
import { hasAnyDate, parseDateCell } from '../cells/dates';
import { parseNumberCell, splitNumberCell } from '../cells/numbers';
import { findDistanceUnit, findFlag, findVolumeUnit } from '../cells/words';
import { FIELD_LABELS } from '../labels';
import type { FlagField, ImportChoices, ImportField, NumberField, RowValues } from '../types';

const MAX_QUOTED_LENGTH = 40;

/** `$/gal` becomes `$`. */
function removePerUnit(mark: string): string {
  return mark.replace(/\s*\/.*/, '');
}

/** Anything else beside a number, such as the `k` of `48k`, could change its value. */
const MARK_VALIDATORS: Record<NumberField, (mark: string) => unknown> = {
  cost: isCurrencyMark,
  fuelUnitPrice: (mark) => removePerUnit(mark) === '' || isCurrencyMark(removePerUnit(mark)),
  odometer: findDistanceUnit,
  fuelVolume: findVolumeUnit,
  genHours: (mark) => /^(h|hrs?|hours?)$/i.test(mark),
  nights: (mark) => /^nights?$/i.test(mark),
  rating: (mark) => /^(stars?|★)$/i.test(mark),
};

/** Leaves one row out of the import. `userMessage` is the reason that the preview lists. */
export class InvalidRowError extends Error {
  constructor(readonly userMessage: string) {
    super(`Invalid CSV row: ${userMessage}`);
    this.name = 'InvalidRowError';
  }
}

/** `Cost “12abc”` */
export function quoteCell(values: RowValues, field: ImportField): string {
  const text = values[field] ?? '';
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `${FIELD_LABELS[field]} “${excerpt}”`;
}

export function readDate(
  values: RowValues,
  notation: Notation,
  choices: ImportChoices,
): CalendarDate {
  if (!values.date) throw new InvalidRowError('It has no date.');
  const candidates = parseDateCell(values.date);
  const date = candidates[notation.dateOrder ?? choices.dateOrder];
  if (date) return date;
  const problem = hasAnyDate(candidates)
    ? 'has its day and month the other way round from other rows'
    : "can't be read as a day, month and year";
  throw new InvalidRowError(`${quoteCell(values, 'date')} ${problem}.`);
}

/** Returns null for a blank cell. */
export function readNumber(
  values: RowValues,
  field: NumberField,
  notation: Notation,
  choices: ImportChoices,
): number | null {
  const text = values[field];
  if (!text) return null;
  const cell = splitNumberCell(text);
  const separator = notation.decimalSeparators[field] ?? choices.decimalSeparator;
  const hasValidMark = cell && (cell.mark === '' || MARK_VALIDATORS[field](cell.mark));
  const value = hasValidMark ? parseNumberCell(cell, separator) : null;
  if (value === null) throw new InvalidRowError(`${quoteCell(values, field)} isn't a number.`);
  if (value < 0) throw new InvalidRowError(`${quoteCell(values, field)} is below zero.`);
  return value;
}

/** Returns null for a blank cell. */
export function readFlag(values: RowValues, field: FlagField): boolean | null {
  if (!values[field]) return null;
  const flag = findFlag(values[field]);
  if (flag === undefined) throw new InvalidRowError(`${quoteCell(values, field)} isn't yes or no.`);
  return flag;
}

/** A sign beside the cost decides, unless the row or its header names a currency that uses it. */
export function readCurrency(values: RowValues, defaultCurrency: string): string {
  const namedCurrency = resolveCurrency(values.currency, defaultCurrency);
  const mark = splitNumberCell(values.cost ?? values.fuelUnitPrice ?? '')?.mark;
  return resolveCurrency(mark && removePerUnit(mark), namedCurrency);
}
