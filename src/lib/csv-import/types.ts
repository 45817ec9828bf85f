import type { EntryType, FuelKind } from '../records/log-entry';
import type { DistanceUnit } from '../units';
import type { DateOrder } from './cells/dates';
import type { DecimalSeparator } from './cells/numbers';
import type { ImportVolumeUnit } from './cells/words';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
  delimiter: string;
  /** Why the row is not a record of its table, whatever its columns mean. */
  skipReason?: string;
}

export const NUMBER_FIELDS = [
  'cost',
  'odometer',
  'genHours',
  'fuelVolume',
  'fuelUnitPrice',
  'nights',
  'rating',
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

export type FlagField = 'isFullFill' | 'isPartialFill' | 'hasMissedFill';

/** What a column can hold. Every format is translated into these fields. */
export type ImportField =
  | NumberField
  | FlagField
  | 'date'
  | 'type'
  | 'title'
  | 'category'
  | 'place'
  | 'location'
  | 'notes'
  | 'serviceItems'
  | 'fuelKind'
  | 'currency'
  | 'distanceUnit'
  | 'volumeUnit'
  | 'vehicle';

export const TEXT_FIELDS: readonly ImportField[] = [
  'type',
  'category',
  'title',
  'place',
  'location',
  'notes',
  'serviceItems',
];

/** The index of each field's column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** A row in the shared fields, still as text. A blank field is absent. */
export type RowValues = Partial<Record<ImportField, string>> & {
  /** Leaves the row out, and tells the owner why. */
  skipReason?: string;
  /** Tells the owner how the imported entry differs from the row. */
  notice?: string;
};

/** The description of one table of a file. */
export interface ImportTable {
  header: string[];
  rows: CsvRow[];
  columns: ColumnMapping;
  /** The values of rows that have none of their own, such as a unit that the header names. */
  defaults?: RowValues;
  /** Matches the header keys of columns whose omission loses nothing, such as ids and averages. */
  derivedColumnPattern?: RegExp;
  /** Applies the format's own rules to the mapped values. */
  transformValues?: (values: RowValues, cells: string[]) => RowValues;
}

export type ImportFormat =
  | 'coachmile'
  | 'coachmile-detailed'
  | 'fuelly-fuel'
  | 'fuelly-service'
  | 'fuelio'
  | 'drivvo'
  | 'lubelogger-fuel'
  | 'lubelogger-service'
  | 'spreadsheet';

export interface ImportSource {
  format: ImportFormat;
  tables: ImportTable[];
  /** What the format writes. It applies where no cell decides. */
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

export interface MappedRow {
  row: CsvRow;
  values: RowValues;
}

/** What a file may leave unsaid. Each choice applies only to the rows that do not state it. */
export interface ImportChoices {
  /** Null imports every row. */
  vehicle: string | null;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  entryType: EntryType;
  distanceUnit: DistanceUnit;
  volumeUnit: ImportVolumeUnit;
  fuelKind: FuelKind;
}

export type ImportInput = keyof ImportChoices;
