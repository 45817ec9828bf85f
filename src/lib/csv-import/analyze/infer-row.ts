/** What a row says about itself. Each function returns undefined where the owner must be asked. */
import type { EntryType, FuelKind } from '../../records/log-entry';
import type { DistanceUnit } from '../../units';
import { splitNumberCell } from '../cells/numbers';
import {
  findDistanceUnit,
  findEntryType,
  findFuelKind,
  findVolumeUnit,
  type ImportVolumeUnit,
} from '../cells/words';
import type { RowValues } from '../types';

export function isNonZero(text: string | undefined): boolean {
  return /[1-9]/.test(text ?? '');
}

function getMark(text: string | undefined): string | undefined {
  return splitNumberCell(text ?? '')?.mark;
}

export function inferEntryType(values: RowValues): EntryType | undefined {
  const namedType = findEntryType(values.type) ?? findEntryType(values.category);
  if (namedType) return namedType;
  if (isNonZero(values.fuelVolume) || findFuelKind(values.fuelKind)) return 'fuel';
  if (isNonZero(values.nights)) return 'campground';
  if (values.serviceItems) return 'maintenance';
  return values.type || values.category ? 'expense' : undefined;
}

export function inferFuelKind({ fuelKind, type, category }: RowValues): FuelKind | undefined {
  // As a category, "Gas" is what many owners call any fuel.
  const namedKinds = [findFuelKind(type), findFuelKind(category)];
  return findFuelKind(fuelKind) ?? namedKinds.find((kind) => kind && kind !== 'gas');
}

export function inferDistanceUnit(values: RowValues): DistanceUnit | undefined {
  return findDistanceUnit(getMark(values.odometer)) ?? findDistanceUnit(values.distanceUnit);
}

export function inferVolumeUnit(values: RowValues): ImportVolumeUnit | undefined {
  return findVolumeUnit(getMark(values.fuelVolume)) ?? findVolumeUnit(values.volumeUnit);
}
