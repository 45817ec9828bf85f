import type { MeterEvent } from '@/lib/readings/meter-history';
import type { CurrentReadings, Reading, ReadingMeter } from '@/lib/records/reading';
import type { Meter } from '@/lib/units';
import type { SqlValue } from '@/services/types';

import { queryRow, type SqlExecutor } from '../../database';
import { insertRows, type RowOf } from '../../rows';

const COLUMNS = [
  'sequence',
  'coachId',
  'meter',
  'source',
  'date',
  'value',
  'replacedValue',
  'entryId',
  'meterIndex',
  'lifetimeValue',
  'isCorrected',
] as const;

/** `clauses` is the SQL after `FROM readings`. */
export async function queryReadings(
  db: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Reading[]> {
  const rows = await db.query<RowOf<Reading>>(`SELECT * FROM readings ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, isCorrected: row.isCorrected === 1 }));
}

export async function findReading(db: SqlExecutor, sequence: number): Promise<Reading | null> {
  const [reading] = await queryReadings(db, 'WHERE sequence = ?', [sequence]);
  return reading ?? null;
}

/** The current reading is the highest uncorrected one on the meter in use. */
export async function findCurrentReading(
  db: SqlExecutor,
  coachId: string,
  meter: Meter,
): Promise<Reading | null> {
  const [reading] = await queryReadings(
    db,
    `WHERE coachId = ? AND meter = ? AND isCorrected = 0
     ORDER BY meterIndex DESC, value DESC, date DESC LIMIT 1`,
    [coachId, meter],
  );
  return reading ?? null;
}

export async function getCurrentReadings(
  db: SqlExecutor,
  coachId: string,
): Promise<CurrentReadings> {
  return {
    odometer: await findCurrentReading(db, coachId, 'odometer'),
    genHours: await findCurrentReading(db, coachId, 'genHours'),
  };
}

export function listMeterEvents(
  db: SqlExecutor,
  coachId: string,
  meter: ReadingMeter,
): Promise<MeterEvent[]> {
  return db.query(
    `SELECT sequence, source, date, value, replacedValue FROM readings INDEXED BY meter_events
     WHERE coachId = ? AND meter = ? AND source IN ('correction', 'replacement')
     ORDER BY date, sequence`,
    [coachId, meter],
  );
}

export function listMeterReadings(db: SqlExecutor, coachId: string, meter: ReadingMeter) {
  return queryReadings(db, 'WHERE coachId = ? AND meter = ?', [coachId, meter]);
}

/** Lists the readings that a correction can override: the higher ones on the same meter. */
export function listReadingsAbove(db: SqlExecutor, { coachId, meter, meterIndex, value }: Reading) {
  return queryReadings(
    db,
    'WHERE coachId = ? AND meter = ? AND isCorrected IN (0, 1) AND meterIndex = ? AND value > ?',
    [coachId, meter, meterIndex, value],
  );
}

export function listReadingsOfEntry(db: SqlExecutor, entryId: string) {
  return queryReadings(db, 'WHERE entryId = ?', [entryId]);
}

export async function countCorrectedEntryReadings(
  db: SqlExecutor,
  coachId: string,
  meter: Meter,
): Promise<number> {
  const row = await queryRow<{ readingCount: number }>(
    db,
    `SELECT count(entryId) AS readingCount FROM readings
     WHERE coachId = ? AND meter = ? AND isCorrected = 1`,
    [coachId, meter],
  );
  return row?.readingCount ?? 0;
}

/** Resolves to the highest sequence ever assigned, including those of deleted readings. */
export async function getLastReadingSequence(db: SqlExecutor): Promise<number> {
  const row = await queryRow<{ seq: number }>(
    db,
    "SELECT seq FROM sqlite_sequence WHERE name = 'readings'",
  );
  return row?.seq ?? 0;
}

export function upsertReadings(db: SqlExecutor, readings: Reading[]): Promise<void> {
  return insertRows(db, 'readings', COLUMNS, readings, 'sequence');
}

export async function deleteReadingRow(db: SqlExecutor, sequence: number): Promise<void> {
  await db.query('DELETE FROM readings WHERE sequence = ?', [sequence]);
}

/** Moves the odometer readings of the coach's fuel entries to `meter`. */
export async function moveFuelReadings(
  db: SqlExecutor,
  coachId: string,
  meter: 'odometer' | 'towOdometer',
): Promise<void> {
  await db.query(
    `UPDATE readings SET meter = ?2
     WHERE meter <> 'genHours'
       AND entryId IN (SELECT id FROM log_entries WHERE coachId = ?1 AND type = 'fuel')`,
    [coachId, meter],
  );
}
