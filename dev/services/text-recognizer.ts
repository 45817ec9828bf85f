import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { TextRecognizer } from '@/services/types';

import { readBlob } from './files';

let workerPromise: Promise<Worker> | null = null;

export function loadRecognitionWorker(): Promise<Worker> {
  // Every path is local, since tesseract.js defaults to a CDN.
  workerPromise ??= createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${location.origin}/vendor/tesseract-worker.js`,
    corePath: `${location.origin}/vendor/tesseract-core.js`,
    langPath: `${location.origin}/vendor`,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise.
    errorHandler: () => undefined,
  }).then(async (worker) => {
    // Tesseract otherwise writes its diagnostics to the console as errors.
    await worker.setParameters({ debug_file: '/dev/null' });
    return worker;
  });
  return workerPromise;
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const worker = await loadRecognitionWorker();
    const { data } = await worker.recognize(readBlob(imageUri));
    return data.text.replace(/\n+/g, '\n').trim();
  },
};
