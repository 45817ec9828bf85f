import { Banner } from '@/components/ui/banner';
import { useServices } from '@/context/services';
import type { AttachmentPicker } from '@/hooks/attachments/use-attachment-picker';

/** Explains a refused permission or a rejected file, and offers the next step. */
export function PickerProblemBanner({ picker }: { picker: AttachmentPicker }) {
  const { links } = useServices();
  const { problem, openSource, dismissProblem } = picker;
  if (problem === null) return null;
  if (problem.kind === 'failure') {
    return (
      <Banner
        tone="overdue"
        title="Not added"
        message={problem.message}
        onDismiss={dismissProblem}
      />
    );
  }

  const permissionNotices = {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow it to take a photo, or choose a photo or file instead.',
      action: { label: 'Allow camera', onPress: () => openSource('camera') },
    },
    cameraBlocked: {
      title: 'Camera access is off',
      message: "Turn it on in your phone's settings, or choose a photo or file instead.",
      action: { label: 'Open settings', onPress: () => void links.openSystemSettings() },
    },
    photosDenied: {
      title: 'Photo access is off',
      message: "You can still pick a file, or turn photo access on in your phone's settings.",
      action: { label: 'Choose a file', onPress: () => openSource('files') },
    },
  };
  return <Banner tone="dueSoon" {...permissionNotices[problem.kind]} onDismiss={dismissProblem} />;
}
