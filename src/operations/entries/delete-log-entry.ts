import { runDryTransaction } from '@/db/database';
import { deleteLogEntryRow } from '@/db/repos/log-entries';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { LogEntry } from '@/lib/records/log-entry';

import { deleteWithAttachments } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';
import { trackReadingChanges } from '../readings/track-reading-changes';

export function deleteLogEntry(context: OperationContext, id: string): Promise<void> {
  return deleteWithAttachments(context, { parentType: 'entry', parentId: id }, (tx) =>
    deleteLogEntryRow(tx, id),
  );
}

/** Resolves to the current readings that the deletion would lower. Changes nothing. */
export function previewLogEntryDeletion(
  { db }: OperationContext,
  { id, coachId }: Pick<LogEntry, 'id' | 'coachId'>,
): Promise<ReadingChange[]> {
  return runDryTransaction(db, (tx) =>
    trackReadingChanges(tx, coachId, () => deleteLogEntryRow(tx, id)),
  );
}
