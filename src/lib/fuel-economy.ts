/** Fuel economy from full tank to full tank. docs/guide/reports.md states the rules. */
import { compareDates, type CalendarDate } from './dates/calendar-date';
import { roundReading } from './decimal';
import type { FuelKind } from './records/log-entry';
import { convertVolume, type VolumeUnit } from './units';

export interface Fill {
  id: string;
  date: CalendarDate;
  /** The lifetime value, which carries across a replaced meter. Null when absent or corrected. */
  odometer: number | null;
  fuelVolume: number | null;
  fuelVolumeUnit: VolumeUnit | null;
  fuelKind: FuelKind | null;
  isPartialFill: boolean;
  hasMissedFill: boolean;
}

/** The distance between two full fills, and all the fuel added after the first. */
export interface FuelSegment {
  /** The id and date are those of the fill that closes the segment. */
  fillId: string;
  date: CalendarDate;
  fuelKind: FuelKind | null;
  distance: number;
  volume: number;
  /** Distance per volume unit. */
  economy: number;
}

export interface FuelEconomy {
  /** Of every fuel kind, the earliest first. */
  segments: FuelSegment[];
  /** Fills whose odometer is not above the start of their segment. */
  outOfOrderFillIds: string[];
  /** The kind with the most volume, which `averageEconomy` describes. */
  primaryFuelKind: FuelKind | null;
  averageEconomy: number | null;
}

/** The kinds that have a sequence. Null is that of imported fills that name no kind. */
export const ENGINE_FUEL_KINDS = ['diesel', 'gas', null] as const;

/**
 * Within a date, a fill without an odometer is last. At one odometer, a partial fill precedes the
 * full one, and a larger fill a smaller one. The id, which an import regenerates, orders only duplicates.
 */
function compareFills(first: Fill, second: Fill): number {
  return (
    compareDates(first.date, second.date) ||
    (first.odometer ?? Number.MAX_VALUE) - (second.odometer ?? Number.MAX_VALUE) ||
    Number(second.isPartialFill) - Number(first.isPartialFill) ||
    Number(second.hasMissedFill) - Number(first.hasMissedFill) ||
    (second.fuelVolume ?? 0) - (first.fuelVolume ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

function getFillVolume({ fuelVolume, fuelVolumeUnit }: Fill, volumeUnit: VolumeUnit): number {
  return convertVolume(fuelVolume ?? 0, fuelVolumeUnit ?? volumeUnit, volumeUnit);
}

/** `fills` are of one kind, in the order of `compareFills`. */
function measureSequence(fills: Fill[], volumeUnit: VolumeUnit) {
  const segments: FuelSegment[] = [];
  const outOfOrderFillIds: string[] = [];
  let startOdometer: number | null = null;
  let volume = 0;

  for (const fill of fills) {
    const { id, date, fuelKind, odometer } = fill;
    if (fill.hasMissedFill || !fill.fuelVolume) startOdometer = null;
    volume += getFillVolume(fill, volumeUnit);

    if (odometer === null) continue;
    if (startOdometer !== null && odometer <= startOdometer) {
      outOfOrderFillIds.push(id);
      continue;
    }
    if (fill.isPartialFill) continue;

    if (startOdometer !== null) {
      const distance = roundReading(odometer - startOdometer);
      segments.push({ fillId: id, date, fuelKind, distance, volume, economy: distance / volume });
    }
    startOdometer = odometer;
    volume = 0;
  }
  return { segments, outOfOrderFillIds };
}

/** Returns total distance over total volume, or null without a segment. */
export function calculateAverageEconomy(segments: FuelSegment[]): number | null {
  if (segments.length === 0) return null;
  const distance = segments.reduce((sum, segment) => sum + segment.distance, 0);
  const volume = segments.reduce((sum, segment) => sum + segment.volume, 0);
  return distance / volume;
}

/**
 * Takes `fills` in any order. Fills before `fromDate` only open the first segments: they have no
 * result of their own, and do not count towards the primary kind.
 */
export function calculateFuelEconomy(
  fills: readonly Fill[],
  volumeUnit: VolumeUnit,
  fromDate: CalendarDate | null = null,
): FuelEconomy {
  const isReported = ({ date }: { date: CalendarDate }) => fromDate === null || date >= fromDate;
  const sequences = ENGINE_FUEL_KINDS.map((fuelKind) => {
    const kindFills = fills.filter((fill) => fill.fuelKind === fuelKind).sort(compareFills);
    const { segments, outOfOrderFillIds } = measureSequence(kindFills, volumeUnit);
    const totalVolume = kindFills
      .filter(isReported)
      .reduce((sum, fill) => sum + getFillVolume(fill, volumeUnit), 0);
    return { fuelKind, segments: segments.filter(isReported), outOfOrderFillIds, totalVolume };
  });
  const primary = sequences.reduce((largest, sequence) =>
    sequence.totalVolume > largest.totalVolume ? sequence : largest,
  );

  return {
    segments: sequences
      .flatMap(({ segments }) => segments)
      .sort((first, second) => compareDates(first.date, second.date)),
    outOfOrderFillIds: sequences.flatMap(({ outOfOrderFillIds }) => outOfOrderFillIds),
    primaryFuelKind: primary.fuelKind,
    averageEconomy: calculateAverageEconomy(primary.segments),
  };
}
