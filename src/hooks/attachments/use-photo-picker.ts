import { isImage, type AttachmentDraft } from '@/lib/records/attachment';
import { UserFacingError } from '@/lib/user-facing-error';

import { useAttachmentPicker } from './use-attachment-picker';

/** Picks one photo. The file picker, offered when photo access is off, can also return a PDF. */
export function usePhotoPicker(onAdd: (photo: AttachmentDraft) => void | Promise<void>) {
  return useAttachmentPicker({
    allowsMultiple: false,
    onAdd: (draft) => {
      if (isImage(draft)) return onAdd(draft);
      throw new UserFacingError(`File mime=${draft.mime} is not an image`, 'Choose a photo.');
    },
  });
}
