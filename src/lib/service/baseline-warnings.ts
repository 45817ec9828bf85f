import { METERS, type Meter } from '../units';
import type { ScheduledItem } from './schedule';

export interface BaselineWarning {
  meter: Meter;
  title: string;
  message: string;
}

const TITLES: Record<Meter, string> = { odometer: 'Check odometer', genHours: 'Check hours' };
const CORRECTED_MESSAGE =
  'The last-done reading is above a correction you made later, so this item counts from the corrected reading.';
const ABOVE_CURRENT_MESSAGE =
  'The last-done reading is above the current one. Fix it here, or update the reading on the Dashboard.';

/** Lists the counted meters whose baseline was lowered by a correction or exceeds the current reading. */
export function listBaselineWarnings({ baseline, triggers }: ScheduledItem): BaselineWarning[] {
  return METERS.flatMap((meter) => {
    const trigger = triggers.find(({ kind }) => kind === meter);
    if (!trigger) return [];
    const title = TITLES[meter];
    if (trigger.remaining > trigger.interval)
      return { meter, title, message: ABOVE_CURRENT_MESSAGE };
    return baseline.correctedMeters.includes(meter)
      ? { meter, title, message: CORRECTED_MESSAGE }
      : [];
  });
}
