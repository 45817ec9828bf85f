import { runDryTransaction, type SqlExecutor } from '@/db/database';
import { findReading } from '@/db/repos/readings/readings';
import type { ReadingChange } from '@/lib/readings/reading-change';

import type { OperationContext } from '../context';
import { runReadingWrite } from './run-reading-write';
import { removeReading } from './write-readings';

async function deleteStandaloneReading(
  tx: SqlExecutor,
  sequence: number,
): Promise<ReadingChange[]> {
  const reading = await findReading(tx, sequence);
  if (!reading) return [];
  if (reading.entryId !== null) {
    throw new Error(`Reading sequence=${sequence} belongs to entry id=${reading.entryId}`);
  }
  return runReadingWrite(tx, reading.coachId, () => removeReading(tx, reading));
}

/** Deletes a manual reading, correction or replacement. A reading on an entry is edited there. */
export async function deleteReading({ db }: OperationContext, sequence: number): Promise<void> {
  await db.runTransaction((tx) => deleteStandaloneReading(tx, sequence));
}

export function previewReadingDeletion({ db }: OperationContext, sequence: number) {
  return runDryTransaction(db, (tx) => deleteStandaloneReading(tx, sequence));
}
