import { runOnDryDatabase } from '@/db/dry-database';
import { getCoach } from '@/db/repos/coaches';
import type { ReadingChange } from '@/lib/readings/reading-change';
import type { CorrectionCounts } from '@/lib/readings/reading-change-text';
import { METERS } from '@/lib/units';

import type { OperationContext } from '../context';
import { saveCoach, type CoachInput } from './save-coach';
import { trackReadingChanges } from '../readings/track-reading-changes';
import { previewReadingUpdate } from '../readings/update-reading';

/** Resolves to what the owner must confirm before `saveCoach`, in the new unit. Changes nothing. */
export function previewCoachEdit(
  context: OperationContext,
  { id, fields, readings = {}, shouldConvertDistances }: CoachInput & { id: string },
): Promise<(ReadingChange & CorrectionCounts)[]> {
  return runOnDryDatabase(context.db, async (db) => {
    const dryContext = { ...context, db };
    // The unit changes first, so that a conversion is not reported as a jump or a decrease.
    const { isTowable } = await getCoach(db, id);
    await saveCoach(dryContext, { id, fields: { ...fields, isTowable }, shouldConvertDistances });
    // The towing switch decides whether the odometers of fuel entries count for the coach.
    const towingChanges = await trackReadingChanges(db, id, async () => {
      await saveCoach(dryContext, { id, fields });
    });

    const changes = [];
    for (const meter of METERS) {
      const value = readings[meter] ?? null;
      const change =
        value === null
          ? towingChanges.find((towingChange) => towingChange.meter === meter)
          : await previewReadingUpdate(dryContext, { coachId: id, meter, value });
      if (change) changes.push(change);
    }
    return changes;
  });
}
