import { findEntryType, findFlag } from '../cells/words';
import {
  createCellReader,
  findColumnIndex,
  findColumns,
  findTable,
  readHeaderUnits,
  type CsvTable,
} from '../read/headers';
import type { CsvRow, ImportSource, ImportTable, RowValues } from '../types';
import { isZero, omitZeroOdometer, toFuelExpense } from './app-rules';
import { splitSections } from './sections';

const DISTANCE_UNITS: Record<string, string> = { 0: 'km', 1: 'mi' };

/** Every other code is a weight or an energy unit. */
const VOLUME_UNITS: Record<string, string> = { 0: 'L', 1: 'gal', 2: 'ukGal' };

/** By the hundreds of a fuel type code. Codes within a hundred are grades of that fuel. */
const FUEL_KINDS: Record<number, string> = { 1: 'gas', 2: 'diesel', 4: 'propane' };

/** The built-in Service and Maintenance categories, whose names are translated. */
const MAINTENANCE_CATEGORY_IDS = ['1', '2'];

const LOG_HEADER = ['data', /^odo/, /^fuel/, 'full'];

const DERIVED_COLUMN_PATTERN =
  /^(mpg|l100km|kml|tank|fueltype|stationid|exclude|uniqueid|guid|lastupdated|costtypeid|flag|idr|read|remind|repeat|istemplate|isincome)/;

/** Reads a setting from the Vehicle section, or `''` in a file without one. */
type VehicleReader = (name: string) => string;

/** A spreadsheet may save the code `2` as `2.0`. */
function createCodeReader(header: string[], name: string) {
  const readCell = createCellReader(header, name);
  return (cells: string[]) => readCell(cells).replace(/[.,]0+$/, '');
}

function findFuelKind(code: string): string | undefined {
  return FUEL_KINDS[Math.floor(Number(code) / 100)];
}

function describeLog(table: CsvTable, readVehicle: VehicleReader): ImportTable {
  const { header } = table;
  const columns = findColumns(header, {
    date: 'data',
    odometer: /^odo/,
    fuelVolume: /^fuel(?!type)/,
    isFullFill: 'full',
    cost: /^price/,
    location: /^city(optional)?$/,
    notes: /^notes/,
    hasMissedFill: 'missed',
    fuelUnitPrice: 'volumeprice',
  });
  const headerUnits = readHeaderUnits(header, columns);
  const readTankNumber = createCodeReader(header, 'tanknumber');
  const readFuelType = createCodeReader(header, 'fueltype');

  const describeTank = (unitCode: string, typeCode: string) => ({
    hasVolume: unitCode === '' || unitCode in VOLUME_UNITS,
    volumeUnit: VOLUME_UNITS[unitCode],
    fuelKind: findFuelKind(typeCode),
  });
  const firstTank = describeTank(readVehicle('fuelunit'), readVehicle('tank1type'));
  // A header that says only "gallons" does not overrule the vehicle's UK gallons.
  if (headerUnits.volumeUnit && firstTank.volumeUnit !== 'ukGal') {
    firstTank.volumeUnit = headerUnits.volumeUnit;
  }
  firstTank.hasVolume &&= findColumnIndex(header, /^fuel(kg|kwh|gge)/) === -1;
  const secondTank = describeTank(readVehicle('fuelunittank2'), readVehicle('tank2type'));

  return {
    ...table,
    columns,
    defaults: {
      type: 'fuel',
      distanceUnit: headerUnits.distanceUnit ?? DISTANCE_UNITS[readVehicle('distunit')],
    },
    derivedColumnPattern: DERIVED_COLUMN_PATTERN,
    transformValues: (values, cells) => {
      const tank = readTankNumber(cells) === '2' ? secondTank : firstTank;
      const fill = {
        ...omitZeroOdometer(values),
        fuelUnitPrice: isZero(values.fuelUnitPrice) ? undefined : values.fuelUnitPrice,
        volumeUnit: tank.volumeUnit,
        fuelKind: findFuelKind(readFuelType(cells)) ?? tank.fuelKind,
      };
      return tank.hasVolume ? fill : toFuelExpense(fill);
    },
  };
}

function readCategoryNames(table: CsvTable | undefined): Map<string, string> {
  if (!table) return new Map();
  const readId = createCodeReader(table.header, 'costtypeid');
  const readName = createCellReader(table.header, 'name');
  return new Map(table.rows.map(({ cells }) => [readId(cells), readName(cells)]));
}

function describeCosts(
  table: CsvTable,
  categoryNames: Map<string, string>,
  distanceUnit: RowValues['distanceUnit'],
): ImportTable {
  const { header } = table;
  const readCategoryId = createCodeReader(header, 'costtypeid');
  const readIsTemplate = createCellReader(header, 'istemplate');
  const readIsIncome = createCellReader(header, 'isincome');
  return {
    ...table,
    columns: findColumns(header, {
      title: 'costtitle',
      date: 'date',
      odometer: 'odo',
      notes: 'notes',
      cost: 'cost',
    }),
    defaults: { distanceUnit },
    derivedColumnPattern: DERIVED_COLUMN_PATTERN,
    transformValues: (values, cells) => {
      if (findFlag(readIsTemplate(cells))) return { skipReason: "A template isn't spending." };
      if (findFlag(readIsIncome(cells))) return { skipReason: "Income isn't spending." };
      const categoryId = readCategoryId(cells);
      const category = categoryNames.get(categoryId) || undefined;
      const type = MAINTENANCE_CATEGORY_IDS.includes(categoryId)
        ? 'maintenance'
        : (findEntryType(category) ?? 'expense');
      return { ...omitZeroOdometer(values), category, type };
    },
  };
}

export function detectFuelio(rows: CsvRow[]): ImportSource | null {
  const sections = splitSections(rows);
  const findSection = (name: string) => sections.find((section) => section.name === name);
  const log = findSection('log') ?? findTable(rows, LOG_HEADER);
  if (!log) return null;

  const vehicle = findSection('vehicle');
  const readVehicle: VehicleReader = (name) =>
    createCodeReader(vehicle?.header ?? [], name)(vehicle?.rows[0]?.cells ?? []);
  const logTable = describeLog(log, readVehicle);
  const costs = findSection('costs');
  const categoryNames = readCategoryNames(findSection('costcategories'));
  const dateFormat = readVehicle('importcsvdateformat');
  return {
    format: 'fuelio',
    decimalSeparator: '.',
    dateOrder: ({ d: 'dayFirst', M: 'monthFirst' } as const)[dateFormat.charAt(0)],
    tables: costs
      ? [logTable, describeCosts(costs, categoryNames, logTable.defaults?.distanceUnit)]
      : [logTable],
  };
}
