import { getCoach } from '@/db/repos/coaches';
import {
  deleteLogEntryRows,
  getCategorySpellings,
  listAttachmentsOfEntries,
} from '@/db/repos/entries/csv-import';
import { listServiceItemsWithCompletions } from '@/db/repos/service/service-items';
import type { ImportedRow } from '@/lib/csv-import/convert/convert-rows';
import { createServiceItemLinker } from '@/lib/csv-import/convert/link-service-items';
import { ROW_BATCH_SIZE } from '@/lib/csv-import/limits';
import type { Attachment } from '@/lib/records/attachment';
import { toCategoryKey, type LogEntryRecord } from '@/lib/records/log-entry';
import { createSubtask, processInBatches, type LongTask } from '@/lib/tasks/long-task';

import { runDeletion } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';
import { insertLogEntries } from '../entries/insert-log-entries';
import { runReadingWrite } from '../readings/run-reading-write';
import { separateDuplicates, type CsvImportInput } from './separate-duplicates';

/** Entries of one date are listed in the order of insertion, so a newest-first file is reversed. */
function orderOldestFirst(rows: ImportedRow[]): ImportedRow[] {
  const isNewestFirst = (rows[0]?.fields.date ?? '') > (rows.at(-1)?.fields.date ?? '');
  return isNewestFirst ? [...rows].reverse() : rows;
}

/** Adds the rows that the log does not have yet, in one transaction. Resolves to the new entries' ids. */
export function importCsvRows(
  { db, services }: OperationContext,
  input: CsvImportInput,
  task: LongTask,
): Promise<string[]> {
  return db.runTransaction(async (tx) => {
    const coach = await getCoach(tx, input.coachId);
    const { newRows } = await separateDuplicates(tx, input, createSubtask(task, 0, 0.15));
    const items = (await listServiceItemsWithCompletions(tx, coach.id)).map(({ item }) => item);
    const linkServiceItems = createServiceItemLinker(items, input.format);
    const spellings = await getCategorySpellings(tx, coach.id);

    function createRecord({ fields }: ImportedRow): LogEntryRecord {
      const categoryKey = toCategoryKey(fields.category);
      const category = spellings.get(categoryKey) ?? fields.category;
      spellings.set(categoryKey, category);
      return {
        ...fields,
        id: services.crypto.createId(),
        coachId: coach.id,
        category,
        completedItems: linkServiceItems(fields),
        isFromPreviousOwner: false,
      };
    }

    const entryIds: string[] = [];
    const insertTask = createSubtask(task, 0.15, 1);
    await processInBatches(insertTask, orderOldestFirst(newRows), ROW_BATCH_SIZE, async (batch) => {
      const records = batch.map(createRecord);
      await insertLogEntries(tx, coach, records);
      entryIds.push(...records.map(({ id }) => id));
    });
    return entryIds;
  });
}

/** Deletes the entries that `importCsvRows` added, in one transaction. */
export function undoCsvImport(
  context: OperationContext,
  coachId: string,
  entryIds: string[],
  task: LongTask,
): Promise<void> {
  return runDeletion(context, async (tx) => {
    const attachments: Attachment[] = [];
    await runReadingWrite(tx, coachId, () =>
      processInBatches(task, entryIds, ROW_BATCH_SIZE, async (batch) => {
        attachments.push(...(await listAttachmentsOfEntries(tx, batch)));
        await deleteLogEntryRows(tx, batch);
      }),
    );
    return attachments;
  });
}
