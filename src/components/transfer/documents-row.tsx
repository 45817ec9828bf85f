import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import {
  isFileSelected,
  listDocuments,
  type CoachFile,
  type TransferSelection,
} from '@/lib/transfer/transfer-selection';

interface DocumentsRowProps {
  files: CoachFile[];
  selection: TransferSelection;
}

/** There is no switch for all documents: a manual belongs to the coach, and a policy to the seller. */
export function DocumentsRow({ files, selection }: DocumentsRowProps) {
  const { formatFileSelection } = useArchiveFormat();
  const documents = listDocuments(files);
  if (documents.length === 0) return null;

  const selectedDocuments = documents.filter((file) => isFileSelected(file, selection));
  return (
    <RowGroup>
      <ListRow
        icon="document-text"
        title="Coach documents"
        subtitle={formatFileSelection(selectedDocuments, documents.length)}
        hasChevron
        onPress={() => router.push('/transfer/documents')}
      />
    </RowGroup>
  );
}
