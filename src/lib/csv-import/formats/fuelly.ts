import {
  findColumnIndex,
  findColumns,
  findTable,
  createCellReader,
  readHeaderUnits,
} from '../read/headers';
import type { CsvRow, ImportSource, RowValues } from '../types';
import { omitZeroOdometer } from './app-rules';

const DERIVED_COLUMN_PATTERN =
  /^(model|mpg|kml|l100km|miles|km|citypercentage|dateadded|subservicetypes)$/;

export function detectFuellyFuel(rows: CsvRow[]): ImportSource | null {
  const table = findTable(rows, ['fuelupdate', 'price']);
  if (!table) return null;
  const { header } = table;
  const columns = findColumns(header, {
    vehicle: 'carname',
    date: 'fuelupdate',
    odometer: 'odometer',
    fuelVolume: /^(gallons|litres|liters)$/,
    fuelUnitPrice: 'price',
    place: 'brand',
    notes: 'notes',
    hasMissedFill: 'missedfuelup',
    isPartialFill: 'partialfuelup',
  });
  // The odometer has the unit that names the trip distance column.
  const odometer = findColumnIndex(header, /^(miles|km)$/);
  return {
    format: 'fuelly-fuel',
    decimalSeparator: '.',
    tables: [
      {
        ...table,
        columns,
        defaults: { ...readHeaderUnits(header, { ...columns, odometer }), type: 'fuel' },
        derivedColumnPattern: DERIVED_COLUMN_PATTERN,
        transformValues: omitZeroOdometer,
      },
    ],
  };
}

function applyServiceType(values: RowValues, subtypes: string): RowValues {
  const serviceType = values.type?.toLowerCase();
  if (serviceType === 'bought') {
    return { ...values, skipReason: "The vehicle's purchase price isn't a running cost." };
  }
  if (serviceType === 'expense') return { ...values, title: subtypes || undefined };
  const serviceItems = subtypes.replaceAll(',', '; ') || undefined;
  return { ...values, type: values.type ?? 'maintenance', serviceItems };
}

export function detectFuellyService(rows: CsvRow[]): ImportSource | null {
  const table = findTable(rows, ['carname', 'servicedate', 'servicetype']);
  if (!table) return null;
  const readSubtypes = createCellReader(table.header, 'subservicetypes');
  return {
    format: 'fuelly-service',
    decimalSeparator: '.',
    tables: [
      {
        ...table,
        columns: findColumns(table.header, {
          vehicle: 'carname',
          date: 'servicedate',
          odometer: 'odometer',
          cost: 'price',
          type: 'servicetype',
          notes: 'notes',
        }),
        derivedColumnPattern: DERIVED_COLUMN_PATTERN,
        transformValues: (values, cells) =>
          applyServiceType(omitZeroOdometer(values), readSubtypes(cells)),
      },
    ],
  };
}
