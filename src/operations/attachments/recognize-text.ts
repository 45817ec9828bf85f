import { updateRecognizedText } from '@/db/repos/attachments/recognized-text';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { createTaskQueue } from '@/lib/tasks/task-queue';

import type { OperationContext } from '../context';

const RECOGNITION_TIMEOUT_MILLISECONDS = 60_000;

/** Forms and the background driver share it, so only one decoded image is in memory at a time. */
const enqueueRecognition = createTaskQueue();

function recognizeWithTimeout({ services }: OperationContext, filePath: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`Recognition exceeded timeout=${RECOGNITION_TIMEOUT_MILLISECONDS} ms`)),
      RECOGNITION_TIMEOUT_MILLISECONDS,
    );
    void services.textRecognizer
      .recognizeText(services.files.getUri(filePath))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to the text in a stored photo. A failure is logged and resolves to null. */
export async function recognizeText(
  context: OperationContext,
  { filePath }: Pick<AttachmentDraft, 'filePath'>,
): Promise<string | null> {
  try {
    return await enqueueRecognition(() => recognizeWithTimeout(context, filePath));
  } catch (error) {
    context.services.logger.logError(`Failed to recognize text in filePath=${filePath}`, error);
    return null;
  }
}

/** Stores the text of a saved photo, and resolves to whether it succeeded. Never rejects. */
export async function recognizeAttachment(
  context: OperationContext,
  attachment: AttachmentDraft,
): Promise<boolean> {
  const ocrText = await recognizeText(context, attachment);
  if (ocrText === null) return false;
  try {
    await updateRecognizedText(context.db, attachment.id, ocrText);
    return true;
  } catch (error) {
    context.services.logger.logError(
      `Failed to store text of attachment id=${attachment.id}`,
      error,
    );
    return false;
  }
}
