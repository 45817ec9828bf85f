/** Drivvo translates its headers, so the leading columns are found by index. */
import { findFuelKind, toWords } from '../cells/words';
import { findColumns, readHeaderUnits, toHeaderKey, type CsvTable } from '../read/headers';
import type { ColumnMapping, CsvRow, ImportSource, ImportTable, RowValues } from '../types';
import { isZero, omitZeroOdometer, toFuelExpense } from './app-rules';
import { describeSkippedTable, splitSections } from './sections';

const NAMED_COLUMNS = {
  notes:
    /^(notes?|notas?|notiz(en)?|notatki|notities|observ|anmerkung|remarque|opombe|примечани|заметки)/,
  title: /^(title?|titulo|titel|titre|titolo|tytuł)$/,
  vehicle: /^(vehicle|veiculo|vehiculo|vehicule|veicolo|fahrzeug)(name)?$/,
};

const STATION_PATTERN = /station|^(posto|gasolinera|estacion|tankstelle|distributore|stacja|азс)/;

/** A refuelling has up to three fuels of five columns each: name, price, total, volume and full. */
const FIRST_FUEL_INDEX = 2;
const EXTRA_FUEL_INDEXES = [7, 12];

const DERIVED_COLUMN_PATTERN =
  /^(second|third|price|totalcost|volume|filled|fuelefficiency|distance)/;

const NON_VOLUME_FUEL_PATTERN = /\b(cng|gnv|gnc|ngv|metano|ele[ck]?tr)/;

/** The refuelling header has cells such as `"Filled tank completely" 2`, which are not valid CSV. */
export function repairDrivvoHeader(text: string): string {
  return text.replace(
    /^(\W*##Refuelling.*\n+)(.*)/im,
    (_, marker: string, header: string) => marker + header.replace(/" (\d)(?=[,;\t]|$)/g, ' $1"'),
  );
}

function applyFuelRules(values: RowValues): RowValues {
  const fill = omitZeroOdometer(values);
  const fuelName = values.fuelKind ?? '';
  const hasVolume = findFuelKind(fuelName) || !NON_VOLUME_FUEL_PATTERN.test(toWords(fuelName));
  return hasVolume ? fill : toFuelExpense(fill);
}

function describeFuel({ header, rows }: CsvTable, fuelIndex: number): ImportTable {
  const columns: ColumnMapping = {
    ...findColumns(header, { ...NAMED_COLUMNS, place: STATION_PATTERN }),
    odometer: 0,
    date: 1,
    fuelKind: fuelIndex,
    fuelUnitPrice: fuelIndex + 1,
    cost: fuelIndex + 2,
    fuelVolume: fuelIndex + 3,
    isFullFill: fuelIndex + 4,
  };
  return {
    header,
    rows,
    columns,
    defaults: { ...readHeaderUnits(header, columns), type: 'fuel' },
    derivedColumnPattern: fuelIndex === FIRST_FUEL_INDEX ? DERIVED_COLUMN_PATTERN : /^/,
    transformValues: applyFuelRules,
  };
}

/** A second or third fuel bought at the same stop becomes an entry of its own. */
function describeRefuelling({ header, rows }: CsvTable): ImportTable[] {
  const getTotalKey = (fuelIndex: number) => toHeaderKey(header[fuelIndex + 2] ?? '');
  const extraTables = EXTRA_FUEL_INDEXES.filter((fuelIndex) =>
    getTotalKey(fuelIndex).startsWith(getTotalKey(FIRST_FUEL_INDEX)),
  ).map((fuelIndex) => {
    const hasPurchase = ({ cells }: CsvRow) =>
      cells
        .slice(fuelIndex + 2, fuelIndex + 4)
        .some((cell) => /\d/.test(cell) && !isZero(cell.trim()));
    return describeFuel({ header, rows: rows.filter(hasPurchase) }, fuelIndex);
  });
  return [describeFuel({ header, rows }, FIRST_FUEL_INDEX), ...extraTables];
}

function describeCosts({ header, rows }: CsvTable, type: 'maintenance' | 'expense'): ImportTable {
  const columns: ColumnMapping = {
    ...findColumns(header, NAMED_COLUMNS),
    odometer: 0,
    date: 1,
    cost: 2,
    [type === 'maintenance' ? 'serviceItems' : 'category']: 3,
    place: 4,
  };
  return {
    header,
    rows,
    columns,
    defaults: { ...readHeaderUnits(header, columns), type },
    transformValues: omitZeroOdometer,
  };
}

export function detectDrivvo(rows: CsvRow[]): ImportSource | null {
  const sections = splitSections(rows);
  if (!sections.some(({ name }) => ['refuelling', 'expense', 'service'].includes(name)))
    return null;
  const tables = sections.flatMap((section) => {
    switch (section.name) {
      case 'refuelling':
        return describeRefuelling(section);
      case 'expense':
        return describeCosts(section, 'expense');
      case 'service':
        return describeCosts(section, 'maintenance');
      case 'vehicle':
        return [];
      default:
        return describeSkippedTable(
          section,
          'Only refuelling, expenses and services are imported.',
        );
    }
  });
  return { format: 'drivvo', decimalSeparator: '.', tables };
}
