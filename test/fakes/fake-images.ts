/** A fake photo is a JPEG signature followed by the text that recognition finds in it. */
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ImageEncoder, TextRecognizer } from '@/services/types';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

export function buildPhotoBytes(text = ''): Uint8Array {
  return new Uint8Array(Buffer.concat([JPEG_SIGNATURE, Buffer.from(text)]));
}

function readPhotoText(uri: string): string {
  const bytes = fs.readFileSync(fileURLToPath(uri));
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new Error(`File uri=${uri} is not a decodable image`);
  }
  return bytes.subarray(JPEG_SIGNATURE.length).toString();
}

export function createFakeTextRecognizer(): TextRecognizer {
  return { recognizeText: async (uri) => readPhotoText(uri) };
}

export function createFakeImageEncoder(
  writeTemporaryFile: (bytes: Uint8Array) => string,
): ImageEncoder {
  return { encodeJpeg: async (uri) => writeTemporaryFile(buildPhotoBytes(readPhotoText(uri))) };
}
