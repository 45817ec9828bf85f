/** Decides the date order and the decimal separators from all rows, never cell by cell. */
import type { DateOrder } from '../cells/dates';
import {
  findDecimalSeparator,
  isAmbiguousNumber,
  splitNumberCell,
  type DecimalSeparator,
} from '../cells/numbers';
import { NUMBER_FIELDS, type NumberField, type RowValues } from '../types';
import {
  addDateEvidence,
  resolveDateNotation,
  type DateEvidence,
  type DateNotation,
} from './detect-date-order';

interface NumberEvidence {
  /** The decimal separators that at least one cell requires. */
  separators: Set<DecimalSeparator>;
  /** The first cell whose value depends on the separator. */
  ambiguousCell: string | null;
}

type NotationEvidence = { date: DateEvidence } & Record<NumberField, NumberEvidence>;

export interface Notation extends DateNotation {
  /** A column is absent where the file does not decide. */
  decimalSeparators: Partial<Record<NumberField, DecimalSeparator>>;
  /** A cell that the owner must decide, or null. */
  ambiguousNumber: { field: NumberField; digits: string } | null;
}

export function createNotationEvidence(): NotationEvidence {
  const columns = NUMBER_FIELDS.map((field) => [
    field,
    { separators: new Set(), ambiguousCell: null },
  ]);
  return {
    date: new Map(),
    ...(Object.fromEntries(columns) as Record<NumberField, NumberEvidence>),
  };
}

function addNumberEvidence(column: NumberEvidence, text: string): void {
  const cell = splitNumberCell(text);
  if (!cell) return;
  if (isAmbiguousNumber(cell)) column.ambiguousCell ??= cell.digits;
  const separator = findDecimalSeparator(cell);
  if (separator) column.separators.add(separator);
}

export function addNotationEvidence(evidence: NotationEvidence, values: RowValues): void {
  if (values.date) addDateEvidence(evidence.date, values.date);
  for (const field of NUMBER_FIELDS) {
    const text = values[field];
    if (text) addNumberEvidence(evidence[field], text);
  }
}

/** Returns the only separator, `fallback` where there is none, and undefined where they conflict. */
function decideSeparator(separators: DecimalSeparator[], fallback: DecimalSeparator | undefined) {
  const [separator = fallback, conflictingSeparator] = new Set(separators);
  return conflictingSeparator === undefined ? separator : undefined;
}

/** No odometer shows three decimals, so the separator in `48,260` groups thousands. */
function listOdometerSeparators({ separators, ambiguousCell }: NumberEvidence) {
  if (separators.size > 0 || ambiguousCell === null) return [...separators];
  return [ambiguousCell.includes(',') ? '.' : ','] as const;
}

/** A column decides for itself. Failing that, the other columns do, and then the format's default. */
export function resolveNotation(
  evidence: NotationEvidence,
  defaults: { dateOrder?: DateOrder; decimalSeparator?: DecimalSeparator },
): Notation {
  const listSeparators = (field: NumberField) =>
    field === 'odometer'
      ? listOdometerSeparators(evidence.odometer)
      : [...evidence[field].separators];
  const fileSeparator = decideSeparator(
    NUMBER_FIELDS.flatMap(listSeparators),
    defaults.decimalSeparator,
  );

  const decimalSeparators: Notation['decimalSeparators'] = {};
  let ambiguousNumber: Notation['ambiguousNumber'] = null;
  for (const field of NUMBER_FIELDS) {
    decimalSeparators[field] = decideSeparator([...listSeparators(field)], fileSeparator);
    const digits = evidence[field].ambiguousCell;
    if (digits && !decimalSeparators[field]) ambiguousNumber ??= { field, digits };
  }

  return {
    ...resolveDateNotation(evidence.date, defaults.dateOrder),
    decimalSeparators,
    ambiguousNumber,
  };
}
