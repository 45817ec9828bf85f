import { getFileExtension } from '../attachments/file-type';
import type { CalendarDate } from '../dates/calendar-date';
import type { Attachment } from '../records/attachment';
import type { Coach } from '../records/coach';
import type { LogEntry } from '../records/log-entry';
import type { CurrentReadings, Reading } from '../records/reading';
import type { ServiceItem } from '../records/service-item';
import { mapInBatches, type LongTask } from '../tasks/long-task';
import type { Meter } from '../units';
import {
  transferAttachmentSchema,
  transferCoachSchema,
  transferEntrySchema,
  transferItemSchema,
  type TransferData,
} from './transfer-format';
import { countPriorEvents, getBaselineSequences, selectMeterEvents } from './transfer-meter-events';

/** `entries`, `entryReadings` and `attachments` hold only what the seller included. */
export interface TransferRecords {
  coach: Coach;
  currentReadings: CurrentReadings;
  /** Corrections and replacements, ordered by date and then sequence. */
  meterEvents: Reading[];
  items: ServiceItem[];
  entries: LogEntry[];
  entryReadings: Reading[];
  attachments: Attachment[];
}

export function getMemberName({ mime }: Attachment, index: number): string {
  return `attachments/${index + 1}.${getFileExtension(mime)}`;
}

/** Numbers the records, so that the file holds no id from the seller's phone. */
function createFileIds(prefix: string, records: { id: string }[]): Map<string, string> {
  return new Map(records.map(({ id }, index) => [id, `${prefix}-${index + 1}`]));
}

function groupSequencesByEntry(entryReadings: Reading[]) {
  const sequencesByEntry = new Map<string | null, Partial<Record<Meter, number>>>();
  for (const { entryId, meter, sequence } of entryReadings) {
    sequencesByEntry.set(entryId, { ...sequencesByEntry.get(entryId), [meter]: sequence });
  }
  return sequencesByEntry;
}

/** Every record passes through its schema, which drops the fields that it does not list. */
export async function buildTransferData(
  records: TransferRecords,
  today: CalendarDate,
  task: LongTask,
): Promise<TransferData> {
  const { coach, currentReadings, items, entries, entryReadings, attachments } = records;
  const meterEvents = selectMeterEvents(records.meterEvents, entryReadings, items);
  const itemIds = createFileIds('item', items);
  const entryIds = createFileIds('entry', entries);
  const sequencesByEntry = groupSequencesByEntry(entryReadings);

  const toTransferItem = (item: ServiceItem) =>
    transferItemSchema.parse({
      ...item,
      id: itemIds.get(item.id),
      priorEventCounts: countPriorEvents(meterEvents, getBaselineSequences(item)),
    });
  const toTransferEntry = (entry: LogEntry) =>
    transferEntrySchema.parse({
      ...entry,
      id: entryIds.get(entry.id),
      completedItems: entry.completedItems.map(({ serviceItemId, name }) => ({
        serviceItemId: serviceItemId && itemIds.get(serviceItemId),
        name,
      })),
      priorEventCounts: countPriorEvents(meterEvents, sequencesByEntry.get(entry.id) ?? {}),
    });
  const toTransferAttachment = (attachment: Attachment, index: number) =>
    transferAttachmentSchema.parse({
      ...attachment,
      memberName: getMemberName(attachment, index),
      entryId: attachment.parentType === 'entry' ? entryIds.get(attachment.parentId) : null,
    });

  return {
    ...transferCoachSchema.parse({
      coach,
      currentReadings: {
        // A reading's own date could be that of an excluded entry. A date before a replacement
        // would put the reading on the old meter.
        date: meterEvents.reduce((latest, { date }) => (date > latest ? date : latest), today),
        odometer: currentReadings.odometer?.value ?? null,
        genHours: currentReadings.genHours?.value ?? null,
      },
      meterEvents,
    }),
    serviceItems: items.map(toTransferItem),
    entries: await mapInBatches(task, entries, toTransferEntry),
    attachments: attachments.map(toTransferAttachment),
  };
}
