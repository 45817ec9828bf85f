import type { StarterSchedule } from '@/lib/service/starter-form';
import { METERS } from '@/lib/units';

import { getToday, type OperationContext } from '../context';
import { recordManualReading } from '../readings/update-reading';
import { writeServiceItem } from './save-service-item';

/** Adds the items and the first readings that they count from, or none of them. */
export function addStarterSchedule(
  context: OperationContext,
  coachId: string,
  { items, firstReadings }: StarterSchedule,
): Promise<void> {
  return context.db.runTransaction(async (tx) => {
    for (const meter of METERS) {
      const value = firstReadings[meter];
      if (value === undefined) continue;
      await recordManualReading(tx, { coachId, meter, value }, getToday(context));
    }
    for (const fields of items) await writeServiceItem(context, tx, { coachId, fields });
  });
}
