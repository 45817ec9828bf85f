import { useController, type Control } from 'react-hook-form';

import { AttachmentPickerFeedback } from '@/components/attachments/attachment-picker-feedback';
import { CardPhotoGrid } from '@/components/attachments/card-photo-grid';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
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

interface CardScanSectionProps {
  control: Control<ContactFormValues, unknown, ContactFormOutput>;
  scan: CardScan;
}

/** The top of the contact form: the scan buttons, the card photos and the result of a scan. */
export function CardScanSection({ control, scan: { picker, outcome } }: CardScanSectionProps) {
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const hasPhotos = photos.length > 0;
  return (
    <>
      <ButtonRow>
        <Button
          label="Scan card"
          icon="scan"
          variant="tinted"
          isCompact
          onPress={() => picker.openSource('camera')}
        />
        <Button
          label="Choose photo"
          icon="images"
          variant="tinted"
          isCompact
          onPress={() => picker.openSource('photos')}
        />
      </ButtonRow>
      <AttachmentPickerFeedback picker={picker} cameraTitle="Scan card" hasCardGuide />
      {hasPhotos && (
        <CardPhotoGrid
          photos={photos}
          onRemove={(id) => onChange(photos.filter((photo) => photo.id !== id))}
        />
      )}
      {hasPhotos && outcome !== null && <Banner {...OUTCOME_BANNERS[outcome]} />}
    </>
  );
}
