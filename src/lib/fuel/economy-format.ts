import { formatFixed } from '../format/number-format';
import type { DistanceUnit, VolumeUnit } from '../units';

/** Economy follows the coach's distance unit, whichever unit the fuel was bought in. */
export const ECONOMY_UNITS: Record<DistanceUnit, { volumeUnit: VolumeUnit; label: string }> = {
  mi: { volumeUnit: 'gal', label: 'mpg' },
  km: { volumeUnit: 'L', label: 'km/L' },
};

/** Takes km/L, and returns `27.8 L/100 km`. */
export function formatConsumption(economy: number, locale: string): string {
  return `${formatFixed(100 / economy, locale, 1)} L/100 km`;
}

/** `8.4 mpg`, or `3.6 km/L (27.8 L/100 km)`. */
export function formatEconomy(economy: number, unit: DistanceUnit, locale: string): string {
  const text = `${formatFixed(economy, locale, 1)} ${ECONOMY_UNITS[unit].label}`;
  return unit === 'km' ? `${text} (${formatConsumption(economy, locale)})` : text;
}
