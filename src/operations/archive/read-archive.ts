import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import {
  assertMemberSize,
  assertReadable,
  createUnreadableError,
} from '@/lib/archive/archive-error';
import type { ListedMember } from '@/lib/archive/manifest';
import { openZipReader, type ZipReader } from '@/lib/archive/zip-reader';
import type { LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import type { OperationContext } from '../context';
import { processMembers } from './process-members';

/** The nonce and the tag of AES-GCM. */
const ENCRYPTION_OVERHEAD_BYTES = 28;

/** Opens the zip file at `uri` for the duration of `work`. */
export async function withZipReader<Result>(
  { services }: OperationContext,
  uri: string,
  work: (zip: ZipReader) => Promise<Result>,
): Promise<Result> {
  const file = await services.files.openReader(uri);
  try {
    return await work(await openZipReader(file));
  } finally {
    await file.close();
  }
}

/** Resolves to the content of a member, decrypted with `key` and verified against the manifest. */
export async function readListedMember(
  { services }: OperationContext,
  zip: ZipReader,
  { name, sizeBytes, sha256 }: ListedMember,
  key: Uint8Array | null = null,
): Promise<Uint8Array> {
  let content = await zip.readMember(name, sizeBytes + (key ? ENCRYPTION_OVERHEAD_BYTES : 0));
  if (key) {
    content = await services.crypto.decrypt(key, content).catch((error: unknown) => {
      throw createUnreadableError(`Member name=${name} fails authentication`, error);
    });
  }
  assertReadable(
    content.length === sizeBytes && (await services.crypto.computeSha256(content)) === sha256,
    `Member name=${name} does not match sizeBytes=${sizeBytes} and sha256=${sha256}`,
  );
  return content;
}

/** Verifies the attachment files among the members, without writing them anywhere. */
export function verifyFileMembers(
  context: OperationContext,
  zip: ZipReader,
  members: ListedMember[],
  key: Uint8Array | null,
  task: LongTask,
): Promise<void> {
  for (const member of members) assertMemberSize(member, MAX_ATTACHMENT_BYTES, 'An attachment');
  return processMembers(task, members, (member) => readListedMember(context, zip, member, key));
}

/** Verifies each member again, and writes it to its `filePath`. */
export function extractFiles(
  context: OperationContext,
  uri: string,
  members: (ListedMember & { filePath: StoragePath })[],
  key: Uint8Array | null,
  task: LongTask,
): Promise<void> {
  return withZipReader(context, uri, (zip) =>
    processMembers(task, members, async (member) => {
      const content = await readListedMember(context, zip, member, key);
      await context.services.files.writeBytes(member.filePath, content);
    }),
  );
}
