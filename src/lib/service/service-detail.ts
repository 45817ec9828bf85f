import type { CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../format/date-format';
import type { MeterEvent } from '../readings/meter-history';
import type { Coach } from '../records/coach';
import type { LogEntry } from '../records/log-entry';
import type { CurrentReadings } from '../records/reading';
import type { ServiceItem } from '../records/service-item';
import type { Trigger } from '../service-status';
import { formatReading, METERS, type DistanceUnit, type Meter } from '../units';
import type { ScheduledItem } from './schedule';

/** What a baseline is checked against. */
export interface CoachMeters {
  coach: Coach;
  readings: CurrentReadings;
  events: Record<Meter, MeterEvent[]>;
}

export interface ServiceDetail extends CoachMeters {
  scheduled: ScheduledItem;
  forecasts: Partial<Record<Meter, CalendarDate | null>>;
  /** The latest completions, the latest first. */
  history: LogEntry[];
  completionCount: number;
  /** The linked entry that is the baseline in use, or null while the typed baseline is. */
  baselineEntry: LogEntry | null;
}

/** Whether `entry` replaces the typed baseline: it is later by date and then reading, or ties. */
export function isBaselineReplacedBy(item: ServiceItem, entry: LogEntry): boolean {
  if (item.isBaselineEstimated) return true;
  if (entry.date !== item.lastDoneDate) return entry.date > item.lastDoneDate;
  const typedReadings = { odometer: item.lastDoneOdometer, genHours: item.lastDoneGenHours };
  return METERS.every((meter) => (entry[meter] ?? Infinity) >= (typedReadings[meter] ?? 0));
}

/** `At 48,600 mi`, `On Mar 2, 2027` */
export function formatDuePoint(trigger: Trigger, unit: DistanceUnit, locale: string): string {
  if (trigger.kind === 'months') return `On ${formatDate(trigger.dueDate)}`;
  if (trigger.dueValue < 0) return 'Before the meter was replaced';
  return `At ${formatReading(trigger.dueValue, trigger.kind, unit, locale)}`;
}

/**
 * Returns the baseline of each meter that the item counts: `33,600 mi`. After a replacement the
 * meter in use may never have shown that value, so the usage since then is given: `50 h ago`.
 */
export function listBaselineReadings(detail: ServiceDetail, locale: string): string[] {
  const { coach, readings, scheduled } = detail;
  return METERS.flatMap((meter) => {
    const trigger = scheduled.triggers.find(({ kind }) => kind === meter);
    if (!trigger || trigger.kind === 'months') return [];
    const format = (value: number) => formatReading(value, meter, coach.unit, locale);
    const isMeterReplaced = (readings[meter]?.meterIndex ?? 0) > 0;
    return isMeterReplaced
      ? `${format(trigger.interval - trigger.remaining)} ago`
      : format(trigger.dueValue - trigger.interval);
  });
}
