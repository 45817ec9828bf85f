import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type {
  FileStorage,
  RandomAccessReader,
  SequentialWriter,
  StoragePath,
} from '@/services/types';

import { getStorageUri, prepareTargetFile } from './storage-path';

const MAX_BLOCKING_MILLISECONDS = 32;

let lastYieldTime = 0;

/**
 * Reads and writes are synchronous, so a loop over chunks would block touches and rendering. A
 * timer can take a whole frame to fire, which is too slow to wait for after every small chunk.
 */
async function yieldToEventLoop() {
  if (performance.now() - lastYieldTime < MAX_BLOCKING_MILLISECONDS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldTime = performance.now();
}

/** `exists` is false for an entry of the other type. */
function findEntry(uri: string): File | Directory | null {
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists) ?? null;
}

/** iOS cannot open a file that does not exist. */
function createEmptyFile(path: StoragePath): File {
  const file = prepareTargetFile(path);
  file.create({ overwrite: true });
  return file;
}

async function openReader(uri: string): Promise<RandomAccessReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    read: async (offset, length) => {
      await yieldToEventLoop();
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path: StoragePath): Promise<SequentialWriter> {
  const handle = createEmptyFile(path).open(FileMode.Truncate);
  return {
    write: async (bytes) => {
      handle.writeBytes(bytes);
      await yieldToEventLoop();
    },
    close: async () => handle.close(),
  };
}

/** Deleting a missing entry throws. */
async function remove(path: StoragePath) {
  findEntry(getStorageUri(path))?.delete();
  await yieldToEventLoop();
}

export const fileStorage: FileStorage = {
  getUri: getStorageUri,
  getSize: async (uri) => {
    const file = new File(uri);
    // `size` is 0 for a missing file.
    return file.exists ? file.size : null;
  },
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  openReader,
  writeBytes: async (path, bytes) => {
    createEmptyFile(path).write(bytes);
    await yieldToEventLoop();
  },
  openWriter,
  copy: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareTargetFile(path), { overwrite: true }),
  remove,
  removeTemporaryFile: async (uri) => {
    // A URI outside the cache directory may be the user's original. `join` resolves `..` segments.
    if (Paths.join(uri).startsWith(Paths.cache.uri)) findEntry(uri)?.delete();
  },
  list: async (directoryPath) => {
    const directory = new Directory(getStorageUri(directoryPath));
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
};
