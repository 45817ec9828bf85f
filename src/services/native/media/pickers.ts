import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Pickers } from '@/services/types';

export const pickers: Pickers = {
  // The system photo picker needs no permission, so the result is never 'denied'. On iOS it returns
  // the original HEIC with its GPS position, which `ImageEncoder` removes.
  pickPhotos: async ({ allowsMultiple }) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? null,
      mime: mimeType ?? null,
    }));
  },

  pickFiles: async ({ allowsMultiple }) => {
    const { assets } = await getDocumentAsync({
      // Android providers label CSV and zip files inconsistently, so a filter would hide some.
      type: '*/*',
      multiple: allowsMultiple,
      // A provider's own URI may expire, and may not support seeking.
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType ?? null }));
  },
};
