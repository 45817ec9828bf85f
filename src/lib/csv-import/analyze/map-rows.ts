/** Translates the tables of any format into rows of the shared fields. */
import { mapInBatches, type LongTask } from '../../tasks/long-task';
import { isDateCell } from '../cells/dates';
import { toHeaderKey } from '../read/headers';
import {
  NUMBER_FIELDS,
  type CsvRow,
  type ImportField,
  type ImportSource,
  type ImportTable,
  type MappedRow,
  type RowValues,
} from '../types';
import { createSplitNumberFinder } from './split-numbers';

const PLACEHOLDER_FIELDS = new Set<ImportField>([
  ...NUMBER_FIELDS,
  'isFullFill',
  'isPartialFill',
  'hasMissedFill',
]);

/** What people and spreadsheets write for "no value", including the accounting format's `$ -`. */
const PLACEHOLDER_PATTERN = /^([$€£]?\s*[-–—]+\s*€?|#?n\/?a|null|none|nan|free)$/i;

/** After a space, as in `a, "b"`, a quote does not open a quoted field and stays in the cell. */
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

export const TOTALS_ROW_REASON = 'It is a totals row.';
const TOTALS_PATTERN = /^\s*((grand|sub)[ -]?)?(totals?|sum|average)\b/i;
const NO_DATA_PATTERN = /^\s*(0+([.,]0+)?|no|false)?\s*$/i;

function readValues({ columns, defaults }: ImportTable, cells: string[]): RowValues {
  const values: RowValues = { ...defaults };
  for (const field of Object.keys(columns) as ImportField[]) {
    const text = cells[columns[field] ?? -1]?.replace(PADDED_QUOTES_PATTERN, '$1').trim();
    if (!text || (PLACEHOLDER_FIELDS.has(field) && PLACEHOLDER_PATTERN.test(text))) continue;
    values[field] = text;
  }
  return values;
}

/** Returns why the row is not a record of its table, or undefined. */
function findStructureProblem({ header, columns }: ImportTable, row: CsvRow): string | undefined {
  const { cells } = row;
  if (cells.slice(header.length).some((cell) => cell.trim() !== '')) {
    return 'It has more cells than there are columns, so its values may have shifted.';
  }
  const dateCell = cells[columns.date ?? -1]?.trim() ?? '';
  if (dateCell !== '' && dateCell === header[columns.date ?? -1]?.trim()) {
    return 'It repeats the column names.';
  }
  if (cells.some((cell) => TOTALS_PATTERN.test(cell)) && !isDateCell(dateCell)) {
    return TOTALS_ROW_REASON;
  }
  if (dateCell !== '' && cells.join('').trim() === dateCell) return 'It has nothing but a date.';
  return undefined;
}

function createRowMapper(source: ImportSource, table: ImportTable) {
  // A format with a fixed decimal separator writes no thousands separators.
  const findSplitNumber = source.decimalSeparator ? null : createSplitNumberFinder(table);
  return (row: CsvRow): MappedRow => {
    const skipReason =
      row.skipReason ??
      table.defaults?.skipReason ??
      findStructureProblem(table, row) ??
      (row.delimiter === ',' ? findSplitNumber?.(row.cells) : undefined);
    if (skipReason) return { row, values: { skipReason } };
    const values = readValues(table, row.cells);
    return { row, values: table.transformValues?.(values, row.cells) ?? values };
  };
}

export function mapRows(source: ImportSource, task: LongTask): Promise<MappedRow[]> {
  const pendingRows = source.tables.flatMap((table) => {
    const mapRow = createRowMapper(source, table);
    return table.rows.map((row) => ({ row, mapRow }));
  });
  return mapInBatches(task, pendingRows, ({ row, mapRow }) => mapRow(row));
}

export function getColumnName(header: string[], columnIndex: number): string {
  return header[columnIndex]?.trim() || `Column ${columnIndex + 1}`;
}

/** Lists the columns that hold data which no entry receives, such as coordinates. */
export function listIgnoredColumns({ tables }: ImportSource): string[] {
  const names = tables.flatMap(({ header, rows, columns, derivedColumnPattern }) =>
    header.flatMap((name, index) => {
      const isUsed =
        Object.values(columns).includes(index) || derivedColumnPattern?.test(toHeaderKey(name));
      const hasData =
        !isUsed && rows.some(({ cells }) => !NO_DATA_PATTERN.test(cells[index] ?? ''));
      return hasData ? getColumnName(header, index) : [];
    }),
  );
  return [...new Set(names)];
}
