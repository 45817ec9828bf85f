import { Directory, File, Paths } from 'expo-file-system';

import type { StoragePath } from '@/services/types';

/**
 * Percent-encodes every segment. `new File(directory, name)` leaves `[`, `]` and `|` as they are,
 * and on Android `java.net.URI` rejects them.
 */
export function getStorageUri(path: StoragePath): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

/** Creates the missing directories above `path`, and returns its file without creating it. */
export function prepareTargetFile(path: StoragePath): File {
  const parentPath = path.split('/').slice(0, -1).join('/');
  new Directory(getStorageUri(parentPath)).create({ intermediates: true, idempotent: true });
  return new File(getStorageUri(path));
}
