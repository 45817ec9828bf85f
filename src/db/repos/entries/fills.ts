import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Fill } from '@/lib/fuel-economy';
import type { FuelKind } from '@/lib/records/log-entry';
import type { ReadingMeter } from '@/lib/records/reading';

import { queryRow, type SqlExecutor } from '../../database';

/** One coach's fills of one kind. */
export interface FillSequence {
  coachId: string;
  fuelKind: FuelKind | null;
  /** The meter that the fills' odometer readings belong to. */
  meter: ReadingMeter;
  /** The entry that a form is editing. Its stored version is left out. */
  excludedId?: string;
}

/** Binds `toParameters` as ?1 to ?3. */
const IS_IN_SEQUENCE = `fill.coachId = ?1 AND fill.type = 'fuel' AND fill.fuelKind IS ?2 AND fill.id IS NOT ?3`;
/** Binds the meter as ?4. */
const IS_FILL_READING = `reading.entryId = fill.id AND reading.meter = ?4 AND reading.isCorrected = 0`;

function toParameters({ coachId, fuelKind, excludedId }: FillSequence) {
  return [coachId, fuelKind, excludedId ?? null];
}

type FillTuple = [
  id: string,
  date: CalendarDate,
  odometer: number | null,
  fuelVolume: number | null,
  fuelVolumeUnit: Fill['fuelVolumeUnit'],
  isPartialFill: number,
  hasMissedFill: number,
];

/** Selects one JSON array, since the driver's cost for each row would dominate an all-time report. */
export async function listFills(
  db: SqlExecutor,
  sequence: FillSequence,
  from: CalendarDate,
  to: CalendarDate,
): Promise<Fill[]> {
  const row = await queryRow<{ fillsJson: string }>(
    db,
    `SELECT json_group_array(json_array(fill.id, fill.date, reading.lifetimeValue, fuelVolume,
       fuelVolumeUnit, isPartialFill, hasMissedFill)) AS fillsJson
     FROM log_entries AS fill INDEXED BY fills_by_date
     LEFT JOIN readings AS reading INDEXED BY readings_by_entry ON ${IS_FILL_READING}
     WHERE ${IS_IN_SEQUENCE} AND fill.date BETWEEN ?5 AND ?6`,
    [...toParameters(sequence), sequence.meter, from, to],
  );
  return (JSON.parse(row?.fillsJson ?? '[]') as FillTuple[]).map(
    ([id, date, odometer, fuelVolume, fuelVolumeUnit, isPartialFill, hasMissedFill]) => ({
      id,
      date,
      odometer,
      fuelVolume,
      fuelVolumeUnit,
      fuelKind: sequence.fuelKind,
      isPartialFill: isPartialFill === 1,
      hasMissedFill: hasMissedFill === 1,
    }),
  );
}

/** Resolves to the date of the last fill before `date` that drops a segment, or else of the first fill. */
async function findRestartDate(db: SqlExecutor, sequence: FillSequence, date: CalendarDate) {
  const row = await queryRow<{ restartDate: CalendarDate | null }>(
    db,
    `SELECT coalesce(
       (SELECT date FROM log_entries AS fill INDEXED BY fill_restarts
        WHERE ${IS_IN_SEQUENCE} AND (hasMissedFill OR fuelVolume IS NULL) AND date < ?4
        ORDER BY date DESC LIMIT 1),
       (SELECT date FROM log_entries AS fill INDEXED BY fills_by_date
        WHERE ${IS_IN_SEQUENCE} AND date < ?4 ORDER BY date LIMIT 1)
     ) AS restartDate`,
    [...toParameters(sequence), date],
  );
  return row?.restartDate ?? null;
}

function listYears(from: CalendarDate, to: CalendarDate): string[] {
  const firstYear = Number(from.slice(0, 4));
  const yearCount = Number(to.slice(0, 4)) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => String(firstYear + index));
}

/**
 * Resolves to the date on which the segment that is open at the start of `date` began, or to null.
 * A calculation from that date gives the same results from `date` on as one of the whole history.
 *
 * The segment starts at the highest full fill since the last restart. That is normally the latest
 * one, so the query takes its odometer as a lower bound and visits only the readings that reach it.
 */
export async function findSegmentStartDate(
  db: SqlExecutor,
  sequence: FillSequence,
  date: CalendarDate,
): Promise<CalendarDate | null> {
  const restartDate = await findRestartDate(db, sequence, date);
  if (restartDate === null) return null;
  const row = await queryRow<{ date: CalendarDate }>(
    db,
    `SELECT reading.date
     FROM readings AS reading INDEXED BY readings_by_year
     CROSS JOIN log_entries AS fill ON ${IS_FILL_READING}
     WHERE reading.coachId = ?1 AND substr(reading.date, 1, 4) IN (SELECT value FROM json_each(?7))
       AND reading.date >= ?5 AND reading.date < ?6
       AND ${IS_IN_SEQUENCE} AND NOT fill.isPartialFill
       AND reading.lifetimeValue >= (
         SELECT reading.lifetimeValue
         FROM log_entries AS fill INDEXED BY fills_by_date
         CROSS JOIN readings AS reading INDEXED BY readings_by_entry ON ${IS_FILL_READING}
         WHERE ${IS_IN_SEQUENCE} AND NOT fill.isPartialFill AND fill.date >= ?5 AND fill.date < ?6
         ORDER BY fill.date DESC LIMIT 1)
     ORDER BY reading.lifetimeValue DESC, reading.date LIMIT 1`,
    [
      ...toParameters(sequence),
      sequence.meter,
      restartDate,
      date,
      JSON.stringify(listYears(restartDate, date)),
    ],
  );
  return row?.date ?? null;
}
