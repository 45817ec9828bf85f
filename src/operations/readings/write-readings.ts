/** The writes that keep each reading's classification consistent. All run inside a transaction. */
import type { SqlExecutor } from '@/db/database';
import {
  deleteReadingRow,
  getLastReadingSequence,
  listMeterEvents,
  listMeterReadings,
  listReadingsAbove,
  listReadingsOfEntry,
  upsertReadings,
} from '@/db/repos/readings/readings';
import { listEntryReadings } from '@/lib/readings/entry-readings';
import { classifyReading, type MeterEvent } from '@/lib/readings/meter-history';
import type { Coach } from '@/lib/records/coach';
import type { LogEntryRecord } from '@/lib/records/log-entry';
import type { NewReading, Reading, ReadingMeter } from '@/lib/records/reading';

function toClassifiedReading(
  reading: NewReading & { sequence: number },
  events: MeterEvent[],
): Reading {
  const { meterIndex, lifetimeValue, isCorrected } = classifyReading(reading, events);
  return { ...reading, meterIndex, lifetimeValue, isCorrected };
}

/** `readings` are stored readings of one coach's `meter`. Only changed rows are written. */
async function reclassifyReadings(
  tx: SqlExecutor,
  coachId: string,
  meter: ReadingMeter,
  readings: Reading[],
) {
  const events = await listMeterEvents(tx, coachId, meter);
  const changedReadings = readings.flatMap((stored) => {
    const reading = toClassifiedReading(stored, events);
    const isUnchanged =
      reading.meterIndex === stored.meterIndex &&
      reading.lifetimeValue === stored.lifetimeValue &&
      reading.isCorrected === stored.isCorrected;
    return isUnchanged ? [] : reading;
  });
  await upsertReadings(tx, changedReadings);
}

async function reclassifyMeter(tx: SqlExecutor, coachId: string, meter: ReadingMeter) {
  await reclassifyReadings(tx, coachId, meter, await listMeterReadings(tx, coachId, meter));
}

export async function reclassifyDistances(tx: SqlExecutor, coachId: string): Promise<void> {
  await reclassifyMeter(tx, coachId, 'odometer');
  await reclassifyMeter(tx, coachId, 'towOdometer');
}

/** Updates the readings that `reading` affects, after it was inserted or deleted. */
async function reclassifyAffectedReadings(tx: SqlExecutor, reading: Reading) {
  const { coachId, meter, source } = reading;
  if (source === 'replacement') await reclassifyMeter(tx, coachId, meter);
  if (source === 'correction') {
    await reclassifyReadings(tx, coachId, meter, await listReadingsAbove(tx, reading));
  }
}

/** Saves readings of one coach in the given order, with consecutive sequences after the last one. */
export async function appendReadings(
  tx: SqlExecutor,
  coachId: string,
  newReadings: NewReading[],
): Promise<void> {
  if (newReadings.length === 0) return;
  const lastSequence = await getLastReadingSequence(tx);
  const events: Record<ReadingMeter, MeterEvent[]> = {
    odometer: await listMeterEvents(tx, coachId, 'odometer'),
    genHours: await listMeterEvents(tx, coachId, 'genHours'),
    towOdometer: [],
  };
  const readings = newReadings.map((reading, index) =>
    toClassifiedReading({ ...reading, sequence: lastSequence + index + 1 }, events[reading.meter]),
  );
  await upsertReadings(tx, readings);

  const eventReadings = readings.filter(
    ({ source }) => source === 'correction' || source === 'replacement',
  );
  for (const reading of eventReadings) await reclassifyAffectedReadings(tx, reading);
}

export async function removeReading(tx: SqlExecutor, reading: Reading): Promise<void> {
  await deleteReadingRow(tx, reading.sequence);
  await reclassifyAffectedReadings(tx, reading);
}

/** A reading whose value is unchanged keeps its sequence, so a correction still overrides it. */
export async function syncEntryReadings(
  tx: SqlExecutor,
  coach: Coach,
  entry: LogEntryRecord,
): Promise<void> {
  const isSameValue = (first: NewReading, second: NewReading) =>
    first.meter === second.meter && first.value === second.value;
  const storedReadings = await listReadingsOfEntry(tx, entry.id);
  const readings = listEntryReadings(coach, entry);

  for (const stored of storedReadings) {
    if (!readings.some((reading) => isSameValue(reading, stored))) {
      await removeReading(tx, stored);
    } else if (stored.date !== entry.date) {
      const events = await listMeterEvents(tx, coach.id, stored.meter);
      await upsertReadings(tx, [toClassifiedReading({ ...stored, date: entry.date }, events)]);
    }
  }
  const newReadings = readings.filter(
    (reading) => !storedReadings.some((stored) => isSameValue(reading, stored)),
  );
  await appendReadings(tx, coach.id, newReadings);
}
