import type { SqlExecutor } from '@/db/database';
import { upsertCoach } from '@/db/repos/coaches';
import { upsertLogEntries } from '@/db/repos/entries/log-entries';
import { getLastReadingSequence } from '@/db/repos/readings/readings';
import { upsertServiceItems } from '@/db/repos/service/service-items';
import { getEntryMeter } from '@/lib/readings/entry-readings';
import type { Coach } from '@/lib/records/coach';
import type { NewReading } from '@/lib/records/reading';
import { createSubtask, processInBatches, type LongTask } from '@/lib/tasks/long-task';
import type { TransferData, TransferEntry } from '@/lib/transfer/transfer-format';
import { METERS, type Meter } from '@/lib/units';

import { appendReadings } from '../readings/write-readings';

const BATCH_SIZE = 250;

/** Returns the fresh id of the record that has `fileId` in the transfer file. */
export type IdResolver = (list: 'item' | 'entry', fileId: string) => string;

interface ImportTarget {
  tx: SqlExecutor;
  coach: Coach;
  resolveId: IdResolver;
}

function toEntryRecord({ coach, resolveId }: ImportTarget, entry: TransferEntry) {
  return {
    ...entry,
    id: resolveId('entry', entry.id),
    coachId: coach.id,
    isFromPreviousOwner: true,
    completedItems: entry.completedItems.map(({ serviceItemId, name }) => ({
      serviceItemId: serviceItemId === null ? null : resolveId('item', serviceItemId),
      name,
    })),
  };
}

/** Element N holds the entry readings that were saved after exactly N of the meter events. */
function groupEntryReadings({ coach, resolveId }: ImportTarget, data: TransferData) {
  const groups = Array.from({ length: data.meterEvents.length + 1 }, (): NewReading[] => []);
  for (const entry of data.entries) {
    for (const field of METERS) {
      const value = entry[field];
      if (value === null) continue;
      groups[entry.priorEventCounts[field]]?.push({
        coachId: coach.id,
        meter: getEntryMeter(coach, entry, field),
        source: 'entry',
        date: entry.date,
        value,
        replacedValue: null,
        entryId: resolveId('entry', entry.id),
      });
    }
  }
  return groups;
}

function listCurrentReadings(coachId: string, { currentReadings }: TransferData): NewReading[] {
  return METERS.flatMap((meter) => {
    const { date, [meter]: value } = currentReadings;
    if (value === null) return [];
    return { coachId, meter, source: 'manual', date, value, replacedValue: null, entryId: null };
  });
}

/**
 * Saves readings and events in the seller's order, so that each correction overrides the same
 * readings. Element N of the result is a sequence that follows exactly N of the events.
 */
async function replayReadings(target: ImportTarget, data: TransferData, task: LongTask) {
  const { tx, coach } = target;
  const groups = groupEntryReadings(target, data);
  const sequences: number[] = [];
  for (const [index, group] of groups.entries()) {
    const groupTask = createSubtask(task, index / groups.length, (index + 1) / groups.length);
    await processInBatches(groupTask, group, BATCH_SIZE, (batch) =>
      appendReadings(tx, coach.id, batch),
    );
    sequences.push(await getLastReadingSequence(tx));
    const event = data.meterEvents[index];
    if (event) await appendReadings(tx, coach.id, [{ ...event, coachId: coach.id, entryId: null }]);
  }
  await appendReadings(tx, coach.id, listCurrentReadings(coach.id, data));
  return sequences;
}

function upsertItems(
  { tx, coach, resolveId }: ImportTarget,
  { serviceItems }: TransferData,
  sequences: number[],
) {
  const items = serviceItems.map((item) => {
    const getSequence = (meter: Meter) => sequences[item.priorEventCounts[meter]] ?? 0;
    return {
      ...item,
      id: resolveId('item', item.id),
      coachId: coach.id,
      odometerSequence: getSequence('odometer'),
      genHoursSequence: getSequence('genHours'),
      notifiedStatus: null,
    };
  });
  return upsertServiceItems(tx, items);
}

/** Writes the coach with its items, entries and readings, inside the caller's transaction. */
export async function insertTransferRecords(
  target: ImportTarget,
  data: TransferData,
  task: LongTask,
): Promise<void> {
  await upsertCoach(target.tx, target.coach);
  // Entries refer to the items, whose sequences are known only once the readings are saved.
  await upsertItems(target, data, []);
  await processInBatches(createSubtask(task, 0, 0.7), data.entries, BATCH_SIZE, (batch) =>
    upsertLogEntries(
      target.tx,
      batch.map((entry) => toEntryRecord(target, entry)),
    ),
  );
  const sequences = await replayReadings(target, data, createSubtask(task, 0.7, 1));
  await upsertItems(target, data, sequences);
}
