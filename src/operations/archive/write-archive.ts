import { assertArchiveLimits } from '@/lib/archive/archive-error';
import {
  encodeJson,
  HEADER_NAME,
  MANIFEST_NAME,
  sumSizes,
  type ListedMember,
} from '@/lib/archive/manifest';
import { createZipWriter } from '@/lib/archive/zip-writer';
import { buildFileName } from '@/lib/format/file-name';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import type { SequentialWriter, StoragePath } from '@/services/types';

import { getToday, type OperationContext } from '../context';
import { writeExport } from '../write-export';
import { assertFreeSpace } from './free-space';
import { processMembers } from './process-members';

/** An upper bound on a member's zip headers, manifest entry and encryption overhead. */
const MEMBER_OVERHEAD_BYTES = 512;

/** A file that was written for the share sheet. */
export interface CreatedArchive {
  path: StoragePath;
  fileName: string;
  sizeBytes: number;
  /** The attachments that were left out because their files are missing from storage. */
  missingFileNames: string[];
}

export interface MemberSource {
  name: string;
  sizeBytes: number;
  isCompressible: boolean;
  readBytes(): Promise<Uint8Array>;
}

interface ArchiveContents {
  /** Written first, and never encrypted. */
  header?: object;
  sources: MemberSource[];
  /** Written last, with `members` added. */
  manifest: object;
  /** Encrypts the members and the manifest. */
  key: Uint8Array | null;
}

async function writeMembers(
  { services }: OperationContext,
  output: SequentialWriter,
  { header, sources, manifest, key }: ArchiveContents,
  task: LongTask,
) {
  const zip = createZipWriter(output, services.clock.getNow());
  const sealBytes = (bytes: Uint8Array) => (key ? services.crypto.encrypt(key, bytes) : bytes);
  const members: ListedMember[] = [];

  if (header) {
    const bytes = encodeJson(header);
    await zip.addMember(
      { name: HEADER_NAME, bytes, isCompressed: false },
      createSubtask(task, 0, 0),
    );
  }
  await processMembers(task, sources, async ({ name, isCompressible, readBytes }, memberTask) => {
    const content = await readBytes();
    const sha256 = await services.crypto.computeSha256(content);
    members.push({ name, sizeBytes: content.length, sha256 });
    const bytes = await sealBytes(content);
    await zip.addMember({ name, bytes, isCompressed: isCompressible && !key }, memberTask);
  });
  const bytes = await sealBytes(encodeJson({ ...manifest, members }));
  await zip.addMember(
    { name: MANIFEST_NAME, bytes, isCompressed: false },
    createSubtask(task, 1, 1),
  );
  await zip.writeDirectory();
}

/** Refuses `sources` that exceed the archive limits or the free disk space. */
async function assertArchiveFits(
  context: OperationContext,
  sources: readonly { sizeBytes: number }[],
): Promise<void> {
  const memberCount = sources.length + [HEADER_NAME, MANIFEST_NAME].length;
  const sizeBytes = sumSizes(sources) + memberCount * MEMBER_OVERHEAD_BYTES;
  assertArchiveLimits(sizeBytes, memberCount);
  await assertFreeSpace(context, sizeBytes);
}

/** Writes an archive with one member in memory at a time. A failure or cancellation leaves no file. */
export async function writeArchive(
  context: OperationContext,
  fileNameParts: string[],
  contents: ArchiveContents,
  task: LongTask,
): Promise<Omit<CreatedArchive, 'missingFileNames'>> {
  const { files } = context.services;
  await assertArchiveFits(context, contents.sources);
  const fileName = buildFileName([...fileNameParts, getToday(context)], 'zip');
  const path = await writeExport(context, fileName, async (outputPath) => {
    const output = await files.openWriter(outputPath);
    await writeMembers(context, output, contents, task).finally(() => output.close());
  });
  return { path, fileName, sizeBytes: (await files.getSize(files.getUri(path))) ?? 0 };
}
