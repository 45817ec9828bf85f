import type { Coach } from '../records/coach';
import { METERS, type DistanceUnit, type Meter } from '../units';

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { mi: 'Miles', km: 'Kilometres' };

export function listCoachMeters({ hasGenerator }: Pick<Coach, 'hasGenerator'>): Meter[] {
  return METERS.filter((meter) => meter === 'odometer' || hasGenerator);
}

/** `Odometer`, `Generator hours`, or `Miles towed` for a towable, which has no odometer. */
export function getMeterLabel(meter: Meter, coach: Pick<Coach, 'isTowable' | 'unit'>): string {
  if (meter === 'genHours') return 'Generator hours';
  return coach.isTowable ? `${DISTANCE_UNIT_LABELS[coach.unit]} towed` : 'Odometer';
}
