import type { SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import { getCurrentReadings } from '@/db/repos/readings/readings';
import { listCoachMeters } from '@/lib/readings/meter-labels';
import { detectReadingChange, type ReadingChange } from '@/lib/readings/reading-change';

import { lowerEstimates } from '../service/lower-estimates';

/**
 * Runs a `write` that may add, edit or delete readings, and lowers the estimates of a meter that
 * went down. Resolves to the changes of the current readings that need a confirmation.
 */
export async function runReadingWrite(
  tx: SqlExecutor,
  coachId: string,
  write: () => Promise<void>,
): Promise<ReadingChange[]> {
  const coach = await getCoach(tx, coachId);
  const previous = await getCurrentReadings(tx, coachId);
  await write();
  const next = await getCurrentReadings(tx, coachId);

  const changes = listCoachMeters(coach).flatMap(
    (meter) =>
      detectReadingChange(
        meter,
        coach.unit,
        previous[meter]?.value ?? null,
        next[meter]?.value ?? null,
      ) ?? [],
  );
  for (const { meter, kind } of changes) {
    if (kind === 'decrease') await lowerEstimates(tx, coachId, meter);
  }
  return changes;
}
