import type { SqlExecutor } from '@/db/database';
import { getLastReadingSequence } from '@/db/repos/readings/readings';
import {
  findServiceItem,
  renameCompletedItems,
  upsertServiceItems,
} from '@/db/repos/service/service-items';
import {
  serviceItemFieldsSchema,
  type ServiceItem,
  type ServiceItemFields,
} from '@/lib/records/service-item';
import { UserFacingError } from '@/lib/user-facing-error';

import { getToday, type OperationContext } from '../context';

export interface ServiceItemInput {
  /** Absent for a new item. */
  id?: string;
  coachId: string;
  fields: ServiceItemFields;
  /** Treats unchanged last-done readings as newly typed, which frees them from earlier corrections. */
  isRetypingBaseline?: boolean;
}

export async function writeServiceItem(
  context: OperationContext,
  tx: SqlExecutor,
  input: ServiceItemInput,
): Promise<string> {
  const fields = serviceItemFieldsSchema.parse(input.fields);
  const previous = input.id ? await findServiceItem(tx, input.id) : null;
  const today = getToday(context);
  if (fields.lastDoneDate > today) {
    throw new UserFacingError(
      `lastDoneDate=${fields.lastDoneDate} is after today=${today}`,
      "The last-done date can't be in the future.",
    );
  }

  // An unchanged baseline keeps its sequence, so a correction that lowered it still applies.
  const kept = input.isRetypingBaseline ? null : previous;
  const lastSequence = await getLastReadingSequence(tx);
  const item: ServiceItem = {
    ...fields,
    id: input.id ?? context.services.crypto.createId(),
    coachId: input.coachId,
    odometerSequence:
      kept?.lastDoneOdometer === fields.lastDoneOdometer ? kept.odometerSequence : lastSequence,
    genHoursSequence:
      kept?.lastDoneGenHours === fields.lastDoneGenHours ? kept.genHoursSequence : lastSequence,
    notifiedStatus: previous?.notifiedStatus ?? null,
  };
  await upsertServiceItems(tx, [item]);
  await renameCompletedItems(tx, item);
  return item.id;
}

/** Resolves to the item's id. */
export function saveServiceItem(
  context: OperationContext,
  input: ServiceItemInput,
): Promise<string> {
  return context.db.runTransaction((tx) => writeServiceItem(context, tx, input));
}
