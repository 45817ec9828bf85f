import type { Attachment } from '@/lib/records/attachment';
import type { LongTask } from '@/lib/tasks/long-task';

import type { OperationContext } from '../context';
import type { MemberSource } from './write-archive';

/** Splits `attachments` by whether their files exist. Stored ones get the size of their file. */
export async function locateAttachmentFiles(
  { services: { files } }: OperationContext,
  attachments: Attachment[],
  task: LongTask,
) {
  const storedAttachments: Attachment[] = [];
  const missingAttachments: Attachment[] = [];
  for (const [index, attachment] of attachments.entries()) {
    await task.reportProgress(index / attachments.length);
    const sizeBytes = await files.getSize(files.getUri(attachment.filePath));
    if (sizeBytes === null) missingAttachments.push(attachment);
    else storedAttachments.push({ ...attachment, sizeBytes });
  }
  return { storedAttachments, missingAttachments };
}

export function createFileSource(
  { services: { files } }: OperationContext,
  name: string,
  { filePath, sizeBytes }: Pick<Attachment, 'filePath' | 'sizeBytes'>,
): MemberSource {
  return {
    name,
    sizeBytes,
    isCompressible: false,
    readBytes: () => files.readBytes(files.getUri(filePath)),
  };
}
