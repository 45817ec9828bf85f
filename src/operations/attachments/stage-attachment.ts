/** A staged file is in attachment storage, and no row refers to it until its form is saved. */
import { MAX_ATTACHMENT_BYTES, MAX_PHOTO_PIXEL_COUNT } from '@/constants/limits';
import { getBaseName, toAttachmentName } from '@/lib/attachments/attachment-name';
import {
  detectFileKind,
  FILE_HEADER_LENGTH,
  getAttachmentPath,
  JPEG_MIME,
  PDF_MIME,
} from '@/lib/attachments/file-type';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PickedFile } from '@/services/types';

import { getToday, runBestEffort, type OperationContext } from '../context';
import { removeFiles } from './attachment-transactions';

const JPEG_QUALITY = 0.8;

async function inspectFile({ services }: OperationContext, uri: string) {
  const reader = await services.files.openReader(uri);
  try {
    const kind = detectFileKind(await reader.read(0, FILE_HEADER_LENGTH));
    return { kind, sizeBytes: reader.sizeBytes };
  } finally {
    await reader.close();
  }
}

function assertWithinSizeLimit(sizeBytes: number) {
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return;
  throw new UserFacingError(
    `Attachment sizeBytes=${sizeBytes} exceeds MAX_ATTACHMENT_BYTES=${MAX_ATTACHMENT_BYTES}`,
    'This file is larger than 20 MB.',
  );
}

async function assertAvailableSpace({ services }: OperationContext) {
  const availableBytes = await services.files.getAvailableBytes();
  if (availableBytes === null || availableBytes >= MAX_ATTACHMENT_BYTES) return;
  throw new UserFacingError(
    `Storage availableBytes=${availableBytes} is below MAX_ATTACHMENT_BYTES=${MAX_ATTACHMENT_BYTES}`,
    'Your phone is out of storage. Free some space and try again.',
  );
}

async function encodePhoto({ services }: OperationContext, uri: string): Promise<string> {
  try {
    const options = { maxPixelCount: MAX_PHOTO_PIXEL_COUNT, quality: JPEG_QUALITY };
    return await services.imageEncoder.encodeJpeg(uri, options);
  } catch (cause) {
    throw new UserFacingError(
      `Failed to encode image uri=${uri}`,
      "This photo can't be read. It may be damaged.",
      { cause },
    );
  }
}

async function copyIntoStorage(context: OperationContext, uri: string, filePath: string) {
  try {
    await context.services.files.copy(uri, filePath);
  } catch (cause) {
    await removeFiles(context, [filePath]);
    throw new UserFacingError(
      `Failed to copy uri=${uri} to filePath=${filePath}`,
      "This file couldn't be saved. Your phone may be out of storage.",
      { cause },
    );
  }
}

export function removeTemporaryFile(context: OperationContext, uri: string): Promise<void> {
  return runBestEffort(context, `remove temporary file uri=${uri}`, () =>
    context.services.files.removeTemporaryFile(uri),
  );
}

/**
 * Copies a photo or a PDF into attachment storage, and removes the temporary original. A photo is
 * re-encoded, which limits its size and drops its GPS position.
 */
export async function stageAttachment(
  context: OperationContext,
  file: PickedFile,
): Promise<AttachmentDraft> {
  const { crypto, clock } = context.services;
  let sourceUri = file.uri;
  try {
    await assertAvailableSpace(context);
    const { kind } = await inspectFile(context, file.uri);
    if (kind === 'image') sourceUri = await encodePhoto(context, file.uri);

    const { sizeBytes } = await inspectFile(context, sourceUri);
    assertWithinSizeLimit(sizeBytes);
    if (kind === null) {
      throw new UserFacingError(
        `File uri=${file.uri} has no image or PDF signature`,
        "This file can't be read. Attach a photo or a PDF.",
      );
    }

    const id = crypto.createId();
    const mime = kind === 'pdf' ? PDF_MIME : JPEG_MIME;
    const filePath = getAttachmentPath(id, mime);
    await copyIntoStorage(context, sourceUri, filePath);

    const defaultName = `${kind === 'pdf' ? 'Document' : 'Photo'} ${getToday(context)}`;
    const fileName = toAttachmentName(getBaseName(file.name ?? '') || defaultName, mime);
    const addedAt = clock.getNow().toISOString();
    return { id, filePath, mime, fileName, sizeBytes, ocrText: null, side: null, addedAt };
  } finally {
    for (const uri of new Set([file.uri, sourceUri])) await removeTemporaryFile(context, uri);
  }
}
