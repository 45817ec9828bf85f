import type { SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import { getCurrentReadings } from '@/db/repos/readings';
import { detectReadingChange, type ReadingChange } from '@/lib/readings/reading-change';
import { METERS } from '@/lib/units';

/** Runs `write` and resolves to its changes of the current readings that need a confirmation. */
export async function trackReadingChanges(
  tx: SqlExecutor,
  coachId: string,
  write: () => Promise<void>,
): Promise<ReadingChange[]> {
  const { unit, hasGenerator } = await getCoach(tx, coachId);
  const previous = await getCurrentReadings(tx, coachId);
  await write();
  const next = await getCurrentReadings(tx, coachId);

  return METERS.filter((meter) => meter === 'odometer' || hasGenerator).flatMap(
    (meter) =>
      detectReadingChange(
        meter,
        unit,
        previous[meter]?.value ?? null,
        next[meter]?.value ?? null,
      ) ?? [],
  );
}
