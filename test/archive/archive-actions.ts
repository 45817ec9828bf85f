/** Creates and opens archives as bytes, the form in which they travel between two phones. */
import { createLongTask } from '@/lib/tasks/long-task';
import {
  DEFAULT_TRANSFER_SELECTION,
  OPTIONAL_ENTRY_TYPES,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';
import { createBackup } from '@/operations/backup/create-backup';
import { inspectBackup } from '@/operations/backup/inspect-backup';
import { restoreBackup } from '@/operations/backup/restore-backup';
import type { OperationContext } from '@/operations/context';
import { exportTransfer } from '@/operations/transfer/export-transfer';
import { importTransfer } from '@/operations/transfer/import-transfer';
import { inspectTransfer } from '@/operations/transfer/inspect-transfer';
import type { Services } from '@/services/types';

import type { TestContext } from '../test-logbook';

/** What "Select all" chooses. */
export const FULL_SELECTION: TransferSelection = {
  ...DEFAULT_TRANSFER_SELECTION,
  entryTypes: OPTIONAL_ENTRY_TYPES,
  includesAttachments: true,
};

export function readStoredFile({ files }: Services, path: string): Promise<Uint8Array> {
  return files.readBytes(files.getUri(path));
}

export async function createTransferBytes(
  context: OperationContext,
  coachId: string,
  overrides: Partial<TransferSelection> = {},
) {
  const selection = { ...FULL_SELECTION, ...overrides };
  const { path } = await exportTransfer(context, { coachId, selection }, createLongTask());
  return readStoredFile(context.services, path);
}

export async function createBackupBytes(context: OperationContext, password: string | null = null) {
  const { path } = await createBackup(context, password, createLongTask());
  return readStoredFile(context.services, path);
}

/** Resolves to the id of the new coach. */
export async function importFile(context: OperationContext, uri: string, task = createLongTask()) {
  return importTransfer(context, await inspectTransfer(context, uri, task), task);
}

export async function restoreFile(
  context: OperationContext,
  uri: string,
  password: string | null = null,
  task = createLongTask(),
) {
  await restoreBackup(context, await inspectBackup(context, { uri, password }, task), task);
}

export function importBytes(context: TestContext, bytes: Uint8Array) {
  return importFile(context, context.services.device.writeTemporaryFile(bytes));
}

export function restoreBytes(context: TestContext, bytes: Uint8Array, password?: string | null) {
  return restoreFile(context, context.services.device.writeTemporaryFile(bytes), password);
}

/** Makes the next file picker return `contents`. */
export function queuePickedFile(
  { device }: TestContext['services'],
  contents: Uint8Array | string,
) {
  device.filePickerResults.push([
    { uri: device.writeTemporaryFile(contents), name: 'a.zip', mime: null },
  ]);
}
