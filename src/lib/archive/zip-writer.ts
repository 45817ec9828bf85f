import { buf as computeCrc32 } from 'crc-32';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import type { SequentialWriter } from '@/services/types';

import type { LongTask } from '../tasks/long-task';

/** CRC-32 runs in JavaScript, so a member is pushed in chunks with a yield between them. */
const CHUNK_BYTES = 128 * 1024;

interface ZipMemberInput {
  name: string;
  bytes: Uint8Array;
  /** Deflate is about nine times slower than storing, and gains nothing on photos or ciphertext. */
  isCompressed: boolean;
}

/** Like fflate's `ZipPassThrough`, whose bytewise CRC-32 would take most of a backup's time. */
class StoredMember implements ZipInputFile {
  readonly compression = 0;
  size = 0;
  crc = 0;
  mtime?: Date;
  ondata?: ZipInputFile['ondata'];

  constructor(readonly filename: string) {}

  push(chunk: Uint8Array, isFinal: boolean) {
    this.size += chunk.length;
    this.crc = computeCrc32(chunk, this.crc);
    this.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
  }
}

/** Streams a zip file to `output`, one member at a time. The caller closes `output`. */
export function createZipWriter(output: SequentialWriter, modifiedAt: Date) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await output.write(chunk);
  }

  async function addMember({ name, bytes, isCompressed }: ZipMemberInput, task: LongTask) {
    const member = isCompressed ? new ZipDeflate(name, { level: 1 }) : new StoredMember(name);
    member.mtime = modifiedAt;
    zip.add(member);
    let offset = 0;
    do {
      await task.reportProgress(offset / (bytes.length || 1));
      member.push(
        bytes.subarray(offset, offset + CHUNK_BYTES),
        offset + CHUNK_BYTES >= bytes.length,
      );
      await flushChunks();
      offset += CHUNK_BYTES;
    } while (offset < bytes.length);
  }

  async function writeDirectory() {
    zip.end();
    await flushChunks();
  }

  return { addMember, writeDirectory };
}
