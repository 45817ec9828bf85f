import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';

import { getFileExtension } from './file-type';

const KNOWN_EXTENSION_PATTERN = /\.(pdf|jpe?g|png|gif|webp|hei[cf]|avif|tiff?|dng|bmp)$/i;

/** Leaves room for a dot and a three-letter extension. */
const MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - 4;

export const baseNameField = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_BASE_NAME_LENGTH, `Use ${MAX_BASE_NAME_LENGTH} characters or fewer`);

export function getBaseName(fileName: string): string {
  return fileName.trim().replace(KNOWN_EXTENSION_PATTERN, '');
}

/** Returns `name` with the extension of the stored format: `IMG_0042.HEIC` becomes `IMG_0042.jpg`. */
export function toAttachmentName(name: string, mime: string): string {
  return `${getBaseName(name).slice(0, MAX_BASE_NAME_LENGTH)}.${getFileExtension(mime)}`;
}
