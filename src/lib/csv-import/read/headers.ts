import { findCurrencyInHeader } from '../cells/currencies';
import { findDistanceUnit, findVolumeUnit, toWords } from '../cells/words';
import type { ColumnMapping, CsvRow, ImportField, RowValues } from '../types';

/** How many rows from the top can hold the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const SAMPLE_ROW_COUNT = 50;

/** The header key of each field's column, or a pattern that it matches. */
export type ColumnNames = Partial<Record<ImportField, string | RegExp>>;

export interface CsvTable {
  header: string[];
  rows: CsvRow[];
}

/** Drops case, spacing and punctuation: ` Fuelup_Date` becomes `fuelupdate`. */
export function toHeaderKey(name: string): string {
  return toWords(name).replaceAll(' ', '');
}

/** Returns the index of the first column with that key, or -1. */
export function findColumnIndex(header: string[], name: string | RegExp): number {
  return header
    .map(toHeaderKey)
    .findIndex((key) => (typeof name === 'string' ? key === name : name.test(key)));
}

export function findColumns(header: string[], names: ColumnNames): ColumnMapping {
  const indexes = Object.entries(names).map(
    ([field, name]) => [field, findColumnIndex(header, name)] as const,
  );
  return Object.fromEntries(indexes.filter(([, index]) => index !== -1));
}

/** Returns a function that reads the trimmed cell of the named column, or `''` without that column. */
export function createCellReader(header: string[], name: string | RegExp) {
  const index = findColumnIndex(header, name);
  return (cells: string[]) => cells[index]?.trim() ?? '';
}

/** Returns the filled cells of a column in the first rows. */
export function sampleColumn({ rows }: CsvTable, columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex]?.trim() ?? '')
    .filter((cell) => cell !== '');
}

/** Returns the table under the first row that has all of `requiredNames`, or null. */
export function findTable(rows: CsvRow[], requiredNames: (string | RegExp)[]): CsvTable | null {
  const headerIndex = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => requiredNames.every((name) => findColumnIndex(cells, name) !== -1));
  const headerRow = rows[headerIndex];
  return headerRow ? { header: headerRow.cells, rows: rows.slice(headerIndex + 1) } : null;
}

/** Returns the units and the currency that column names such as `Odometer (km)` state. */
export function readHeaderUnits(header: string[], columns: ColumnMapping): RowValues {
  const getName = (field: ImportField) => header[columns[field] ?? -1] ?? '';
  return {
    distanceUnit: findDistanceUnit(getName('odometer')),
    volumeUnit: findVolumeUnit(getName('fuelVolume')) ?? findVolumeUnit(getName('fuelUnitPrice')),
    currency: findCurrencyInHeader(getName('cost')),
  };
}
