import { TOTALS_ROW_REASON } from '../analyze/map-rows';
import { isDateCell } from '../cells/dates';
import { parseNumberCell, splitNumberCell, type NumberCell } from '../cells/numbers';
import { guessColumns } from '../read/guess-columns';
import { readHeaderUnits, sampleColumn, toHeaderKey, type CsvTable } from '../read/headers';
import type { ColumnMapping, CsvRow, ImportSource, RowValues } from '../types';
import { findSpreadsheetTable } from './spreadsheet-table';

/** No fill-up costs this little, and no gallon or litre costs more. */
const MAX_TYPICAL_UNIT_PRICE = 10;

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
  const isUnitPrice = (price: NumberCell) =>
    (['.', ','] as const).some(
      (separator) => (parseNumberCell(price, separator) ?? Infinity) < MAX_TYPICAL_UNIT_PRICE,
    );
  return prices.filter(isUnitPrice).length * 2 > prices.length;
}

/** A "Miles" column that stays under 1,000 holds the distance since the previous row. */
function holdsTripDistances(table: CsvTable, columnIndex: number): boolean {
  const cells = sampleColumn(table, columnIndex);
  return (
    /^(miles|mi|km|kilomet[re]{2}s)$/.test(toHeaderKey(table.header[columnIndex] ?? '')) &&
    cells.every((cell) => /^\d{1,3}([.,]\d{1,2})?$/.test(cell))
  );
}

/** Settles by the cells what the names leave open: an unnamed date, "Miles" and "Price". */
function guessTableColumns(table: CsvTable): ColumnMapping {
  const columns = guessColumns(table.header);
  const dateIndex = columns.date ?? table.header.findIndex((_, index) => holdsDates(table, index));
  if (dateIndex !== -1 && !Object.values(columns).includes(dateIndex)) columns.date = dateIndex;
  if (columns.odometer !== undefined && holdsTripDistances(table, columns.odometer)) {
    delete columns.odometer;
  }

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
