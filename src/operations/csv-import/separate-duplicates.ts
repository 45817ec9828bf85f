import type { SqlExecutor } from '@/db/database';
import { listEntriesOnDates } from '@/db/repos/entries/csv-import';
import type { ImportedRow } from '@/lib/csv-import/convert/convert-rows';
import { toEntryKey } from '@/lib/csv-import/convert/entry-key';
import { ROW_BATCH_SIZE } from '@/lib/csv-import/limits';
import type { ImportFormat } from '@/lib/csv-import/types';
import { createSubtask, processInBatches, type LongTask } from '@/lib/tasks/long-task';

const DATES_PER_QUERY = 30;

export interface CsvImportInput {
  coachId: string;
  format: ImportFormat;
  rows: ImportedRow[];
}

/** Each stored entry cancels at most one equal row, so two equal tolls on one day both arrive. */
export async function separateDuplicates(
  db: SqlExecutor,
  { coachId, format, rows }: CsvImportInput,
  task: LongTask,
) {
  const storedCounts = new Map<string, number>();
  const dates = [...new Set(rows.map(({ fields }) => fields.date))];
  await processInBatches(createSubtask(task, 0, 0.6), dates, DATES_PER_QUERY, async (batch) => {
    for (const entry of await listEntriesOnDates(db, coachId, batch)) {
      const key = toEntryKey(entry, format);
      storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
    }
  });
  if (storedCounts.size === 0) return { newRows: rows, duplicateRows: [] };

  const newRows: ImportedRow[] = [];
  const duplicateRows: ImportedRow[] = [];
  await processInBatches(createSubtask(task, 0.6, 1), rows, ROW_BATCH_SIZE, (batch) => {
    for (const row of batch) {
      const key = toEntryKey(row.fields, format);
      const storedCount = storedCounts.get(key) ?? 0;
      if (storedCount === 0) {
        newRows.push(row);
      } else {
        duplicateRows.push(row);
        storedCounts.set(key, storedCount - 1);
      }
    }
  });
  return { newRows, duplicateRows };
}
