import { getEntryMeter } from '../../readings/entry-readings';
import { classifyReading, type MeterEvent } from '../../readings/meter-history';
import { detectReadingChange } from '../../readings/reading-change';
import type { Coach } from '../../records/coach';
import type { Meter } from '../../units';
import type { ImportedRow } from './convert-rows';

export interface ReadingIncrease {
  meter: Meter;
  previousValue: number | null;
  nextValue: number;
  /** The row that holds `nextValue`. */
  lineNumber: number;
  isJump: boolean;
}

interface MeterState {
  meter: Meter;
  currentValue: number | null;
  events: MeterEvent[];
}

/** Returns how `rows` would raise the current reading, or null. Rows from a replaced meter cannot. */
export function findReadingIncrease(
  rows: ImportedRow[],
  coach: Coach,
  { meter, currentValue, events }: MeterState,
): ReadingIncrease | null {
  const currentMeterIndex = events.filter(({ source }) => source === 'replacement').length;
  let highest: { value: number; lineNumber: number } | null = null;
  for (const { row, fields } of rows) {
    const value = fields[meter];
    if (value === null || value <= (highest?.value ?? currentValue ?? -1)) continue;
    if (getEntryMeter(coach, fields, meter) !== meter) continue;
    const reading = { sequence: Infinity, source: 'entry', date: fields.date, value } as const;
    if (classifyReading(reading, events).meterIndex !== currentMeterIndex) continue;
    highest = { value, lineNumber: row.lineNumber };
  }
  if (!highest) return null;
  return {
    meter,
    previousValue: currentValue,
    nextValue: highest.value,
    lineNumber: highest.lineNumber,
    isJump: detectReadingChange(meter, coach.unit, currentValue, highest.value)?.kind === 'jump',
  };
}
