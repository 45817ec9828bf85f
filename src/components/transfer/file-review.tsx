import { useState } from 'react';

import { AttachmentViewer } from '@/components/attachments/attachment-viewer';
import { goBack } from '@/components/nav/go-back';
import { Button } from '@/components/ui/button';
import { CardRow } from '@/components/ui/card-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import { useTransferInventory } from '@/hooks/transfer/use-transfer-draft';
import {
  isFileSelected,
  listDocuments,
  listOfferedAttachments,
  setFilesSelected,
  type CoachFile,
  type TransferInventory,
} from '@/lib/transfer/transfer-selection';
import { setTransferSelection, useTransferDraftStore } from '@/stores/transfer-draft';

import { FileReviewRow } from './file-review-row';

const FILE_KINDS = {
  attachments: {
    title: 'Attachments',
    subtitle: 'Receipts can show your name and address',
    listFiles: listOfferedAttachments,
  },
  documents: {
    title: 'Coach documents',
    subtitle: 'Choose the ones that go with the coach',
    listFiles: listDocuments,
  },
};

export type FileKind = keyof typeof FILE_KINDS;

export function FileReview({ coachId, kind }: { coachId: string; kind: FileKind }) {
  const { title, subtitle, listFiles } = FILE_KINDS[kind];
  const { formatFileSelection } = useArchiveFormat();
  const inventoryQuery = useTransferInventory(coachId);
  const selection = useTransferDraftStore((draft) => draft.selection);
  const [viewedFile, setViewedFile] = useState<CoachFile | null>(null);

  function selectFiles(files: CoachFile[], isSelected: boolean) {
    setTransferSelection(setFilesSelected(selection, files, isSelected));
  }

  function renderList(inventory: TransferInventory) {
    const files = listFiles(inventory.files, selection);
    if (files.length === 0) {
      return (
        <EmptyState
          illustration="documents"
          title="No files to review"
          message="Nothing that you included has a file attached."
        />
      );
    }
    const selectedFiles = files.filter((file) => isFileSelected(file, selection));
    const isAllSelected = selectedFiles.length === files.length;
    return (
      <ScreenList
        data={files}
        extraData={selection}
        keyExtractor={(file) => file.id}
        ListHeaderComponent={
          <SectionHeader
            title={formatFileSelection(selectedFiles, files.length)}
            action={{
              label: isAllSelected ? 'Select none' : 'Select all',
              onPress: () => selectFiles(files, !isAllSelected),
            }}
          />
        }
        renderItem={({ item: file, index }) => (
          <CardRow isFirst={index === 0} isLast={index === files.length - 1}>
            <FileReviewRow
              file={file}
              isSelected={isFileSelected(file, selection)}
              onChange={(isSelected) => selectFiles([file], isSelected)}
              onView={() => setViewedFile(file)}
            />
          </CardRow>
        )}
      />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <QueryView query={inventoryQuery}>{renderList}</QueryView>
      {viewedFile && (
        <AttachmentViewer
          attachments={[viewedFile]}
          initialId={viewedFile.id}
          onClose={() => setViewedFile(null)}
        />
      )}
    </Screen>
  );
}
