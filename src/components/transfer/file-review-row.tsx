import { AttachmentThumbnail } from '@/components/attachments/attachment-thumbnail';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { IconButton } from '@/components/ui/icon-button';
import { sizes } from '@/constants/theme';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import { formatDate } from '@/lib/format/date-format';
import type { CoachFile } from '@/lib/transfer/transfer-selection';

interface FileReviewRowProps {
  file: CoachFile;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
  onView: () => void;
}

export function FileReviewRow({ file, isSelected, onChange, onView }: FileReviewRowProps) {
  const { formatSize } = useArchiveFormat();
  const { fileName, entryName, entryDate, sizeBytes } = file;
  return (
    <CheckboxRow
      label={fileName}
      description={entryDate ? `${entryName}\n${formatDate(entryDate)}` : formatSize(sizeBytes)}
      leading={<AttachmentThumbnail attachment={file} width={sizes.tile} height={sizes.tile} />}
      control={<IconButton label={`View ${fileName}`} icon="eye-outline" onPress={onView} />}
      value={isSelected}
      onChange={onChange}
    />
  );
}
