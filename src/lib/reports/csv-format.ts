/** The layout of the app's CSV export, which the CSV import also reads. */
import Papa from 'papaparse';

import { getCurrencyExponent, toMajorUnits } from '../money';
import type { Coach } from '../records/coach';
import { getEntryPlace, type LogEntryRecord } from '../records/log-entry';

export const CSV_COLUMNS = [
  'date',
  'type',
  'category',
  'place',
  'odometer',
  'genHours',
  'cost',
  'currency',
  'notes',
] as const;

/** "Include details" appends these. */
export const CSV_DETAIL_COLUMNS = [
  'title',
  'serviceItems',
  'location',
  'nights',
  'rating',
  'fuelKind',
  'volume',
  'volumeUnit',
  'distanceUnit',
  'unitPrice',
  'partialFill',
  'missedFill',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number] | (typeof CSV_DETAIL_COLUMNS)[number];
type CsvCoach = Pick<Coach, 'unit' | 'hasGenerator'>;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const ITEM_SEPARATOR = '; ';

/**
 * Text that a spreadsheet would evaluate. Text that already looks escaped (`'=1`) also matches and
 * gets a second apostrophe, which keeps the escape reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Reverses the apostrophe that the export puts before a formula character. */
export function unescapeCsvText(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** The `serviceItems` cell is itself one CSV record, so a name may contain the separator. */
function formatServiceItemNames(names: string[]): string {
  return names.length === 0 ? '' : Papa.unparse([names], { delimiter: ITEM_SEPARATOR });
}

/** Takes the `serviceItems` cell after `unescapeCsvText`. */
export function parseServiceItemNames(cell: string): string[] {
  return Papa.parse<string[]>(cell, { delimiter: ITEM_SEPARATOR }).data[0] ?? [];
}

function toCells(
  entry: LogEntryRecord,
  coach: CsvCoach,
): Record<CsvColumn, string | number | boolean | null> {
  const { costMinor, currency, fuelUnitPriceMilli } = entry;
  const isFuel = entry.type === 'fuel';
  return {
    date: entry.date,
    type: entry.type,
    category: entry.category,
    place: getEntryPlace(entry),
    odometer: entry.odometer,
    genHours: coach.hasGenerator ? entry.genHours : null,
    cost: toMajorUnits(costMinor, currency).toFixed(getCurrencyExponent(currency)),
    currency,
    notes: entry.notes,
    title: entry.title,
    serviceItems: formatServiceItemNames(entry.completedItems.map(({ name }) => name)),
    location: entry.locationText,
    nights: entry.nights,
    rating: entry.rating,
    fuelKind: entry.fuelKind,
    volume: entry.fuelVolume,
    volumeUnit: entry.fuelVolumeUnit,
    distanceUnit: coach.unit,
    unitPrice: fuelUnitPriceMilli === null ? null : fuelUnitPriceMilli / 1000,
    partialFill: isFuel ? entry.isPartialFill : null,
    missedFill: isFuel ? entry.hasMissedFill : null,
  };
}

function listColumns(hasDetails: boolean): readonly CsvColumn[] {
  return hasDetails ? [...CSV_COLUMNS, ...CSV_DETAIL_COLUMNS] : CSV_COLUMNS;
}

/** Returns the start of the file: the byte order mark and the header line. */
export function formatCsvHeader(hasDetails: boolean): string {
  return BYTE_ORDER_MARK + listColumns(hasDetails).join() + LINE_BREAK;
}

/** Returns one terminated record for each entry. */
export function formatCsvRows(
  entries: LogEntryRecord[],
  coach: CsvCoach,
  hasDetails: boolean,
): string {
  if (entries.length === 0) return '';
  const columns = listColumns(hasDetails);
  const rows = entries.map((entry) => {
    const cells = toCells(entry, coach);
    return columns.map((column) => cells[column]);
  });
  const records = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheets also split an unquoted cell at a semicolon or a tab.
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return records + LINE_BREAK;
}
