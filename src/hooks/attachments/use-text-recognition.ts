import { useOperation } from '@/hooks/logbook/use-operation';
import { recognizeText } from '@/operations/attachments/recognize-text';

/** Returns a function that resolves to the text in a stored photo, or to null on failure. */
export function useTextRecognition() {
  return useOperation(recognizeText);
}
