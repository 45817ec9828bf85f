import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import {
  findCategorySpelling,
  findLogEntry,
  upsertLogEntries,
} from '@/db/repos/entries/log-entries';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { AttachmentDraft } from '@/lib/records/attachment';
import {
  getEntryDateError,
  logEntryFieldsSchema,
  type LogEntryFields,
} from '@/lib/records/log-entry';
import { METERS, type Meter } from '@/lib/units';
import { UserFacingError } from '@/lib/user-facing-error';

import { saveWithAttachments } from '../attachments/attachment-transactions';
import { getToday, type OperationContext } from '../context';
import { runReadingWrite } from '../readings/run-reading-write';
import { syncEntryReadings } from '../readings/write-readings';
import { loadServiceSchedule } from '../service/load-service-schedule';

export interface LogEntryInput {
  /** Absent for a new entry. */
  id?: string;
  coachId: string;
  fields: LogEntryFields;
  /** The complete list: a stored attachment that is not in it is deleted. */
  attachments: AttachmentDraft[];
}

export interface LogEntryPreview {
  readingChanges: ReadingChange[];
  /** Readings that the entry lacks and needs, because it sets the baseline of an item that counts them. */
  missingMeters: Meter[];
}

async function writeLogEntry(
  context: OperationContext,
  tx: SqlExecutor,
  id: string,
  input: LogEntryInput,
): Promise<ReadingChange[]> {
  const fields = logEntryFieldsSchema.parse(input.fields);
  const today = getToday(context);
  const dateError = getEntryDateError(fields, today);
  if (dateError) {
    throw new UserFacingError(`Maintenance date=${fields.date} is after today=${today}`, dateError);
  }

  const isFromPreviousOwner = (await findLogEntry(tx, id))?.isFromPreviousOwner ?? false;
  const entry = { ...fields, id, coachId: input.coachId, isFromPreviousOwner };
  const category = (await findCategorySpelling(tx, entry)) ?? entry.category;
  await upsertLogEntries(tx, [{ ...entry, category }]);
  const coach = await getCoach(tx, input.coachId);
  return runReadingWrite(tx, coach.id, () => syncEntryReadings(tx, coach, entry));
}

/** Call it after settling what `previewLogEntry` reports. Resolves to the entry's id. */
export async function saveLogEntry(
  context: OperationContext,
  input: LogEntryInput,
): Promise<string> {
  const id = input.id ?? context.services.crypto.createId();
  await saveWithAttachments(
    context,
    { parentType: 'entry', parentId: id },
    input.attachments,
    (tx) => writeLogEntry(context, tx, id, input),
  );
  return id;
}

async function listMissingMeters(
  context: OperationContext,
  tx: SqlExecutor,
  { coachId, fields }: LogEntryInput,
) {
  if (fields.completedItems.length === 0) return [];
  const { items } = await loadServiceSchedule(tx, await getCoach(tx, coachId), getToday(context));
  const triggers = items
    .filter(({ item }) =>
      fields.completedItems.some(({ serviceItemId }) => serviceItemId === item.id),
    )
    .filter(({ baseline }) => baseline.lastDoneDate === fields.date)
    .flatMap((scheduled) => scheduled.triggers);
  return METERS.filter(
    (meter) => fields[meter] === null && triggers.some(({ kind }) => kind === meter),
  );
}

/** Resolves to what the owner must confirm or add before `saveLogEntry`. Changes nothing. */
export function previewLogEntry(
  context: OperationContext,
  input: LogEntryInput,
): Promise<LogEntryPreview> {
  const id = input.id ?? context.services.crypto.createId();
  return runDryTransaction(context.db, async (tx) => {
    const readingChanges = await writeLogEntry(context, tx, id, input);
    return { readingChanges, missingMeters: await listMissingMeters(context, tx, input) };
  });
}
