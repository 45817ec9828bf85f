import type { Coach } from '../records/coach';
import type { LogEntryRecord } from '../records/log-entry';
import type { NewReading, ReadingMeter } from '../records/reading';
import { METERS, type Meter } from '../units';

/** Returns the meter that the `field` of an entry reads. */
export function getEntryMeter(
  coach: Pick<Coach, 'isTowable'>,
  entry: Pick<LogEntryRecord, 'type'>,
  field: Meter,
): ReadingMeter {
  return field === 'odometer' && coach.isTowable && entry.type === 'fuel' ? 'towOdometer' : field;
}

export function listEntryReadings(
  coach: Pick<Coach, 'isTowable'>,
  entry: LogEntryRecord,
): NewReading[] {
  return METERS.flatMap((field) => {
    const value = entry[field];
    if (value === null) return [];
    return {
      coachId: entry.coachId,
      meter: getEntryMeter(coach, entry, field),
      source: 'entry',
      date: entry.date,
      value,
      replacedValue: null,
      entryId: entry.id,
    };
  });
}
