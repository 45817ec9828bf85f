import { CSV_COLUMNS, CSV_DETAIL_COLUMNS, unescapeCsvText } from '../../reports/csv-format';
import {
  findColumnIndex,
  findColumns,
  findTable,
  toHeaderKey,
  type ColumnNames,
} from '../read/headers';
import {
  TEXT_FIELDS,
  type CsvRow,
  type ImportField,
  type ImportSource,
  type RowValues,
} from '../types';

type ExportColumn = (typeof CSV_COLUMNS)[number] | (typeof CSV_DETAIL_COLUMNS)[number];

const FIELDS_BY_COLUMN: Record<ExportColumn, ImportField> = {
  date: 'date',
  type: 'type',
  category: 'category',
  place: 'place',
  odometer: 'odometer',
  genHours: 'genHours',
  cost: 'cost',
  currency: 'currency',
  notes: 'notes',
  title: 'title',
  serviceItems: 'serviceItems',
  location: 'location',
  nights: 'nights',
  rating: 'rating',
  fuelKind: 'fuelKind',
  volume: 'fuelVolume',
  volumeUnit: 'volumeUnit',
  distanceUnit: 'distanceUnit',
  unitPrice: 'fuelUnitPrice',
  partialFill: 'isPartialFill',
  missedFill: 'hasMissedFill',
};

const COLUMN_NAMES: ColumnNames = Object.fromEntries(
  Object.entries(FIELDS_BY_COLUMN).map(([column, field]) => [field, toHeaderKey(column)]),
);

export function detectCoachmile(rows: CsvRow[]): ImportSource | null {
  const table = findTable(rows, CSV_COLUMNS.map(toHeaderKey));
  if (!table) return null;
  const columns = findColumns(table.header, COLUMN_NAMES);
  const hasDetails = CSV_DETAIL_COLUMNS.some(
    (column) => findColumnIndex(table.header, toHeaderKey(column)) !== -1,
  );
  return {
    format: hasDetails ? 'coachmile-detailed' : 'coachmile',
    decimalSeparator: '.',
    tables: [
      {
        ...table,
        columns,
        transformValues: (values, cells) => {
          // Notes are the only text that the app stores with its surrounding white space.
          const unescapedValues: RowValues = { ...values, notes: cells[columns.notes ?? -1] };
          for (const field of TEXT_FIELDS) {
            unescapedValues[field] &&= unescapeCsvText(unescapedValues[field]);
          }
          return unescapedValues;
        },
      },
    ],
  };
}
