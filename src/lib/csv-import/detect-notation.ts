/** Decides the day and month order and the decimal separators from all rows, never cell by cell. */
import { parseDateCell, type DateOrder } from './cells/dates';
import {
  findDecimalSeparator,
  isAmbiguousNumber,
  splitNumberCell,
  type DecimalSeparator,
} from './cells/numbers';
import { NUMBER_FIELDS, type NumberField, type RowValues } from './types';

interface ColumnEvidence<Notation> {
  /** The notations that at least one cell requires. */
  notations: Set<Notation>;
  /** The first cell whose value depends on the notation. */
  ambiguousCell: string | null;
}

export type NotationEvidence = { date: ColumnEvidence<DateOrder> } & Record<
  NumberField,
  ColumnEvidence<DecimalSeparator>
>;

export interface Notation {
  /** Null where the file does not decide. */
  dateOrder: DateOrder | null;
  decimalSeparators: Partial<Record<NumberField, DecimalSeparator>>;
  /** Some dates exist only with the day first, and others only with the month first. */
  hasConflictingDates: boolean;
  /** A cell that the owner must decide, or null. */
  ambiguousDate: string | null;
  ambiguousNumber: { field: NumberField; digits: string } | null;
}

export function createNotationEvidence(): NotationEvidence {
  const columns = ['date', ...NUMBER_FIELDS].map((field) => [
    field,
    { notations: new Set(), ambiguousCell: null },
  ]);
  return Object.fromEntries(columns) as NotationEvidence;
}

function addDateEvidence(column: ColumnEvidence<DateOrder>, text: string): void {
  const { dayFirst, monthFirst } = parseDateCell(text);
  if (dayFirst === monthFirst) return;
  if (dayFirst && monthFirst) column.ambiguousCell ??= text;
  else column.notations.add(dayFirst ? 'dayFirst' : 'monthFirst');
}

function addNumberEvidence(column: ColumnEvidence<DecimalSeparator>, text: string): void {
  const cell = splitNumberCell(text);
  if (!cell) return;
  if (isAmbiguousNumber(cell)) column.ambiguousCell ??= cell.digits;
  const separator = findDecimalSeparator(cell);
  if (separator) column.notations.add(separator);
}

export function addNotationEvidence(evidence: NotationEvidence, values: RowValues): void {
  if (values.date) addDateEvidence(evidence.date, values.date);
  for (const field of NUMBER_FIELDS) {
    const text = values[field];
    if (text) addNumberEvidence(evidence[field], text);
  }
}

/** Returns the only notation, `fallback` where there is none, and undefined where they conflict. */
function decideNotation<Value>(notations: Value[], fallback: Value | undefined): Value | undefined {
  const [notation = fallback, conflictingNotation] = new Set(notations);
  return conflictingNotation === undefined ? notation : undefined;
}

/** No odometer shows three decimals, so the separator in `48,260` groups thousands. */
function listOdometerSeparators({ notations, ambiguousCell }: NotationEvidence['odometer']) {
  if (notations.size > 0 || ambiguousCell === null) return [...notations];
  return [ambiguousCell.includes(',') ? '.' : ','] as const;
}

/** A column decides for itself. Failing that, the other columns do, and then the format's habit. */
export function resolveNotation(
  evidence: NotationEvidence,
  defaults: { dateOrder?: DateOrder; decimalSeparator?: DecimalSeparator },
): Notation {
  const listSeparators = (field: NumberField) =>
    field === 'odometer'
      ? listOdometerSeparators(evidence.odometer)
      : [...evidence[field].notations];
  const fileSeparator = decideNotation(
    NUMBER_FIELDS.flatMap(listSeparators),
    defaults.decimalSeparator,
  );

  const decimalSeparators: Notation['decimalSeparators'] = {};
  let ambiguousNumber: Notation['ambiguousNumber'] = null;
  for (const field of NUMBER_FIELDS) {
    decimalSeparators[field] = decideNotation([...listSeparators(field)], fileSeparator);
    const digits = evidence[field].ambiguousCell;
    if (digits && !decimalSeparators[field]) ambiguousNumber ??= { field, digits };
  }

  const dateOrder = decideNotation([...evidence.date.notations], defaults.dateOrder) ?? null;
  const ambiguousDate = dateOrder ? null : evidence.date.ambiguousCell;
  const hasConflictingDates = evidence.date.notations.size > 1;
  return { dateOrder, decimalSeparators, hasConflictingDates, ambiguousDate, ambiguousNumber };
}
