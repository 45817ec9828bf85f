import { assertCsvSize } from '@/lib/csv-import/limits';
import { readImportSource } from '@/lib/csv-import/read/read-import-source';
import type { ImportSource } from '@/lib/csv-import/types';
import type { LongTask } from '@/lib/tasks/long-task';
import type { PickedFile } from '@/services/types';

import { removeTemporaryFile } from '../attachments/stage-attachment';
import type { OperationContext } from '../context';

/** Resolves to null when the owner closes the picker. */
export async function pickCsvFile({ services }: OperationContext): Promise<PickedFile | null> {
  const [file] = await services.pickers.pickFiles({ allowsMultiple: false });
  return file ?? null;
}

/** Reads a picked file, and removes the picker's temporary copy of it. */
export async function readCsvFile(
  context: OperationContext,
  { uri }: PickedFile,
  task: LongTask,
): Promise<ImportSource> {
  const { files } = context.services;
  try {
    assertCsvSize((await files.getSize(uri)) ?? 0);
    return await readImportSource(await files.readBytes(uri), task);
  } finally {
    await removeTemporaryFile(context, uri);
  }
}
