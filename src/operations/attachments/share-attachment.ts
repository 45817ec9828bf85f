import { getBaseName } from '@/lib/attachments/attachment-name';
import { getFileExtension } from '@/lib/attachments/file-type';
import { buildFileName } from '@/lib/format/file-name';
import type { AttachmentDraft } from '@/lib/records/attachment';

import type { OperationContext } from '../context';
import { writeExport } from '../write-export';

/** Other apps receive a copy, which has the owner's name for the file and cannot alter the original. */
function exportAttachment(context: OperationContext, attachment: AttachmentDraft) {
  const { files } = context.services;
  const fileName = buildFileName(
    [getBaseName(attachment.fileName)],
    getFileExtension(attachment.mime),
  );
  return writeExport(context, fileName, (path) =>
    files.copy(files.getUri(attachment.filePath), path),
  );
}

export async function shareAttachment(context: OperationContext, attachment: AttachmentDraft) {
  const path = await exportAttachment(context, attachment);
  await context.services.sharing.shareFile(path, attachment.mime);
}

export async function viewAttachment(context: OperationContext, attachment: AttachmentDraft) {
  const path = await exportAttachment(context, attachment);
  await context.services.sharing.viewFile(path, attachment.mime);
}
