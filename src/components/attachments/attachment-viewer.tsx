import { useState } from 'react';

import { Overlay } from '@/components/overlay/overlay';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/context/services';
import { useAttachmentActions } from '@/hooks/attachments/use-attachment-actions';
import { formatByteSize } from '@/lib/format/byte-size';
import type { AttachmentDraft } from '@/lib/records/attachment';

import { MediaButton } from './fullscreen/media-button';
import { MediaFrame } from './fullscreen/media-frame';
import { PagingButtons } from './fullscreen/paging-buttons';
import { ZoomableImage } from './fullscreen/zoomable-image';
import { RenameForm, type RenameHandler } from './rename-form';

interface AttachmentViewerProps {
  /** Photos only. */
  attachments: AttachmentDraft[];
  initialId: string;
  canShare?: boolean;
  onRename?: RenameHandler;
  /** Called after the owner has confirmed, and after `onClose`. */
  onRemove?: (id: string) => void;
  onClose: () => void;
}

/** Shows photos full screen while it is mounted. */
export function AttachmentViewer({
  attachments,
  initialId,
  canShare = true,
  onRename,
  onRemove,
  onClose,
}: AttachmentViewerProps) {
  const { files, region } = useServices();
  const { shareAttachment, confirmRemoval } = useAttachmentActions();
  const [currentId, setCurrentId] = useState(initialId);
  const [isRenaming, setIsRenaming] = useState(false);
  const index = attachments.findIndex(({ id }) => id === currentId);
  const attachment = attachments[index];
  if (!attachment) return null;

  const showAdjacent = (step: number) => setCurrentId(attachments[index + step]?.id ?? currentId);
  const confirmAndRemove = async () => {
    if (!(await confirmRemoval(attachment))) return;
    onClose();
    onRemove?.(attachment.id);
  };

  const size = formatByteSize(attachment.sizeBytes, region.locale);
  const footer = (
    <>
      {canShare && (
        <MediaButton
          label="Share"
          icon="share-outline"
          onPress={() => shareAttachment(attachment)}
        />
      )}
      {onRename && (
        <MediaButton label="Rename" icon="create-outline" onPress={() => setIsRenaming(true)} />
      )}
      {onRemove && (
        <MediaButton label="Remove" icon="trash-outline" onPress={() => void confirmAndRemove()} />
      )}
    </>
  );

  return (
    <>
      <Overlay label="Photo viewer" placement="fullscreen" onDismiss={onClose}>
        <MediaFrame
          title={attachment.fileName}
          subtitle={
            attachments.length > 1 ? `${index + 1} of ${attachments.length} · ${size}` : size
          }
          closeLabel="Close photo"
          onClose={onClose}
          footer={footer}
        >
          <ZoomableImage
            key={attachment.id}
            uri={files.getUri(attachment.filePath)}
            label={attachment.fileName}
            onSwipe={showAdjacent}
          />
          <PagingButtons index={index} pageCount={attachments.length} onStep={showAdjacent} />
        </MediaFrame>
      </Overlay>
      {onRename && isRenaming && (
        <Sheet title="Rename" onClose={() => setIsRenaming(false)}>
          <RenameForm
            attachment={attachment}
            onRename={onRename}
            onRenamed={() => setIsRenaming(false)}
          />
        </Sheet>
      )}
    </>
  );
}
