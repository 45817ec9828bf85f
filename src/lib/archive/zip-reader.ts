/**
 * Reads members by seeking from the central directory. fflate's streaming `Unzip` accepts truncated
 * files and cuts a member that contains a zip signature, and `unzipSync` needs the whole file.
 */
import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { RandomAccessReader } from '@/services/types';

import { assertReadable, createUnreadableError } from './archive-error';
import { readDataOffset, readRange, readZipDirectory, type ZipEntry } from './zip-directory';

const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB before it is checked. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

export interface ZipReader {
  entries: ReadonlyMap<string, ZipEntry>;
  /** Refuses a member that declares more than `maxBytes`. The caller verifies the content. */
  readMember(name: string, maxBytes: number): Promise<Uint8Array>;
  /** Like `readMember`, and verifies the CRC-32. For the members that no manifest lists. */
  readCheckedMember(name: string, maxBytes: number): Promise<Uint8Array>;
}

async function inflateMember(file: RandomAccessReader, entry: ZipEntry, dataOffset: number) {
  const { name, compressedBytes, sizeBytes } = entry;
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    // `set` throws a RangeError for a member that expands past its declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });

  for (let offset = 0; offset < compressedBytes; offset += INFLATE_CHUNK_BYTES) {
    const length = Math.min(INFLATE_CHUNK_BYTES, compressedBytes - offset);
    const chunk = await readRange(file, dataOffset + offset, length);
    try {
      inflate.push(chunk, offset + length === compressedBytes);
    } catch (error) {
      throw createUnreadableError(`Member name=${name} does not fit sizeBytes=${sizeBytes}`, error);
    }
  }
  return output.subarray(0, outputLength);
}

/** The caller closes `file`. */
export async function openZipReader(file: RandomAccessReader): Promise<ZipReader> {
  const entries = await readZipDirectory(file);

  async function readMember(name: string, maxBytes: number) {
    const entry = entries.get(name);
    assertReadable(entry, `Member name=${name} is missing`);
    const { compressionMethod, sizeBytes } = entry;
    assertReadable(
      sizeBytes <= maxBytes,
      `Member name=${name} sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`,
    );
    assertReadable(
      compressionMethod === METHOD_STORED || compressionMethod === METHOD_DEFLATED,
      `Member name=${name} has unsupported compressionMethod=${compressionMethod}`,
    );

    const dataOffset = await readDataOffset(file, entry);
    const bytes = await (compressionMethod === METHOD_STORED
      ? readRange(file, dataOffset, sizeBytes)
      : inflateMember(file, entry, dataOffset));
    assertReadable(
      bytes.length === sizeBytes,
      `Member name=${name} has ${bytes.length} bytes, expected sizeBytes=${sizeBytes}`,
    );
    return bytes;
  }

  async function readCheckedMember(name: string, maxBytes: number) {
    const bytes = await readMember(name, maxBytes);
    assertReadable(
      computeCrc32(bytes) >>> 0 === entries.get(name)?.crc32,
      `Member name=${name} does not match its CRC-32`,
    );
    return bytes;
  }

  return { entries, readMember, readCheckedMember };
}
