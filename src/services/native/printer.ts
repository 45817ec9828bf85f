import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '@/services/types';

import { prepareTargetFile } from './storage/storage-path';

const MARGIN_POINTS = 36;

/** iOS takes the page margins from `margins`, and Android only from the CSS `@page` rule. */
function getPlatformOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      html,
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
    };
  }
  return {
    html: `${html}<style>@page { margin: ${MARGIN_POINTS}pt; }</style>`,
    // The WebView would otherwise apply the phone's font scale to the document.
    textZoom: 100,
  };
}

export const printer: Printer = {
  // On iOS the WebView cannot read app files, so `html` must embed its images as base64.
  printToPdf: async (html, path, page) => {
    const { uri } = await printToFileAsync({
      ...getPlatformOptions(html),
      // Android declares both dimensions as integers.
      width: Math.round(page.width),
      height: Math.round(page.height),
    });
    await new File(uri).move(prepareTargetFile(path), { overwrite: true });
  },
};
