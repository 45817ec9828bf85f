import { useBackgroundRecognition } from '@/hooks/attachments/use-background-recognition';

/** Mounted once. It has no children, so its progress renders nothing else again. */
export function TextRecognitionDriver() {
  useBackgroundRecognition();
  return null;
}
