import type { ImageEncoder } from '@/services/types';

import { readBlob, writeTemporaryBlob } from './files';

/** Resolves to the URI of a temporary JPEG file. */
export async function writeJpeg(image: ImageBitmap, scale: number, quality: number) {
  const width = Math.max(1, Math.floor(image.width * scale));
  const height = Math.max(1, Math.floor(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Canvas width=${width} height=${height} has no 2D context`);
  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return writeTemporaryBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxPixelCount, quality }) {
    const image = await createImageBitmap(readBlob(uri));
    const scale = Math.min(1, Math.sqrt(maxPixelCount / (image.width * image.height)));
    return writeJpeg(image, scale, quality);
  },
};
