import { openDatabase } from '@/db/open-database';
import { findSettings, upsertSettings } from '@/db/repos/settings';
import { getDefaultSettings } from '@/lib/settings/default-settings';
import { createTaskQueue } from '@/lib/tasks/task-queue';
import type { Services } from '@/services/types';

import type { OperationContext } from './context';

/** Opens and migrates the database. The first launch stores the defaults of the phone's region. */
export async function openLogbook(services: Services): Promise<OperationContext> {
  const db = await openDatabase(await services.database.openMain());
  try {
    if (!(await findSettings(db))) await upsertSettings(db, getDefaultSettings(services.region));
  } catch (error) {
    await db.close();
    throw error;
  }
  return { db, services, reminderSync: { enqueue: createTaskQueue(), scheduledPlanJson: null } };
}
