/**
 * The tables that a restore copies, and what the code needs of their rows. The database enforces the
 * column types. The forms' limits do not apply: a value that a phone held must not cost its owner
 * the whole backup.
 */
import { z } from 'zod';

import { ATTACHMENTS_DIRECTORY } from '@/constants/storage';

import { archivedAttachmentSchema } from '../archive/attachment-schema';
import { currencyField, dateField } from '../records/fields';
import { ENTRY_TYPES } from '../records/log-entry';
import { WALLET_KINDS } from '../records/wallet-item';
import { DISTANCE_UNITS, METERS } from '../units';

/** The search index packs a sequence into eight decimal digits. */
const sequenceField = z.int().min(0).max(99_999_999);
const idField = z.uuid();
const flagField = z.literal([0, 1]);

const GENERATED_PATH_PATTERN = new RegExp(`^${ATTACHMENTS_DIRECTORY}/[0-9a-f-]{36}\\.(jpg|pdf)$`);

const intervalField = z.number().positive().nullable();

const serviceItemRowSchema = z
  .object({
    id: idField,
    intervalDistance: intervalField,
    intervalMonths: intervalField,
    intervalGenHours: intervalField,
    lastDoneDate: dateField,
    lastDoneOdometer: z.number().nullable(),
    lastDoneGenHours: z.number().nullable(),
    isBaselineEstimated: flagField,
    odometerSequence: sequenceField,
    genHoursSequence: sequenceField,
    notifiedStatus: z.enum(['overdue', 'dueSoon', 'ok']).nullable(),
  })
  .refine((row) => (row.intervalDistance ?? row.intervalMonths ?? row.intervalGenHours) !== null)
  .refine((row) => row.intervalDistance === null || row.lastDoneOdometer !== null)
  .refine((row) => row.intervalGenHours === null || row.lastDoneGenHours !== null);

const readingRowSchema = z
  .object({
    sequence: sequenceField,
    meter: z.enum([...METERS, 'towOdometer']),
    source: z.enum(['manual', 'entry', 'correction', 'replacement']),
    date: dateField,
    replacedValue: z.number().nullable(),
    entryId: z.string().nullable(),
    meterIndex: z.int().min(0),
    isCorrected: flagField,
  })
  .refine((row) => (row.source === 'entry') === (row.entryId !== null))
  .refine((row) => (row.source === 'replacement') === (row.replacedValue !== null));

/** In the order of insertion. Triggers derive every table that is not here. */
export const RECORD_TABLES: Record<string, z.ZodType> = {
  settings: z.object({
    id: z.literal(1),
    currency: currencyField,
    defaultUnit: z.enum(DISTANCE_UNITS),
    notificationsEnabled: flagField,
  }),
  coaches: z.object({
    id: idField,
    unit: z.enum(DISTANCE_UNITS),
    isTowable: flagField,
    hasGenerator: flagField,
    createdAt: z.iso.datetime(),
  }),
  service_items: serviceItemRowSchema,
  // These two precede the entries, so that the search index is written once and in date order.
  attachments: archivedAttachmentSchema.extend({
    sequence: sequenceField,
    id: idField,
    filePath: z.string().regex(GENERATED_PATH_PATTERN),
    sizeBytes: z.int().min(0),
  }),
  completed_items: z.object({ position: z.int().min(0), date: dateField }),
  log_entries: z.object({
    sequence: sequenceField,
    id: idField,
    type: z.enum(ENTRY_TYPES),
    date: dateField,
    currency: currencyField,
    isPartialFill: flagField,
    hasMissedFill: flagField,
    isFromPreviousOwner: flagField,
  }),
  readings: readingRowSchema,
  wallet_items: z.object({
    sequence: sequenceField,
    id: idField,
    kind: z.enum(WALLET_KINDS),
    expires: dateField.nullable(),
  }),
  contacts: z.object({ sequence: sequenceField, id: idField, metDate: dateField.nullable() }),
};
