/** Finds the table among the titles and other tables of an owner's spreadsheet. */
import { isDateCell } from '../cells/dates';
import { countKnownHeaders } from '../read/guess-columns';
import { HEADER_SEARCH_ROW_COUNT, toHeaderKey, type CsvTable } from '../read/headers';
import type { CsvRow } from '../types';

const MIN_KNOWN_HEADER_COUNT = 2;

/** Above the header, a dated row with fewer cells is a title such as `Exported on, 2026-05-01`. */
const MIN_RECORD_CELL_COUNT = 3;

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function hasDate({ cells }: CsvRow): boolean {
  return cells.some(isDateCell);
}

function scoreHeader(row: CsvRow): number {
  return hasDate(row) ? 0 : countKnownHeaders(row.cells);
}

/** The header has the most usual names. Where none are usual, it is the first of the fullest rows. */
function findHeaderIndex(topRows: CsvRow[]): number {
  const nameScores = topRows.map(scoreHeader);
  const hasUsualNames = Math.max(...nameScores) >= MIN_KNOWN_HEADER_COUNT;
  const scores = hasUsualNames ? nameScores : topRows.map(countFilledCells);
  return scores.indexOf(Math.max(...scores));
}

/** Marks the rows under a later header with other columns, which `header` would misread. */
function markOtherTables(header: string[], rows: CsvRow[]): CsvRow[] {
  const toLayoutKey = (cells: string[]) => cells.map(toHeaderKey).join().replace(/,+$/, '');
  const layoutKey = toLayoutKey(header);
  let isInOtherTable = false;
  return rows.map((row) => {
    const isHeader =
      !/\d/.test(row.cells.join('')) &&
      row.cells.some((cell) => /\bdate\b/i.test(cell)) &&
      countKnownHeaders(row.cells) >= MIN_KNOWN_HEADER_COUNT;
    if (isHeader) isInOtherTable = toLayoutKey(row.cells) !== layoutKey;
    const skipReason =
      'It is in a second table with other columns. Save that table as its own file.';
    return isInOtherTable ? { ...row, skipReason } : row;
  });
}

export function findSpreadsheetTable(rows: CsvRow[]): CsvTable {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerIndex = findHeaderIndex(topRows);
  const headerRow = rows[headerIndex];
  if (!headerRow || hasDate(headerRow)) {
    const columnCount = Math.max(...topRows.map(({ cells }) => cells.length));
    return { header: Array<string>(columnCount).fill(''), rows };
  }

  const minCellCount = Math.min(MIN_RECORD_CELL_COUNT, countFilledCells(headerRow));
  const recordsAboveHeader: CsvRow[] = rows
    .slice(0, headerIndex)
    .filter((row) => hasDate(row) && countFilledCells(row) >= minCellCount)
    .map((row) => ({
      ...row,
      skipReason: `It is above the column names on line ${headerRow.lineNumber}.`,
    }));
  const header = headerRow.cells;
  return {
    header,
    rows: recordsAboveHeader.concat(markOtherTables(header, rows.slice(headerIndex + 1))),
  };
}
