import type { CalendarDate } from '../dates/calendar-date';
import { roundReading } from '../decimal';
import { classifyReading, getMeterOffset, type MeterEvent } from '../readings/meter-history';
import { getTypedReading, type ServiceItem } from '../records/service-item';
import type { ServiceBaseline } from '../service-status';
import type { Meter } from '../units';

interface DatedReading {
  date: CalendarDate;
  lifetimeValue: number;
}

/** The latest linked entry's date, and for each meter the latest linked entry with a usable reading. */
export interface LatestCompletion extends Record<Meter, DatedReading | null> {
  date: CalendarDate | null;
}

/** Readings are in the terms of the meter in use, so one from a replaced meter can be negative. */
export interface ResolvedBaseline extends ServiceBaseline {
  isEstimated: boolean;
  /** The meters whose typed baseline is in use and was lowered by a correction. */
  correctedMeters: Meter[];
}

function isAtOrAfter(reading: DatedReading, otherReading: DatedReading): boolean {
  if (reading.date !== otherReading.date) return reading.date > otherReading.date;
  return reading.lifetimeValue >= otherReading.lifetimeValue;
}

function resolveMeterBaseline(
  item: ServiceItem,
  meter: Meter,
  completion: DatedReading | null,
  events: MeterEvent[],
): { value: number | null; isCorrected: boolean } {
  const toCurrentMeter = (lifetimeValue: number) =>
    roundReading(lifetimeValue - getMeterOffset(events));
  const completedBaseline = {
    value: completion && toCurrentMeter(completion.lifetimeValue),
    isCorrected: false,
  };
  const typedReading = getTypedReading(item, meter);
  if (!typedReading) return completedBaseline;

  const { date } = typedReading;
  const typed = classifyReading(typedReading, events);
  const lifetimeValue = typed.correctedLifetimeValue;
  const isReplaced =
    completion !== null &&
    (item.isBaselineEstimated || isAtOrAfter(completion, { date, lifetimeValue }));
  return isReplaced
    ? completedBaseline
    : { value: toCurrentMeter(lifetimeValue), isCorrected: typed.isCorrected };
}

/** Returns the latest, by date and then reading, of the typed baseline and the linked entries. */
export function resolveBaseline(
  item: ServiceItem,
  completion: LatestCompletion,
  events: Record<Meter, MeterEvent[]>,
): ResolvedBaseline {
  const odometer = resolveMeterBaseline(item, 'odometer', completion.odometer, events.odometer);
  const genHours = resolveMeterBaseline(item, 'genHours', completion.genHours, events.genHours);
  const correctedMeters: Meter[] = [];
  if (odometer.isCorrected && item.intervalDistance !== null) correctedMeters.push('odometer');
  if (genHours.isCorrected && item.intervalGenHours !== null) correctedMeters.push('genHours');

  const completedDate = completion.date ?? item.lastDoneDate;
  const isDateReplaced = item.isBaselineEstimated || completedDate > item.lastDoneDate;
  return {
    lastDoneDate: isDateReplaced ? completedDate : item.lastDoneDate,
    lastDoneOdometer: odometer.value,
    lastDoneGenHours: genHours.value,
    isEstimated: item.isBaselineEstimated && completion.date === null,
    correctedMeters,
  };
}
