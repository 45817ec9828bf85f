import type { Coach, CoachFields } from '@/lib/records/coach';
import type { CurrentReadings, Reading } from '@/lib/records/reading';
import type { Meter } from '@/lib/units';

import { buildCoach, TODAY } from './builders';

export function buildStoredCoach(overrides: Partial<CoachFields> = {}): Coach {
  return { ...buildCoach(overrides), id: 'coach', createdAt: '2026-01-01T00:00:00.000Z' };
}

export function buildReading(
  meter: Meter,
  value: number,
  overrides: Partial<Reading> = {},
): Reading {
  return {
    sequence: 1,
    coachId: 'coach',
    meter,
    source: 'manual',
    date: TODAY,
    value,
    replacedValue: null,
    entryId: null,
    meterIndex: 0,
    lifetimeValue: value,
    isCorrected: false,
    ...overrides,
  };
}

/** 14,000 mi and 300 h. */
export function buildCurrentReadings(overrides: Partial<CurrentReadings> = {}): CurrentReadings {
  return {
    odometer: buildReading('odometer', 14_000),
    genHours: buildReading('genHours', 300),
    ...overrides,
  };
}
