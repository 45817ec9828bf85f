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
  const intervalGenHours = coach.hasGenerator ? item.intervalGenHours : null;
  const evaluation = evaluateServiceItem({ ...item, ...baseline, intervalGenHours }, state);
  const [leadingTrigger] = evaluation.triggers;
  return leadingTrigger ? { ...evaluation, item, baseline, leadingTrigger } : null;
}
