import type { StarterSchedule } from '@/lib/service/starter-form';
import { METERS } from '@/lib/units';

import type { OperationContext } from '../context';
import { addServiceItems } from './save-service-item';
import { updateReading } from '../readings/update-reading';

/** Records the first readings that the items count from, and then adds the items. */
export async function addStarterSchedule(
  context: OperationContext,
  coachId: string,
  { items, firstReadings }: StarterSchedule,
): Promise<void> {
  for (const meter of METERS) {
    const value = firstReadings[meter];
    if (value !== undefined) await updateReading(context, { coachId, meter, value });
  }
  await addServiceItems(context, coachId, items);
}
