/** The schemas of a transfer file, version 1. They are also the list of the fields that may leave. */
import { z } from 'zod';

import { TRANSFER_FORMAT } from '../archive/archive-kind';
import { archivedAttachmentSchema } from '../archive/attachment-schema';
import { listedMemberSchema } from '../archive/manifest';
import { coachFieldsSchema } from '../records/coach';
import { dateField, readingField } from '../records/fields';
import { ENTRY_TYPES, logEntryFieldsSchema, type EntryType } from '../records/log-entry';
import { serviceItemFieldsSchema } from '../records/service-item';
import { METERS } from '../units';

export const TRANSFER_DATA_NAME = 'data.json';

/** Each event reclassifies the readings before it, so the count bounds the time of an import. */
const MAX_METER_EVENT_COUNT = 500;

const countField = z.int().min(0);

/** For each meter, how many of `meterEvents` had been saved when the record's value was entered. */
const eventCountsSchema = z.object({ odometer: countField, genHours: countField });

const meterEventSchema = z
  .object({
    meter: z.enum(METERS),
    source: z.enum(['correction', 'replacement']),
    date: dateField,
    value: readingField,
    replacedValue: readingField.nullable(),
  })
  .refine((event) => (event.source === 'replacement') === (event.replacedValue !== null));

export const transferItemSchema = serviceItemFieldsSchema.safeExtend({
  id: z.string(),
  priorEventCounts: eventCountsSchema,
});

export const transferEntrySchema = logEntryFieldsSchema.extend({
  id: z.string(),
  priorEventCounts: eventCountsSchema,
});

export const transferAttachmentSchema = archivedAttachmentSchema.extend({
  memberName: z.string().regex(/^attachments\/\d+\.(jpg|pdf)$/),
  /** Null for a coach document. */
  entryId: z.string().nullable(),
});

/** The properties of `data.json` apart from its three lists of records. */
export const transferCoachSchema = z.object({
  coach: coachFieldsSchema,
  currentReadings: z.object({
    date: dateField,
    odometer: readingField.nullable(),
    genHours: readingField.nullable(),
  }),
  meterEvents: z.array(meterEventSchema).max(MAX_METER_EVENT_COUNT),
});

export const transferManifestSchema = z.object({
  format: z.literal(TRANSFER_FORMAT),
  formatVersion: z.literal(1),
  createdAt: z.iso.datetime(),
  coach: coachFieldsSchema,
  counts: z.object({
    serviceItems: countField,
    entries: z.record(z.enum(ENTRY_TYPES), countField),
    attachments: countField,
    documents: countField,
  }),
  members: z.array(listedMemberSchema),
});

export type TransferEntry = z.infer<typeof transferEntrySchema>;
export type TransferManifest = z.infer<typeof transferManifestSchema>;

export interface TransferData extends z.infer<typeof transferCoachSchema> {
  serviceItems: z.infer<typeof transferItemSchema>[];
  entries: TransferEntry[];
  attachments: z.infer<typeof transferAttachmentSchema>[];
}

export function createEmptyEntryCounts(): Record<EntryType, number> {
  return { maintenance: 0, fuel: 0, campground: 0, restaurant: 0, expense: 0 };
}

export function countTransferRecords(data: TransferData): TransferManifest['counts'] {
  const entries = createEmptyEntryCounts();
  for (const { type } of data.entries) entries[type]++;
  const documents = data.attachments.filter(({ entryId }) => entryId === null).length;
  return {
    serviceItems: data.serviceItems.length,
    entries,
    attachments: data.attachments.length - documents,
    documents,
  };
}
