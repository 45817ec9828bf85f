import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { deleteLogEntryRow, findLogEntry } from '@/db/repos/entries/log-entries';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { LogEntry } from '@/lib/records/log-entry';

import { deleteWithAttachments } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';
import { runReadingWrite } from '../readings/run-reading-write';

async function removeLogEntry(tx: SqlExecutor, id: string): Promise<ReadingChange[]> {
  const entry = await findLogEntry(tx, id);
  return entry ? runReadingWrite(tx, entry.coachId, () => deleteLogEntryRow(tx, id)) : [];
}

export function deleteLogEntry(context: OperationContext, id: string): Promise<void> {
  return deleteWithAttachments(context, { parentType: 'entry', parentId: id }, (tx) =>
    removeLogEntry(tx, id),
  );
}

/** Resolves to the current readings that the deletion would lower. Changes nothing. */
export function previewLogEntryDeletion(
  { db }: OperationContext,
  { id }: Pick<LogEntry, 'id'>,
): Promise<ReadingChange[]> {
  return runDryTransaction(db, (tx) => removeLogEntry(tx, id));
}
