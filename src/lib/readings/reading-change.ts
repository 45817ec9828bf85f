import { roundReading } from '../decimal';
import { getMeterUnit, type DistanceUnit, type Meter } from '../units';

/** A change of a current reading that the owner confirms before it is saved. */
export interface ReadingChange {
  meter: Meter;
  kind: 'decrease' | 'jump';
  previousValue: number;
  /** Null when no reading remains. */
  nextValue: number | null;
}

const JUMP_THRESHOLDS = { mi: 10_000, km: 16_000, h: 1_000 };

/** Returns null for a change that needs no confirmation. */
export function detectReadingChange(
  meter: Meter,
  unit: DistanceUnit,
  previousValue: number | null,
  nextValue: number | null,
): ReadingChange | null {
  if (previousValue === null) return null;
  if (nextValue === null || nextValue < previousValue) {
    return { meter, kind: 'decrease', previousValue, nextValue };
  }
  const isJump =
    roundReading(nextValue - previousValue) > JUMP_THRESHOLDS[getMeterUnit(meter, unit)];
  return isJump ? { meter, kind: 'jump', previousValue, nextValue } : null;
}
