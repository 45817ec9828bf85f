/** The tables that a restore copies, and the rules that their rows must meet. */
import { z } from 'zod';

import { ATTACHMENTS_DIRECTORY } from '@/constants/storage';

import { archivedAttachmentSchema } from '../archive/attachment-schema';
import { coachFieldsSchema } from '../records/coach';
import { contactFieldsSchema } from '../records/contact';
import {
  currencyField,
  dateField,
  nameField,
  optionalTextField,
  readingField,
} from '../records/fields';
import { logEntryFieldsSchema } from '../records/log-entry';
import { serviceItemFieldsSchema } from '../records/service-item';
import { walletItemFieldsSchema } from '../records/wallet-item';
import { DISTANCE_UNITS, METERS } from '../units';

/** The search index packs a sequence into eight decimal digits. */
const sequenceField = z.int().min(0).max(99_999_999);
const idField = z.uuid();
const flagField = z.literal([0, 1]);

const GENERATED_PATH_PATTERN = new RegExp(`^${ATTACHMENTS_DIRECTORY}/[0-9a-f-]{36}\\.(jpg|pdf)$`);

const serviceItemRowSchema = z
  .looseObject({
    id: idField,
    isBaselineEstimated: flagField.transform(Boolean),
    odometerSequence: sequenceField,
    genHoursSequence: sequenceField,
    notifiedStatus: z.enum(['overdue', 'dueSoon', 'ok']).nullable(),
  })
  .refine((row) => serviceItemFieldsSchema.safeParse(row).success);

const readingRowSchema = z
  .object({
    sequence: sequenceField,
    meter: z.enum([...METERS, 'towOdometer']),
    source: z.enum(['manual', 'entry', 'correction', 'replacement']),
    date: dateField,
    value: readingField,
    replacedValue: readingField.nullable(),
    entryId: z.string().nullable(),
    meterIndex: z.int().min(0),
    lifetimeValue: z.number(),
    isCorrected: flagField,
  })
  .refine((row) => (row.source === 'entry') === (row.entryId !== null))
  .refine((row) => (row.source === 'replacement') === (row.replacedValue !== null));

/** A table comes after the tables that it refers to. Triggers derive every table that is not here. */
export const RECORD_TABLES: Record<string, z.ZodType> = {
  settings: z.object({
    id: z.literal(1),
    currency: currencyField,
    defaultUnit: z.enum(DISTANCE_UNITS),
    notificationsEnabled: flagField,
  }),
  coaches: coachFieldsSchema.extend({
    id: idField,
    isTowable: flagField,
    hasGenerator: flagField,
    createdAt: z.iso.datetime(),
  }),
  service_items: serviceItemRowSchema,
  // Its foreign key to the entries is deferred. In this order, each entry is indexed only once.
  completed_items: z.object({ position: z.int().min(0), name: nameField, date: dateField }),
  log_entries: logEntryFieldsSchema.omit({ completedItems: true }).extend({
    sequence: sequenceField,
    id: idField,
    isPartialFill: flagField,
    hasMissedFill: flagField,
    isFromPreviousOwner: flagField,
  }),
  readings: readingRowSchema,
  // A form's link rules can change between releases, and must not refuse a whole backup. Each link
  // is checked again when it is opened.
  wallet_items: walletItemFieldsSchema.extend({
    sequence: sequenceField,
    id: idField,
    phone: optionalTextField,
  }),
  contacts: contactFieldsSchema.extend({
    sequence: sequenceField,
    id: idField,
    phone: optionalTextField,
    email: optionalTextField,
    website: optionalTextField,
  }),
  attachments: archivedAttachmentSchema.extend({
    sequence: sequenceField,
    id: idField,
    filePath: z.string().regex(GENERATED_PATH_PATTERN),
    sizeBytes: z.int().min(0),
  }),
};
