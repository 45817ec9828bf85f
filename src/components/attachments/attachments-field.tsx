import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from '@/components/forms/field-props';
import { Note } from '@/components/ui/note';
import { RowGroup } from '@/components/ui/row-group';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useAttachmentDrafts } from '@/hooks/attachments/use-attachment-drafts';
import { useAttachmentPicker } from '@/hooks/attachments/use-attachment-picker';
import { isImage, type AttachmentDraft } from '@/lib/records/attachment';

import { AttachmentPickerFeedback } from './attachment-picker-feedback';
import { AttachmentRow } from './attachment-row';
import { AttachmentThumbnail } from './attachment-thumbnail';
import { AttachmentViewer } from './attachment-viewer';
import { SOURCE_BUTTON_HEIGHT, SourceButtons } from './source-buttons';

const THUMBNAIL_WIDTH = 64;

interface AttachmentsFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'hint'
> {
  /** Opens the camera once, on mount. */
  opensCamera?: boolean;
}

/**
 * A form field whose value is `AttachmentDraft[]`. It recognizes the text of each added photo, and
 * on unmount removes the files that were not saved.
 */
export function AttachmentsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  opensCamera = false,
}: AttachmentsFieldProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  const drafts: AttachmentDraft[] = value;
  const { isRecognizing, addDraft, renameDraft, removeDraft } = useAttachmentDrafts(
    drafts,
    onChange,
  );
  const picker = useAttachmentPicker({ allowsMultiple: true, onAdd: addDraft });
  const [viewedId, setViewedId] = useState<string | null>(null);
  const photos = drafts.filter(isImage);
  const documents = drafts.filter((draft) => !isImage(draft));

  const openInitialCamera = useEffectEvent(() => {
    if (opensCamera) picker.openSource('camera');
  });
  useEffect(() => openInitialCamera(), []);

  return (
    <View style={styles.field}>
      <SectionHeader title={label} />
      {documents.length > 0 && (
        <RowGroup>
          {documents.map((draft) => (
            <AttachmentRow
              key={draft.id}
              attachment={draft}
              onOpenPhoto={setViewedId}
              onRename={renameDraft}
              onRemove={removeDraft}
            />
          ))}
        </RowGroup>
      )}
      <View style={styles.grid}>
        {photos.map((photo) => (
          <ScalePressable
            key={photo.id}
            label={`View ${photo.fileName}`}
            onPress={() => setViewedId(photo.id)}
          >
            <AttachmentThumbnail
              attachment={photo}
              width={THUMBNAIL_WIDTH}
              height={SOURCE_BUTTON_HEIGHT}
            />
          </ScalePressable>
        ))}
        <View style={styles.sources}>
          <SourceButtons onSelect={picker.openSource} />
        </View>
      </View>
      {isRecognizing && <Note icon="scan-outline" text="Reading the text on this phone…" />}
      <AttachmentPickerFeedback picker={picker} cameraTitle={label} />
      {viewedId !== null && (
        <AttachmentViewer
          attachments={photos}
          initialId={viewedId}
          onRename={renameDraft}
          onRemove={removeDraft}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The basis leaves room for one thumbnail in the row on a phone. More wrap the buttons below.
  sources: { flexGrow: 1, flexBasis: 240 },
});
