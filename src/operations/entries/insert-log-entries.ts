import type { SqlExecutor } from '@/db/database';
import { upsertLogEntries } from '@/db/repos/entries/log-entries';
import { listEntryReadings } from '@/lib/readings/entry-readings';
import type { Coach } from '@/lib/records/coach';
import type { LogEntryRecord } from '@/lib/records/log-entry';

import { appendReadings } from '../readings/write-readings';

/** Writes many new, validated entries of `coach` with their readings, inside the caller's transaction. */
export async function insertLogEntries(
  tx: SqlExecutor,
  coach: Coach,
  entries: LogEntryRecord[],
): Promise<void> {
  await upsertLogEntries(tx, entries);
  await appendReadings(
    tx,
    coach.id,
    entries.flatMap((entry) => listEntryReadings(coach, entry)),
  );
}
