import { Overlay } from '@/components/overlay/overlay';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import type { AttachmentPicker } from '@/hooks/attachments/use-attachment-picker';

import { CameraPanel } from './fullscreen/camera-panel';
import { PickerProblemBanner } from './picker-problem-banner';

interface AttachmentPickerFeedbackProps {
  picker: AttachmentPicker;
  cameraTitle: string;
  hasCardGuide?: boolean;
}

/** Renders the camera, the progress and the problems of `useAttachmentPicker`. */
export function AttachmentPickerFeedback({
  picker,
  cameraTitle,
  hasCardGuide,
}: AttachmentPickerFeedbackProps) {
  const { isCameraOpen, progress } = picker;
  return (
    <>
      <PickerProblemBanner picker={picker} />
      {isCameraOpen && (
        <Overlay label={cameraTitle} placement="fullscreen" onDismiss={picker.closeCamera}>
          <CameraPanel
            title={cameraTitle}
            hasCardGuide={hasCardGuide}
            onCapture={picker.addCameraPhoto}
            onClose={picker.closeCamera}
          />
        </Overlay>
      )}
      {/* Progress blocks the form, which could otherwise be saved without the file. */}
      {progress?.fileCount === 1 && !isCameraOpen && (
        <ProgressSheet title="Adding the file" fraction={null} />
      )}
      {progress !== null && progress.fileCount > 1 && (
        <ProgressSheet
          title={`Adding ${progress.fileCount} files`}
          fraction={progress.fraction}
          onCancel={progress.cancel}
        />
      )}
    </>
  );
}
