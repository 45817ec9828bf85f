/** Parses the central directory of a zip file. Offsets follow section 4.3 of PKWARE's APPNOTE. */
import { strFromU8 } from 'fflate';

import { MAX_ARCHIVE_INDEX_BYTES } from '@/constants/archive-limits';
import type { RandomAccessReader } from '@/services/types';

import { assertArchiveLimits, assertReadable } from './archive-error';

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

/** Reads little-endian fields of the record that starts at `start`. */
function viewRecord(bytes: Uint8Array, start: number, record: typeof END_RECORD) {
  assertReadable(
    start + record.sizeBytes <= bytes.length,
    `Zip record start=${start} is truncated`,
  );
  const view = new DataView(bytes.buffer, bytes.byteOffset + start, record.sizeBytes);
  const getUint16 = (offset: number) => view.getUint16(offset, true);
  const getUint32 = (offset: number) => view.getUint32(offset, true);
  assertReadable(
    getUint32(0) === record.signature,
    `Zip record signature=${getUint32(0)} is not the expected ${record.signature}`,
  );
  return { getUint16, getUint32 };
}

export async function readRange(file: RandomAccessReader, offset: number, length: number) {
  assertReadable(
    offset >= 0 && offset + length <= file.sizeBytes,
    `Range offset=${offset} length=${length} is outside sizeBytes=${file.sizeBytes}`,
  );
  return length === 0 ? new Uint8Array() : file.read(offset, length);
}

async function readEndRecord(file: RandomAccessReader) {
  const endOffset = file.sizeBytes - END_RECORD.sizeBytes;
  const record = viewRecord(await readRange(file, endOffset, END_RECORD.sizeBytes), 0, END_RECORD);
  const directoryBytes = record.getUint32(12);
  const directoryOffset = record.getUint32(16);
  // This also rejects a file that is truncated at the end of an attachment that is itself a zip.
  assertReadable(
    directoryOffset + directoryBytes === endOffset && directoryBytes <= MAX_ARCHIVE_INDEX_BYTES,
    `Central directory offset=${directoryOffset} sizeBytes=${directoryBytes} is invalid`,
  );
  return { entryCount: record.getUint16(10), directoryBytes, directoryOffset };
}

/** Resolves to the entries by name. */
export async function readZipDirectory(file: RandomAccessReader): Promise<Map<string, ZipEntry>> {
  assertArchiveLimits(file.sizeBytes, 0);
  const { entryCount, directoryBytes, directoryOffset } = await readEndRecord(file);
  const directory = await readRange(file, directoryOffset, directoryBytes);

  const entries = new Map<string, ZipEntry>();
  let start = 0;
  while (start < directory.length) {
    const { getUint16, getUint32 } = viewRecord(directory, start, DIRECTORY_HEADER);
    const nameStart = start + DIRECTORY_HEADER.sizeBytes;
    const nameEnd = nameStart + getUint16(28);
    const name = strFromU8(directory.subarray(nameStart, nameEnd), true);
    assertReadable(!entries.has(name), `Zip member name=${name} occurs twice`);
    entries.set(name, {
      name,
      compressionMethod: getUint16(10),
      crc32: getUint32(16),
      compressedBytes: getUint32(20),
      sizeBytes: getUint32(24),
      localHeaderOffset: getUint32(42),
    });
    // The extra field and the comment follow the name.
    start = nameEnd + getUint16(30) + getUint16(32);
  }
  assertReadable(
    entries.size === entryCount,
    `Central directory has ${entries.size} entries, expected entryCount=${entryCount}`,
  );
  assertArchiveLimits(file.sizeBytes, entries.size);
  return entries;
}

/** The local header's name and extra field can differ in length from the central directory's. */
export async function readDataOffset(file: RandomAccessReader, entry: ZipEntry): Promise<number> {
  const header = await readRange(file, entry.localHeaderOffset, LOCAL_HEADER.sizeBytes);
  const { getUint16 } = viewRecord(header, 0, LOCAL_HEADER);
  return entry.localHeaderOffset + LOCAL_HEADER.sizeBytes + getUint16(26) + getUint16(28);
}
