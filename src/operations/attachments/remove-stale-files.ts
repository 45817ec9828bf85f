import { ATTACHMENTS_DIRECTORY, EXPORTS_DIRECTORY, STAGING_DIRECTORY } from '@/constants/storage';
import { listUnreferencedPaths } from '@/db/repos/attachments/attachments';

import { runBestEffort, type OperationContext } from '../context';
import { removeFiles } from './attachment-transactions';

/**
 * Removes what earlier launches left: exports, staged files and unreferenced attachments. Call it
 * only at launch, when no open form can hold a file that is not saved yet.
 */
export function removeStaleFiles(context: OperationContext): Promise<void> {
  return runBestEffort(context, 'remove stale files', async () => {
    const attachmentPaths = await context.services.files.list(ATTACHMENTS_DIRECTORY);
    const unreferencedPaths = await listUnreferencedPaths(context.db, attachmentPaths);
    await removeFiles(context, [EXPORTS_DIRECTORY, STAGING_DIRECTORY, ...unreferencedPaths]);
  });
}
