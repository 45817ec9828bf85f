import { useState } from 'react';

import { AttachmentPickerFeedback } from '@/components/attachments/attachment-picker-feedback';
import { AttachmentRow } from '@/components/attachments/attachment-row';
import { AttachmentViewer } from '@/components/attachments/attachment-viewer';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { Note } from '@/components/ui/note';
import { OptionSheet } from '@/components/ui/option-sheet';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useCoachDocuments } from '@/hooks/attachments/use-coach-documents';
import { useFormat } from '@/hooks/use-format';
import { isImage } from '@/lib/records/attachment';
import type { Coach } from '@/lib/records/coach';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Camera', description: 'Photograph a paper document', icon: 'camera' },
  { value: 'photos', label: 'Photos', description: 'Choose from your library', icon: 'images' },
  { value: 'files', label: 'File', description: 'A PDF or picture, up to 20 MB', icon: 'document' },
] as const;

export function DocumentsScreen({ coach }: { coach: Coach }) {
  const { formatCount } = useFormat();
  const { query, picker, renameDocument, removeDocument } = useCoachDocuments(coach.id);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const documents = query.data ?? [];
  const hasDocuments = documents.length > 0;
  const chooseSource = () => setIsChoosingSource(true);

  const emptyState = (
    <EmptyState
      illustration="documents"
      title="No documents yet"
      message="Keep your manuals, warranty, registration and insurance here."
      action={{ label: 'Add a document', icon: 'add', onPress: chooseSource }}
    />
  );
  const documentList = (
    <>
      <RowGroup>
        {documents.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onOpenPhoto={setViewedId}
            onRename={renameDocument}
            onRemove={removeDocument}
          />
        ))}
      </RowGroup>
      <Note text="Search finds documents by name, and photos by the words in them." />
    </>
  );

  return (
    <Screen
      title="Documents"
      subtitle={
        hasDocuments ? `${coach.name} · ${formatCount(documents.length, 'file')}` : coach.name
      }
      toolbar={<AttachmentPickerFeedback picker={picker} cameraTitle="Document" />}
      fab={hasDocuments && <Fab label="Add a document" text="Add" onPress={chooseSource} />}
    >
      <QueryView query={query}>{() => (hasDocuments ? documentList : emptyState)}</QueryView>
      <OptionSheet
        isOpen={isChoosingSource}
        title="Add a document"
        options={SOURCE_OPTIONS}
        onSelect={picker.openSource}
        onClose={() => setIsChoosingSource(false)}
      />
      {viewedId !== null && (
        <AttachmentViewer
          attachments={documents.filter(isImage)}
          initialId={viewedId}
          onRename={renameDocument}
          onRemove={removeDocument}
          onClose={() => setViewedId(null)}
        />
      )}
    </Screen>
  );
}
