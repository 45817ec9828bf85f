/** Finds what a file does not say, and prefills the answers. */
import { getDecimalSeparator } from '../../format/number-format';
import type { FuelKind } from '../../records/log-entry';
import { createSubtask, processInBatches, type LongTask } from '../../tasks/long-task';
import type { DistanceUnit } from '../../units';
import { getLocaleDateOrder } from '../cells/dates';
import { toWords } from '../cells/words';
import { ROW_BATCH_SIZE } from '../limits';
import type {
  ImportChoices,
  ImportFormat,
  ImportInput,
  ImportSource,
  MappedRow,
  RowValues,
} from '../types';
import {
  addNotationEvidence,
  createNotationEvidence,
  resolveNotation,
  type Notation,
} from './detect-notation';
import {
  inferDistanceUnit,
  inferEntryType,
  inferFuelKind,
  inferVolumeUnit,
  isNonZero,
} from './infer-row';
import { listIgnoredColumns, mapRows } from './map-rows';

const INPUT_ORDER: ImportInput[] = [
  'vehicle',
  'dateOrder',
  'decimalSeparator',
  'entryType',
  'distanceUnit',
  'volumeUnit',
  'fuelKind',
];

export interface ImportPreferences {
  locale: string;
  coachName: string;
  distanceUnit: DistanceUnit;
  fuelKind: FuelKind;
}

export interface ImportVehicle {
  name: string;
  rowCount: number;
}

export interface ImportAnalysis {
  format: ImportFormat;
  rows: MappedRow[];
  notation: Notation;
  /** The vehicle with the most rows first. */
  vehicles: ImportVehicle[];
  ignoredColumns: string[];
  requiredInputs: ImportInput[];
  prefilledChoices: ImportChoices;
}

/** Spellings that differ only in case, accents or punctuation are one vehicle. */
export function toVehicleKey(name: string): string {
  return toWords(name);
}

function listMissingInputs(values: RowValues): ImportInput[] {
  const inputs: ImportInput[] = [];
  const type = inferEntryType(values);
  if (!type) inputs.push('entryType');
  if (values.odometer && !inferDistanceUnit(values)) inputs.push('distanceUnit');
  if (type === 'fuel' && !inferFuelKind(values)) inputs.push('fuelKind');
  const hasVolumeFigure = isNonZero(values.fuelVolume) || isNonZero(values.fuelUnitPrice);
  if (hasVolumeFigure && !inferVolumeUnit(values)) inputs.push('volumeUnit');
  return inputs;
}

function listVehicles(rows: MappedRow[]): ImportVehicle[] {
  const vehicles = new Map<string, ImportVehicle>();
  for (const { values } of rows) {
    if (!values.vehicle) continue;
    const key = toVehicleKey(values.vehicle);
    const vehicle = vehicles.get(key) ?? { name: values.vehicle, rowCount: 0 };
    vehicle.rowCount += 1;
    vehicles.set(key, vehicle);
  }
  return [...vehicles.values()].sort((first, second) => second.rowCount - first.rowCount);
}

function prefillDateOrder({ ambiguousDate, possibleOrders }: Notation, locale: string) {
  // Countries that write the month first do not separate dates with full stops.
  const likelyOrder = /^\d+\./.test(ambiguousDate ?? '') ? 'dayFirst' : getLocaleDateOrder(locale);
  return possibleOrders.includes(likelyOrder) ? likelyOrder : (possibleOrders[0] ?? likelyOrder);
}

/** Pumps show three decimals, so the separator in a volume or a unit price is likely the decimal one. */
function prefillDecimalSeparator({ ambiguousNumber }: Notation, locale: string) {
  if (ambiguousNumber?.field !== 'fuelVolume' && ambiguousNumber?.field !== 'fuelUnitPrice') {
    return getDecimalSeparator(locale);
  }
  return ambiguousNumber.digits.includes(',') ? ',' : '.';
}

function prefillChoices(
  notation: Notation,
  vehicles: ImportVehicle[],
  { locale, coachName, distanceUnit, fuelKind }: ImportPreferences,
): ImportChoices {
  const vehicle =
    vehicles.find(({ name }) => toVehicleKey(name) === toVehicleKey(coachName)) ?? vehicles[0];
  return {
    vehicle: vehicle && vehicles.length > 1 ? vehicle.name : null,
    dateOrder: prefillDateOrder(notation, locale),
    decimalSeparator: prefillDecimalSeparator(notation, locale),
    entryType: 'expense',
    distanceUnit,
    volumeUnit: distanceUnit === 'mi' ? 'gal' : 'L',
    fuelKind,
  };
}

export async function analyzeSource(
  source: ImportSource,
  preferences: ImportPreferences,
  task: LongTask,
): Promise<ImportAnalysis> {
  const rows = await mapRows(source, createSubtask(task, 0, 0.3));
  const datedRows = rows.filter(({ values }) => values.date && !values.skipReason);

  const evidence = createNotationEvidence();
  const missingInputs = new Set<ImportInput>();
  await processInBatches(createSubtask(task, 0.3, 1), datedRows, ROW_BATCH_SIZE, (batch) => {
    for (const { values } of batch) {
      addNotationEvidence(evidence, values);
      for (const input of listMissingInputs(values)) missingInputs.add(input);
    }
  });

  const notation = resolveNotation(evidence, source);
  const vehicles = listVehicles(datedRows);
  if (vehicles.length > 1) missingInputs.add('vehicle');
  if (!notation.dateOrder) missingInputs.add('dateOrder');
  if (notation.ambiguousNumber) missingInputs.add('decimalSeparator');

  return {
    format: source.format,
    rows,
    notation,
    vehicles,
    ignoredColumns: listIgnoredColumns(source),
    requiredInputs: INPUT_ORDER.filter((input) => missingInputs.has(input)),
    prefilledChoices: prefillChoices(notation, vehicles, preferences),
  };
}
