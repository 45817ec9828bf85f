import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import {
  isFileSelected,
  listOfferedAttachments,
  type CoachFile,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';
import { setTransferSelection } from '@/stores/transfer-draft';

interface AttachmentsRowProps {
  files: CoachFile[];
  selection: TransferSelection;
}

export function AttachmentsRow({ files, selection }: AttachmentsRowProps) {
  const { formatFileSelection } = useArchiveFormat();
  const attachments = listOfferedAttachments(files, selection);
  const selectedAttachments = attachments.filter((file) => isFileSelected(file, selection));
  const description = formatFileSelection(selectedAttachments, attachments.length);

  const reviewProps = selection.includesAttachments &&
    attachments.length > 0 && {
      label: `Review attachments, ${description}`,
      subtitle: (
        <Text variant="caption" color="textSecondary">
          {description} ·{' '}
          <Text variant="label" color="primary">
            Review
          </Text>
        </Text>
      ),
      onPress: () => router.push('/transfer/attachments'),
    };

  return (
    <ListRow
      icon="attach"
      title="Attachments"
      subtitle={description}
      {...reviewProps}
      control={
        <Switch
          label="Attachments"
          value={selection.includesAttachments}
          onChange={(includesAttachments) =>
            setTransferSelection({ ...selection, includesAttachments })
          }
        />
      }
    />
  );
}
