import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useOperation } from '@/hooks/logbook/use-operation';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { shareAttachment, viewAttachment } from '@/operations/attachments/share-attachment';

/** The actions that the photo viewer and a document row share. Each reports its own failure. */
export function useAttachmentActions() {
  const confirm = useConfirm();
  const { showErrorToast } = useToast();
  const shareFile = useOperation(shareAttachment);
  const viewFile = useOperation(viewAttachment);
  return {
    shareAttachment: (attachment: AttachmentDraft) =>
      void shareFile(attachment).catch((error: unknown) =>
        showErrorToast(error, "This file couldn't be shared."),
      ),
    openInSystemViewer: (attachment: AttachmentDraft) =>
      void viewFile(attachment).catch((error: unknown) =>
        showErrorToast(error, "This file couldn't be opened."),
      ),
    confirmRemoval: ({ fileName }: AttachmentDraft) =>
      confirm({
        title: 'Remove this file?',
        message: fileName,
        confirmLabel: 'Remove',
        isDestructive: true,
      }),
  };
}
