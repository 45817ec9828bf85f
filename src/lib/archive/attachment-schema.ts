import { z } from 'zod';

import { JPEG_MIME, PDF_MIME } from '../attachments/file-type';

const MAX_FILE_NAME_LENGTH = 255;

/** The attachment fields that both formats hold. */
export const archivedAttachmentSchema = z.object({
  mime: z.enum([JPEG_MIME, PDF_MIME]),
  fileName: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  ocrText: z.string().nullable(),
  addedAt: z.iso.datetime(),
});
