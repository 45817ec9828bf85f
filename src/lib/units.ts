import { roundReading } from './decimal';
import { formatNumber } from './format/number-format';

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** US gallons or liters. */
export const VOLUME_UNITS = ['gal', 'L'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const METERS = ['odometer', 'genHours'] as const;
export type Meter = (typeof METERS)[number];

const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1.609344, km: 1 };
const LITERS_PER_UNIT: Record<VolumeUnit, number> = { gal: 3.785411784, L: 1 };

export function getDistanceFactor(from: DistanceUnit, to: DistanceUnit): number {
  return KILOMETERS_PER_UNIT[from] / KILOMETERS_PER_UNIT[to];
}

/** The result keeps one decimal, like every reading. */
export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  return roundReading(distance * getDistanceFactor(from, to));
}

export function convertVolume(volume: number, from: VolumeUnit, to: VolumeUnit): number {
  return from === to ? volume : (volume * LITERS_PER_UNIT[from]) / LITERS_PER_UNIT[to];
}

export function getMeterUnit(meter: Meter, unit: DistanceUnit): DistanceUnit | 'h' {
  return meter === 'odometer' ? unit : 'h';
}

/** `48,260 mi`, `412.6 h` */
export function formatReading(value: number, meter: Meter, unit: DistanceUnit, locale: string) {
  return `${formatNumber(value, locale)} ${getMeterUnit(meter, unit)}`;
}
