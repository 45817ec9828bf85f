import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing, StoragePath } from '@/services/types';

import { getStorageUri } from './storage/storage-path';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** iOS ignores `mimeType` and derives the type from the file's extension. */
function shareFile(path: StoragePath, mime: string) {
  return shareAsync(getStorageUri(path), { mimeType: mime });
}

async function viewFile(path: StoragePath, mime: string) {
  // The iOS share sheet offers a preview and the apps that open the file.
  if (Platform.OS === 'ios') return shareFile(path, mime);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      // Android forbids passing a `file://` URI to another app.
      data: new File(getStorageUri(path)).contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views this type. The share sheet can still save or send the file.
    await shareFile(path, mime);
  }
}

export const sharing: Sharing = { shareFile, viewFile };
