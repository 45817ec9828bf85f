import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '@/services/types';

export const imageEncoder: ImageEncoder = {
  // Decoding applies the EXIF orientation, and saving writes the pixels without the source's EXIF.
  encodeJpeg: async (uri, { maxPixelCount, quality }) => {
    const context = ImageManipulator.manipulate(uri);
    // Each of these objects retains a native bitmap, which is 48 MB for a 12-megapixel photo.
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);

      const scale = Math.sqrt(maxPixelCount / (image.width * image.height));
      if (scale < 1) {
        const size = {
          width: Math.floor(image.width * scale),
          height: Math.floor(image.height * scale),
        };
        image = await context.resize(size).renderAsync();
        nativeObjects.push(image);
      }

      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return result.uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
