/** Places a reading on the meter that showed it, and applies later corrections to it. */
import { roundReading } from '../decimal';
import type { Reading, ReadingClassification } from '../records/reading';

/** A correction or replacement of one meter. Lists of events are ordered by date, then sequence. */
export type MeterEvent = Pick<Reading, 'sequence' | 'source' | 'date' | 'value' | 'replacedValue'>;

/** A stored reading, or a typed baseline, which is classified like the reading on an entry. */
type MeterValue = Pick<Reading, 'sequence' | 'source' | 'date' | 'value'>;

function listReplacements(events: MeterEvent[]): MeterEvent[] {
  return events.filter((event) => event.source === 'replacement');
}

/** Entries are saved in any order, so on the day of a replacement the nearer boundary value decides. */
export function isNearerNewMeter(
  value: number,
  oldMeterValue: number,
  newMeterValue: number,
): boolean {
  return Math.abs(value - newMeterValue) < Math.abs(value - oldMeterValue);
}

function isAfterReplacement(reading: MeterValue, replacement: MeterEvent): boolean {
  if (reading.date !== replacement.date) return reading.date > replacement.date;
  if (reading.source !== 'entry') return reading.sequence >= replacement.sequence;
  return isNearerNewMeter(reading.value, replacement.replacedValue ?? 0, replacement.value);
}

function getMeterIndex(reading: MeterValue, replacements: MeterEvent[]): number {
  const nextIndex = replacements.findIndex((event) => !isAfterReplacement(reading, event));
  return nextIndex === -1 ? replacements.length : nextIndex;
}

/** Returns what to add to a value of meter `meterIndex` (default: the one in use) to get its lifetime value. */
export function getMeterOffset(events: MeterEvent[], meterIndex = Infinity): number {
  const offset = listReplacements(events)
    .slice(0, meterIndex)
    .reduce((sum, event) => sum + (event.replacedValue ?? 0) - event.value, 0);
  return roundReading(offset);
}

/** `correctedLifetimeValue` is the lifetime value after the lowest correction that overrides it. */
export function classifyReading(
  reading: MeterValue,
  events: MeterEvent[],
): ReadingClassification & { correctedLifetimeValue: number } {
  const replacements = listReplacements(events);
  const meterIndex = getMeterIndex(reading, replacements);
  const offset = getMeterOffset(events, meterIndex);
  const laterCorrectionValues = events
    .filter((event) => event.source === 'correction' && event.sequence > reading.sequence)
    .filter((correction) => getMeterIndex(correction, replacements) === meterIndex)
    .map((correction) => correction.value);
  const correctedValue = Math.min(reading.value, ...laterCorrectionValues);

  return {
    meterIndex,
    lifetimeValue: roundReading(reading.value + offset),
    isCorrected: correctedValue < reading.value,
    correctedLifetimeValue: roundReading(correctedValue + offset),
  };
}
