import { isDateCell } from '../cells/dates';
import { parseNumberCell, splitNumberCell } from '../cells/numbers';
import { guessColumns } from '../guess-columns';
import { readHeaderUnits, toHeaderKey, type CsvTable } from '../headers';
import { TOTALS_ROW_REASON } from '../map-rows';
import type { ColumnMapping, CsvRow, ImportSource, RowValues } from '../types';
import { findSpreadsheetTable } from './spreadsheet-table';

const SAMPLE_ROW_COUNT = 50;

/** No fill-up costs this little, and no gallon or litre costs more. */
const MAX_TYPICAL_UNIT_PRICE = 10;

/** Returns the filled cells of a column in the first rows. */
export function sampleColumn({ rows }: CsvTable, columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex]?.trim() ?? '')
    .filter((cell) => cell !== '');
}

function holdsDates(table: CsvTable, columnIndex: number): boolean {
  // A whole number such as an odometer would pass as a spreadsheet's day number.
  const cells = sampleColumn(table, columnIndex);
  return (
    cells.filter((cell) => /[^\d.,]|\..*\./.test(cell) && isDateCell(cell)).length * 2 >
    cells.length
  );
}

function holdsUnitPrices(table: CsvTable, columnIndex: number): boolean {
  const prices = sampleColumn(table, columnIndex).flatMap((text) => splitNumberCell(text) ?? []);
  const isUnitPrice = (price: (typeof prices)[number]) =>
    (['.', ','] as const).some(
      (separator) => (parseNumberCell(price, separator) ?? Infinity) < MAX_TYPICAL_UNIT_PRICE,
    );
  return prices.filter(isUnitPrice).length * 2 > prices.length;
}

/** Settles by the cells what the names leave open: an unnamed date, and whether "Price" is per unit. */
function guessTableColumns(table: CsvTable): ColumnMapping {
  const columns = guessColumns(table.header);
  const dateIndex = columns.date ?? table.header.findIndex((_, index) => holdsDates(table, index));
  if (dateIndex !== -1 && !Object.values(columns).includes(dateIndex)) columns.date = dateIndex;

  const { cost, ...otherColumns } = columns;
  const isUnitPrice =
    cost !== undefined &&
    columns.fuelVolume !== undefined &&
    toHeaderKey(table.header[cost] ?? '').startsWith('price') &&
    holdsUnitPrices(table, cost);
  return isUnitPrice ? { fuelUnitPrice: cost, ...otherColumns } : columns;
}

/** A subtotal can have a date. The vendor is exempt, since Total is also a brand of fuel. */
function skipDatedTotals(values: RowValues): RowValues {
  const labels = [values.type, values.category, values.title];
  const isTotal = labels.some((label) => /^(grand |monthly |sub-?)?totals?:?$/i.test(label ?? ''));
  return isTotal ? { skipReason: TOTALS_ROW_REASON } : values;
}

export function describeSpreadsheet(
  { header, rows }: CsvTable,
  columns: ColumnMapping,
): ImportSource {
  return {
    format: 'spreadsheet',
    tables: [
      {
        header,
        rows,
        columns,
        defaults: readHeaderUnits(header, columns),
        transformValues: skipDatedTotals,
      },
    ],
  };
}

/** Accepts any table. The owner then checks its columns. */
export function detectSpreadsheet(rows: CsvRow[]): ImportSource {
  const table = findSpreadsheetTable(rows);
  return describeSpreadsheet(table, guessTableColumns(table));
}
