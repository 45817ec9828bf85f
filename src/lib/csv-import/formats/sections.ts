import { toHeaderKey, type CsvTable } from '../read/headers';
import type { CsvRow, ImportTable } from '../types';

export interface CsvSection extends CsvTable {
  /** The header key of the marker: `## CostCategories` is `costcategories`. */
  name: string;
}

/** Splits a file whose tables each follow a `##Name` line. Rows above the first marker are a title. */
export function splitSections(rows: CsvRow[]): CsvSection[] {
  const groups: { name: string; rows: CsvRow[] }[] = [];
  for (const row of rows) {
    const marker = row.cells.find((cell) => cell !== '') ?? '';
    if (/^\s*##\s*\w/.test(marker) && row.cells.join('').trim() === marker.trim()) {
      groups.push({ name: toHeaderKey(marker), rows: [] });
    } else {
      groups.at(-1)?.rows.push(row);
    }
  }
  return groups.map(({ name, rows }) => {
    // A line with one cell above the header is a title.
    const headerIndex = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
    return { name, header: rows[headerIndex]?.cells ?? [], rows: rows.slice(headerIndex + 1) };
  });
}

/** Describes a table whose rows are all listed as left out. */
export function describeSkippedTable({ header, rows }: CsvTable, skipReason: string): ImportTable {
  return { header, rows, columns: {}, defaults: { skipReason }, derivedColumnPattern: /^/ };
}
