/**
 * Files are blobs, persisted in IndexedDB and indexed in memory so that `getUri` is synchronous.
 * A URI is an object URL, which an image can load, with the storage path as its fragment.
 */
import * as idb from 'idb-keyval';

import type { FileStorage, StoragePath } from '@/services/types';

const TEMPORARY_DIRECTORY = 'cache';

const blobStore = idb.createStore('files', 'blobs');
const filesByPath = new Map<StoragePath, { blob: Blob; objectUrl: string }>();

function indexBlob(path: StoragePath, blob: Blob) {
  filesByPath.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
}

function getUri(path: StoragePath): string {
  return `${filesByPath.get(path)?.objectUrl ?? 'data:,'}#${encodeURI(path)}`;
}

function getPath(uri: string): StoragePath {
  return decodeURI(uri.slice(uri.indexOf('#') + 1));
}

/** Returns the file at `path` or, for a directory, all of its descendants. */
function findPaths(path: StoragePath): StoragePath[] {
  return [...filesByPath.keys()].filter((other) => other === path || other.startsWith(`${path}/`));
}

async function removePath(path: StoragePath) {
  const paths = findPaths(path);
  paths.forEach((removedPath) => filesByPath.delete(removedPath));
  await idb.delMany(paths, blobStore);
}

export async function loadFileIndex() {
  const entries = await idb.entries<StoragePath, Blob>(blobStore);
  entries.forEach(([path, blob]) => indexBlob(path, blob));
}

export async function eraseFiles() {
  filesByPath.clear();
  await idb.clear(blobStore);
}

export function readBlob(uri: string): Blob {
  const file = filesByPath.get(getPath(uri));
  if (!file) throw new Error(`File uri=${uri} does not exist`);
  return file.blob;
}

export async function writeBlob(path: StoragePath, blob: Blob) {
  await idb.set(path, blob, blobStore);
  indexBlob(path, blob);
}

/** Returns the URI of a file that lasts until the next reload. */
export function writeTemporaryBlob(blob: Blob): string {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
  indexBlob(path, blob);
  return getUri(path);
}

const toBlob = (bytes: Uint8Array) => new Blob([new Uint8Array(bytes)]);
const toBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: FileStorage = {
  getUri,
  getSize: async (uri) => filesByPath.get(getPath(uri))?.blob.size ?? null,
  readBytes: async (uri) => toBytes(readBlob(uri)),
  readBase64: async (uri) => toBase64(readBlob(uri)),
  async openReader(uri) {
    const blob = readBlob(uri);
    return {
      sizeBytes: blob.size,
      read: (offset, length) => toBytes(blob.slice(offset, offset + length)),
      close: async () => undefined,
    };
  },
  writeBytes: (path, bytes) => writeBlob(path, toBlob(bytes)),
  async openWriter(path) {
    const chunks: Blob[] = [];
    return {
      write: async (bytes) => void chunks.push(toBlob(bytes)),
      close: () => writeBlob(path, new Blob(chunks)),
    };
  },
  copy: async (sourceUri, path) => writeBlob(path, readBlob(sourceUri)),
  remove: removePath,
  removeTemporaryFile: (uri) => removePath(getPath(uri)),
  async list(directory) {
    const childDepth = directory.split('/').length + 1;
    const children = findPaths(directory).map((path) => path.split('/', childDepth).join('/'));
    return [...new Set(children)].filter((path) => path !== directory);
  },
  async getAvailableBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
