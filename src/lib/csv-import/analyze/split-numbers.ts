/** In a comma-separated file, `$1,234.56` without quotes becomes the two cells `$1` and `234.56`. */
import { FIELD_LABELS } from '../labels';
import { findMappedField } from '../read/column-mapping';
import { sampleColumn } from '../read/headers';
import { NUMBER_FIELDS, TEXT_FIELDS, type ImportTable } from '../types';

const HEAD_PATTERN = /^\D{0,4}[1-9]\d{0,2}$/;
const TAIL_PATTERN = /^\d{3}(\.\d+)?\s*$/;
const CENTS_PATTERN = /\.\d\d\s*$/;
const NUMBER_PATTERN = /^\s*[$€£]?\d+(\.\d+)?\s*$/;

function isTextColumn(table: ImportTable, columnIndex: number): boolean {
  const field = findMappedField(table.columns, columnIndex);
  if (field) return TEXT_FIELDS.includes(field);
  return sampleColumn(table, columnIndex).some((cell) => !/\d/.test(cell));
}

/**
 * Returns a function that gives the reason to leave out a row with a split number, or undefined.
 * `45,120` can also be a cost and an odometer, so the row must show another sign of a shift.
 */
export function createSplitNumberFinder(table: ImportTable) {
  const { header, columns } = table;
  const textColumnIndexes = [...header.keys()].filter((index) => isTextColumn(table, index));

  function isSplitAt(cells: string[], index: number): boolean {
    const [head = '', tail = ''] = [cells[index], cells[index + 1]];
    if (!HEAD_PATTERN.test(head) || !TAIL_PATTERN.test(tail)) return false;
    const hasExtraCell = cells.length > header.length;
    const hasNumberAsText = textColumnIndexes.some(
      (textIndex) => textIndex > index && NUMBER_PATTERN.test(cells[textIndex] ?? ''),
    );
    const isMoney = /[$€£]/.test(head) || index + 1 === columns.odometer;
    const hasDetachedCents = index === columns.cost && isMoney && CENTS_PATTERN.test(tail);
    return hasExtraCell || hasNumberAsText || hasDetachedCents;
  }

  return (cells: string[]): string | undefined => {
    for (const field of NUMBER_FIELDS) {
      const index = columns[field];
      if (index === undefined || !isSplitAt(cells, index)) continue;
      const text = `${cells[index]},${cells[index + 1]}`.trim();
      return `${FIELD_LABELS[field]} “${text}” may be one number or two. If one, remove its comma. If two, add “.0” to the first.`;
    }
    return undefined;
  };
}
