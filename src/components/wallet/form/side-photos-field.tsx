import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentPickerFeedback } from '@/components/attachments/attachment-picker-feedback';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { SidePhotos } from '@/hooks/wallet/use-side-photos';
import { CARD_SIDES, type CardSide } from '@/lib/records/wallet-item';
import { CARD_SIDE_LABELS } from '@/lib/wallet/wallet-text';

import { SidePhotoSlot } from './side-photo-slot';

type PhotoOption = SheetOption<'camera' | 'photos' | 'remove'>;

const SOURCE_OPTIONS: PhotoOption[] = [
  { value: 'camera', label: 'Take a photo', icon: 'camera' },
  { value: 'photos', label: 'Choose a photo', icon: 'images' },
];
const REMOVE_OPTION: PhotoOption = {
  value: 'remove',
  label: 'Remove photo',
  icon: 'trash',
  tone: 'overdue',
};

export function SidePhotosField({ sidePhotos }: { sidePhotos: SidePhotos }) {
  const { photos, picker, pickPhoto, removePhoto } = sidePhotos;
  const [selectedSide, setSelectedSide] = useState<CardSide>('front');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const findPhoto = (side: CardSide) => photos.find((photo) => photo.side === side);
  const title = `${CARD_SIDE_LABELS[selectedSide]} of the card`;

  function openSheet(side: CardSide) {
    setSelectedSide(side);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SectionHeader title="Photos" />
      <AttachmentPickerFeedback picker={picker} cameraTitle={title} hasCardGuide />
      <View style={styles.slots}>
        {CARD_SIDES.map((side) => (
          <SidePhotoSlot
            key={side}
            side={side}
            photo={findPhoto(side)}
            onPress={() => openSheet(side)}
          />
        ))}
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={findPhoto(selectedSide) ? [...SOURCE_OPTIONS, REMOVE_OPTION] : SOURCE_OPTIONS}
        onSelect={(action) =>
          action === 'remove' ? removePhoto(selectedSide) : pickPhoto(selectedSide, action)
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ slots: { flexDirection: 'row', gap: spacing.md } });
