import { addMonths, countDaysBetween, type CalendarDate } from './dates/calendar-date';
import { roundReading } from './decimal';
import type { Meter } from './units';

/** From worst to best. */
export const SERVICE_STATUSES = ['overdue', 'dueSoon', 'ok'] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

export interface ServiceIntervals {
  intervalDistance: number | null;
  intervalMonths: number | null;
  intervalGenHours: number | null;
}

export interface ServiceThresholds {
  soonDistance: number;
  soonDays: number;
  soonGenHours: number;
}

export interface ServiceBaseline {
  lastDoneDate: CalendarDate;
  lastDoneOdometer: number | null;
  lastDoneGenHours: number | null;
}

export interface CoachState {
  odometer: number | null;
  genHours: number | null;
  today: CalendarDate;
}

interface TriggerProgress {
  status: ServiceStatus;
  /** In distance units, months or hours. */
  interval: number;
  /** In distance units, days or hours. Negative once the due value is passed. */
  remaining: number;
  /** The share of the interval that is used. It exceeds 1 once the due value is passed. */
  usedFraction: number;
}

export type Trigger = TriggerProgress &
  ({ kind: Meter; dueValue: number } | { kind: 'months'; dueDate: CalendarDate });

export interface ServiceEvaluation {
  status: ServiceStatus;
  nextDistance: number | null;
  nextDate: CalendarDate | null;
  nextHours: number | null;
  /** The most urgent first, so `triggers[0]` is the triggering interval. */
  triggers: Trigger[];
}

export function isStatusWorse(status: ServiceStatus, otherStatus: ServiceStatus): boolean {
  return SERVICE_STATUSES.indexOf(status) < SERVICE_STATUSES.indexOf(otherStatus);
}

/** Sorts by the worst status, then by the largest share of the interval used. */
export function compareUrgency(
  first: Pick<TriggerProgress, 'status' | 'usedFraction'>,
  second: Pick<TriggerProgress, 'status' | 'usedFraction'>,
): number {
  if (first.status !== second.status) return isStatusWorse(first.status, second.status) ? -1 : 1;
  return second.usedFraction - first.usedFraction;
}

function getTriggerStatus(remaining: number, threshold: number): ServiceStatus {
  if (remaining <= 0) return 'overdue';
  return remaining <= threshold ? 'dueSoon' : 'ok';
}

function evaluateMeterTrigger(
  kind: Meter,
  values: {
    interval: number | null;
    threshold: number;
    baseline: number | null;
    current: number | null;
  },
) {
  const { interval, threshold, baseline, current } = values;
  if (interval === null || baseline === null) return null;
  const dueValue = roundReading(baseline + interval);
  const remaining = roundReading(dueValue - (current ?? baseline));
  const status = getTriggerStatus(remaining, threshold);
  return { kind, dueValue, status, interval, remaining, usedFraction: 1 - remaining / interval };
}

function evaluateMonthsTrigger(
  item: ServiceIntervals & ServiceThresholds & ServiceBaseline,
  today: CalendarDate,
) {
  if (item.intervalMonths === null) return null;
  const dueDate = addMonths(item.lastDoneDate, item.intervalMonths);
  const remaining = countDaysBetween(today, dueDate);
  return {
    kind: 'months' as const,
    dueDate,
    status: getTriggerStatus(remaining, item.soonDays),
    interval: item.intervalMonths,
    remaining,
    usedFraction: 1 - remaining / countDaysBetween(item.lastDoneDate, dueDate),
  };
}

export function evaluateServiceItem(
  item: ServiceIntervals & ServiceThresholds & ServiceBaseline,
  { odometer, genHours, today }: CoachState,
): ServiceEvaluation {
  const distanceTrigger = evaluateMeterTrigger('odometer', {
    interval: item.intervalDistance,
    threshold: item.soonDistance,
    baseline: item.lastDoneOdometer,
    current: odometer,
  });
  const monthsTrigger = evaluateMonthsTrigger(item, today);
  const hoursTrigger = evaluateMeterTrigger('genHours', {
    interval: item.intervalGenHours,
    threshold: item.soonGenHours,
    baseline: item.lastDoneGenHours,
    current: genHours,
  });
  const triggers = [distanceTrigger, monthsTrigger, hoursTrigger]
    .filter((trigger) => trigger !== null)
    .sort(compareUrgency);

  return {
    status: triggers[0]?.status ?? 'ok',
    nextDistance: distanceTrigger?.dueValue ?? null,
    nextDate: monthsTrigger?.dueDate ?? null,
    nextHours: hoursTrigger?.dueValue ?? null,
    triggers,
  };
}

const DAYS_PER_MONTH = 30;

/** Returns 500, 30 and 25, or half of the interval where that is smaller. */
export function getDefaultThresholds(intervals: ServiceIntervals): ServiceThresholds {
  const { intervalDistance, intervalMonths, intervalGenHours } = intervals;
  const limitToHalf = (threshold: number, interval: number | null) =>
    interval === null ? threshold : Math.min(threshold, Math.floor(interval * 5) / 10);
  return {
    soonDistance: limitToHalf(500, intervalDistance),
    soonDays: limitToHalf(30, intervalMonths === null ? null : intervalMonths * DAYS_PER_MONTH),
    soonGenHours: limitToHalf(25, intervalGenHours),
  };
}
