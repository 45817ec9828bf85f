import { STAGING_DIRECTORY } from '@/constants/storage';
import { BACKUP_DATABASE_NAME } from '@/lib/backup/backup-format';
import type { StoragePath } from '@/services/types';

import { removeFiles } from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';

/** Gives `work` a path for a database snapshot, and removes it with its journal files afterwards. */
export async function withSnapshotPath<Result>(
  context: OperationContext,
  work: (snapshotPath: StoragePath) => Promise<Result>,
): Promise<Result> {
  const directory = `${STAGING_DIRECTORY}/${context.services.crypto.createId()}`;
  try {
    return await work(`${directory}/${BACKUP_DATABASE_NAME}`);
  } finally {
    await removeFiles(context, [directory]);
  }
}
