import type { CalendarDate } from '../dates/calendar-date';
import type { Meter } from '../units';

/** `towOdometer` is the odometer on a towable's fuel entries. It counts only for fuel economy. */
export type ReadingMeter = Meter | 'towOdometer';

export type ReadingSource = 'manual' | 'entry' | 'correction' | 'replacement';

export interface NewReading {
  coachId: string;
  meter: ReadingMeter;
  source: ReadingSource;
  date: CalendarDate;
  /** As the meter showed it. For a replacement, the first value of the new meter. */
  value: number;
  /** For a replacement, the last value of the old meter. Otherwise null. */
  replacedValue: number | null;
  entryId: string | null;
}

/** Derived from the meter's corrections and replacements by `classifyReading`. */
export interface ReadingClassification {
  /** 0 for the original meter, 1 for its first replacement, and so on. */
  meterIndex: number;
  /** `value` plus the usage that earlier meters recorded. */
  lifetimeValue: number;
  isCorrected: boolean;
}

export interface Reading extends NewReading, ReadingClassification {
  /** The primary key. It increases in the order that readings are saved. */
  sequence: number;
}

/** Null for a meter without a reading. */
export type CurrentReadings = Record<Meter, Reading | null>;
