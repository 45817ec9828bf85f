import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AttachmentPickerFeedback } from '@/components/attachments/attachment-picker-feedback';
import { CardPhotoGrid } from '@/components/attachments/card-photo-grid';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { spacing } from '@/constants/theme';
import type { CardScan, ScanOutcome } from '@/hooks/contacts/use-card-scan';
import type { ContactFormOutput, ContactFormValues } from '@/lib/contacts/contact-form';

const OUTCOME_BANNERS = {
  proposed: {
    icon: 'scan',
    title: 'Check the marked fields',
    message: 'They were read from the card. Fix anything that looks wrong, then save.',
  },
  nothingNew: {
    title: 'Photo attached',
    message: 'The details on this card were already filled in, so nothing was changed.',
  },
  unreadable: {
    tone: 'dueSoon',
    title: "The card couldn't be read",
    message: 'The photo is attached. Type the details below, or scan it again in better light.',
  },
} as const satisfies Record<ScanOutcome, object>;

const BUTTON_PROPS = { variant: 'tinted', isCompact: true } as const;

interface CardScanSectionProps {
  control: Control<ContactFormValues, unknown, ContactFormOutput>;
  scan: CardScan;
}

/** The top of the contact form: the scan buttons, the card photos and the result of a scan. */
export function CardScanSection({ control, scan: { picker, outcome } }: CardScanSectionProps) {
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const hasPhotos = photos.length > 0;
  const scanButton = (
    <Button
      label="Scan card"
      icon="scan"
      {...BUTTON_PROPS}
      onPress={() => picker.openSource('camera')}
    />
  );
  const libraryButton = (
    <Button
      label="Choose photo"
      icon="images"
      {...BUTTON_PROPS}
      onPress={() => picker.openSource('photos')}
    />
  );
  return (
    <>
      {hasPhotos ? (
        <CardPhotoGrid
          photos={photos}
          onRemove={(id) => onChange(photos.filter((photo) => photo.id !== id))}
        >
          <View style={styles.buttonColumn}>
            {scanButton}
            {libraryButton}
          </View>
        </CardPhotoGrid>
      ) : (
        <ButtonRow>
          {scanButton}
          {libraryButton}
        </ButtonRow>
      )}
      <AttachmentPickerFeedback picker={picker} cameraTitle="Scan card" hasCardGuide />
      {hasPhotos && outcome !== null && <Banner {...OUTCOME_BANNERS[outcome]} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttonColumn: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
