import type { Coach } from '../records/coach';
import { DISTANCE_UNITS, METERS, type DistanceUnit, type Meter } from '../units';

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { mi: 'Miles', km: 'Kilometers' };

export const DISTANCE_UNIT_OPTIONS = DISTANCE_UNITS.map((value) => ({
  value,
  label: DISTANCE_UNIT_LABELS[value],
}));

export function listCoachMeters({ hasGenerator }: Pick<Coach, 'hasGenerator'>): Meter[] {
  return METERS.filter((meter) => meter === 'odometer' || hasGenerator);
}

/** `Odometer`, `Generator hours`, or `Miles towed` for a towable, which has no odometer. */
export function getMeterLabel(meter: Meter, coach: Pick<Coach, 'isTowable' | 'unit'>): string {
  if (meter === 'genHours') return 'Generator hours';
  return coach.isTowable ? `${DISTANCE_UNIT_LABELS[coach.unit]} towed` : 'Odometer';
}

export function isTowedDistance(meter: Meter, { isTowable }: Pick<Coach, 'isTowable'>): boolean {
  return meter === 'odometer' && isTowable;
}

/** `Update reading`, or `Add miles towed` for a towable's distance. */
export function getUpdateLabel(meter: Meter, coach: Pick<Coach, 'isTowable' | 'unit'>): string {
  return isTowedDistance(meter, coach)
    ? `Add ${getMeterLabel(meter, coach).toLowerCase()}`
    : 'Update reading';
}
