import type { Coach } from '../records/coach';
import type { CurrentReadings } from '../records/reading';
import type { ServiceItem } from '../records/service-item';
import {
  evaluateServiceItem,
  type CoachState,
  type ServiceEvaluation,
  type Trigger,
} from '../service-status';
import type { ResolvedBaseline } from './baseline';

export interface ScheduledItem extends ServiceEvaluation {
  item: ServiceItem;
  baseline: ResolvedBaseline;
  /** The triggering interval. */
  leadingTrigger: Trigger;
}

export interface ServiceSchedule {
  coach: Coach;
  readings: CurrentReadings;
  /** The most urgent first. */
  items: ScheduledItem[];
}

/** Returns null for an item that counts only hours on a coach without a generator. */
export function scheduleItem(
  coach: Coach,
  item: ServiceItem,
  baseline: ResolvedBaseline,
  state: CoachState,
): ScheduledItem | null {
  // Spreading `item` and `baseline` here was the costliest step of loading a schedule.
  const evaluation = evaluateServiceItem(
    {
      intervalDistance: item.intervalDistance,
      intervalMonths: item.intervalMonths,
      intervalGenHours: coach.hasGenerator ? item.intervalGenHours : null,
      soonDistance: item.soonDistance,
      soonDays: item.soonDays,
      soonGenHours: item.soonGenHours,
      lastDoneDate: baseline.lastDoneDate,
      lastDoneOdometer: baseline.lastDoneOdometer,
      lastDoneGenHours: baseline.lastDoneGenHours,
    },
    state,
  );
  const [leadingTrigger] = evaluation.triggers;
  return leadingTrigger ? { ...evaluation, item, baseline, leadingTrigger } : null;
}
