/* eslint-disable @typescript-eslint/no-require-imports -- Each library is linked on one platform only, and importing it on the other throws. */
import { Platform } from 'react-native';

import type { TextRecognizer } from '@/services/types';

import { arrangeInReadingOrder } from './reading-order';

type MlKit = typeof import('@infinitered/react-native-mlkit-text-recognition');
type TextExtractor = typeof import('expo-text-extractor');

/** The model is bundled. ML Kit's usage metrics cannot leave a build without INTERNET. */
async function recognizeWithMlKit(imageUri: string): Promise<string[]> {
  const mlKit: MlKit = require('@infinitered/react-native-mlkit-text-recognition');
  const { blocks } = await mlKit.recognizeText(imageUri);
  return arrangeInReadingOrder(blocks.flatMap(({ lines }) => lines));
}

/**
 * iOS cannot deny ML Kit the network, so it uses Apple's Vision framework. The library returns no
 * bounding boxes: the lines keep Vision's order, and an amount may be on a line of its own.
 */
async function recognizeWithVision(imageUri: string): Promise<string[]> {
  const textExtractor: TextExtractor = require('expo-text-extractor');
  return textExtractor.extractTextFromImage(imageUri);
}

export const textRecognizer: TextRecognizer = {
  recognizeText: async (imageUri) => {
    const recognizeLines = Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit;
    return (await recognizeLines(imageUri)).join('\n');
  },
};
