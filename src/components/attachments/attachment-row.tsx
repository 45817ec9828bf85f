import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Sheet } from '@/components/ui/sheet';
import { sizes } from '@/constants/theme';
import { useAttachmentActions } from '@/hooks/attachments/use-attachment-actions';
import { useFormat } from '@/hooks/use-format';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatByteSize } from '@/lib/format/byte-size';
import { formatDate } from '@/lib/format/date-format';
import { isImage, type AttachmentDraft } from '@/lib/records/attachment';

import { AttachmentThumbnail } from './attachment-thumbnail';
import { RenameForm, type RenameHandler } from './rename-form';

const OPTIONS = [
  { value: 'share', label: 'Share', icon: 'share-outline' },
  { value: 'rename', label: 'Rename', icon: 'create-outline' },
  { value: 'remove', label: 'Remove', icon: 'trash-outline', tone: 'overdue' },
] as const;

interface AttachmentRowProps {
  attachment: AttachmentDraft;
  /** A PDF opens in the system viewer instead. */
  onOpenPhoto: (id: string) => void;
  onRename: RenameHandler;
  /** Called after the owner has confirmed. */
  onRemove: (id: string) => void;
}

export function AttachmentRow({ attachment, onOpenPhoto, onRename, onRemove }: AttachmentRowProps) {
  const { locale } = useFormat();
  const { shareAttachment, openInSystemViewer, confirmRemoval } = useAttachmentActions();
  const [openSheet, setOpenSheet] = useState<'options' | 'rename' | null>(null);
  const { id, fileName, sizeBytes, addedAt } = attachment;
  const closeSheet = () => setOpenSheet(null);

  async function confirmAndRemove() {
    if (await confirmRemoval(attachment)) onRemove(id);
  }

  const actions = {
    share: () => shareAttachment(attachment),
    rename: () => setOpenSheet('rename'),
    remove: () => void confirmAndRemove(),
  };

  return (
    <>
      <ListRow
        leading={<AttachmentThumbnail attachment={attachment} width={sizes.tile} />}
        title={fileName}
        subtitle={`${formatDate(toCalendarDate(new Date(addedAt)))} · ${formatByteSize(sizeBytes, locale)}`}
        onPress={() => (isImage(attachment) ? onOpenPhoto(id) : openInSystemViewer(attachment))}
        onDelete={actions.remove}
        control={
          <IconButton
            label={`Options for ${fileName}`}
            icon="ellipsis-horizontal"
            variant="plain"
            tone="neutral"
            onPress={() => setOpenSheet('options')}
          />
        }
      />
      <OptionSheet
        isOpen={openSheet === 'options'}
        title={fileName}
        options={OPTIONS}
        onSelect={(action) => actions[action]()}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === 'rename'} title="Rename" onClose={closeSheet}>
        <RenameForm attachment={attachment} onRename={onRename} onRenamed={closeSheet} />
      </Sheet>
    </>
  );
}
