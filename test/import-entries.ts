import { getCoach } from '@/db/repos/coaches';
import type { LogEntryFields } from '@/lib/records/log-entry';
import type { OperationContext } from '@/operations/context';
import { insertLogEntries } from '@/operations/entries/insert-log-entries';

/** Writes `entries` in one transaction, as an import does, with the ids "0", "1" and so on. */
export async function importEntries(
  { db }: OperationContext,
  coachId: string,
  entries: LogEntryFields[],
  { isFromPreviousOwner = false } = {},
): Promise<void> {
  const coach = await getCoach(db, coachId);
  const records = entries.map((fields, index) => ({
    ...fields,
    id: String(index),
    coachId,
    isFromPreviousOwner,
  }));
  await db.runTransaction((tx) => insertLogEntries(tx, coach, records));
}
