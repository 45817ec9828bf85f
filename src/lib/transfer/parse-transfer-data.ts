import isEqual from 'lodash.isequal';
import { z } from 'zod';

import { assertReadable } from '../archive/archive-error';
import { assertSameNames, parseJson, parseValue } from '../archive/manifest';
import { createSubtask, mapInBatches, type LongTask } from '../tasks/long-task';
import {
  countTransferRecords,
  TRANSFER_DATA_NAME,
  transferAttachmentSchema,
  transferCoachSchema,
  transferEntrySchema,
  transferItemSchema,
  type TransferData,
  type TransferManifest,
} from './transfer-format';

/** The lists are validated afterwards in batches, so that the screen stays responsive. */
const outlineSchema = transferCoachSchema.extend({
  serviceItems: z.array(z.unknown()),
  entries: z.array(z.unknown()),
  attachments: z.array(z.unknown()),
});

function collectUniqueIds(records: { id: string }[], listName: string): Set<string> {
  const ids = new Set(records.map(({ id }) => id));
  assertReadable(ids.size === records.length, `List name=${listName} repeats an id`);
  return ids;
}

function assertReferences({ serviceItems, entries, attachments, meterEvents }: TransferData) {
  const itemIds = collectUniqueIds(serviceItems, 'serviceItems');
  const entryIds = collectUniqueIds(entries, 'entries');

  for (const { id, type, completedItems } of entries) {
    for (const { serviceItemId } of completedItems) {
      assertReadable(
        type === 'maintenance' && (serviceItemId === null || itemIds.has(serviceItemId)),
        `Entry id=${id} type=${type} cannot complete serviceItemId=${serviceItemId}`,
      );
    }
  }
  for (const { memberName, entryId } of attachments) {
    assertReadable(
      entryId === null || entryIds.has(entryId),
      `Attachment memberName=${memberName} refers to unknown entryId=${entryId}`,
    );
  }
  for (const { id, priorEventCounts } of [...serviceItems, ...entries]) {
    assertReadable(
      Math.max(priorEventCounts.odometer, priorEventCounts.genHours) <= meterEvents.length,
      `Record id=${id} has priorEventCounts above the event count=${meterEvents.length}`,
    );
  }
}

function assertMatchesManifest(data: TransferData, manifest: TransferManifest) {
  assertReadable(isEqual(data.coach, manifest.coach), 'manifest.coach differs from data.coach');
  assertReadable(
    isEqual(countTransferRecords(data), manifest.counts),
    'manifest.counts differs from the records in data.json',
  );
  assertSameNames(
    manifest.members.map(({ name }) => name),
    [TRANSFER_DATA_NAME, ...data.attachments.map(({ memberName }) => memberName)],
  );
}

/** Validates every field and reference of `data.json`, and its agreement with `manifest`. */
export async function parseTransferData(
  bytes: Uint8Array,
  manifest: TransferManifest,
  task: LongTask,
): Promise<TransferData> {
  const outline = parseJson(outlineSchema, bytes, TRANSFER_DATA_NAME);
  const data: TransferData = {
    ...outline,
    serviceItems: await mapInBatches(createSubtask(task, 0, 0.05), outline.serviceItems, (item) =>
      parseValue(transferItemSchema, item, 'Service item'),
    ),
    entries: await mapInBatches(createSubtask(task, 0.05, 0.9), outline.entries, (entry) =>
      parseValue(transferEntrySchema, entry, 'Entry'),
    ),
    attachments: await mapInBatches(createSubtask(task, 0.9, 1), outline.attachments, (file) =>
      parseValue(transferAttachmentSchema, file, 'Attachment'),
    ),
  };
  assertReferences(data);
  assertMatchesManifest(data, manifest);
  return data;
}
