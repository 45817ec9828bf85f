import type { PickedFile } from '@/services/types';

import { buildPhotoBytes } from './fakes/fake-images';
import type { FakeServices } from './fakes/fake-services';

/** Writes a temporary file, as a picker does. */
export function createPickedFile(
  { device }: FakeServices,
  name: string | null,
  contents: Uint8Array | string,
): PickedFile {
  return { uri: device.writeTemporaryFile(contents), name, mime: null };
}

/** A photo in which recognition finds `text`. */
export function createPickedPhoto(services: FakeServices, name: string | null, text = '') {
  return createPickedFile(services, name, buildPhotoBytes(text));
}

export function createPickedPdf(services: FakeServices, name: string, sizeBytes = 64) {
  return createPickedFile(services, name, '%PDF-1.7'.padEnd(sizeBytes));
}
