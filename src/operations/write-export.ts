import { EXPORTS_DIRECTORY } from '@/constants/storage';
import type { StoragePath } from '@/services/types';

import { runBestEffort, type OperationContext } from './context';

/**
 * Calls `write` with a new path that ends in `fileName`, and resolves to that path. Each export has
 * its own directory, because the receiver of an earlier one may still be reading it. A failed or
 * cancelled `write` leaves no file.
 */
export async function writeExport(
  context: OperationContext,
  fileName: string,
  write: (path: StoragePath) => Promise<void>,
): Promise<StoragePath> {
  const directory = `${EXPORTS_DIRECTORY}/${context.services.crypto.createId()}`;
  const path = `${directory}/${fileName}`;
  try {
    await write(path);
    return path;
  } catch (error) {
    await runBestEffort(context, `remove directory=${directory}`, () =>
      context.services.files.remove(directory),
    );
    throw error;
  }
}
