import { guessColumns } from '../read/guess-columns';
import { findColumns, findTable } from '../read/headers';
import type { CsvRow, ImportSource } from '../types';
import { omitZeroOdometer } from './app-rules';

const SHARED_COLUMNS = { date: 'date', odometer: 'odometer', cost: 'cost', notes: 'notes' };
const SERVICE_COLUMNS = { ...SHARED_COLUMNS, title: 'description' };

export function detectLubeLoggerFuel(rows: CsvRow[]): ImportSource | null {
  const table = findTable(rows, ['date', 'fuelconsumed']);
  if (!table) return null;
  return {
    format: 'lubelogger-fuel',
    tables: [
      {
        ...table,
        columns: findColumns(table.header, {
          ...SHARED_COLUMNS,
          fuelVolume: 'fuelconsumed',
          isFullFill: 'isfilltofull',
          hasMissedFill: 'missedfuelup',
        }),
        defaults: { type: 'fuel' },
        derivedColumnPattern: /^fueleconomy$/,
        transformValues: omitZeroOdometer,
      },
    ],
  };
}

export function detectLubeLoggerService(rows: CsvRow[]): ImportSource | null {
  const table = findTable(rows, Object.values(SERVICE_COLUMNS));
  if (!table) return null;
  // These names are common, so a table with a category or a volume as well is an owner's own.
  if (Object.keys(guessColumns(table.header)).some((field) => !(field in SERVICE_COLUMNS))) {
    return null;
  }
  return {
    format: 'lubelogger-service',
    tables: [
      {
        ...table,
        columns: findColumns(table.header, SERVICE_COLUMNS),
        defaults: { type: 'maintenance' },
        transformValues: omitZeroOdometer,
      },
    ],
  };
}
