import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { AttachmentSource } from '@/hooks/attachments/use-attachment-picker';
import { usePhotoPicker } from '@/hooks/attachments/use-photo-picker';
import { toAttachmentName } from '@/lib/attachments/attachment-name';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { CardSide } from '@/lib/records/wallet-item';
import type { WalletFormOutput, WalletFormValues } from '@/lib/wallet/wallet-form';
import { CARD_SIDE_LABELS } from '@/lib/wallet/wallet-text';

import { usePickerExemption } from './use-wallet-reveal';

export type SidePhotos = ReturnType<typeof useSidePhotos>;

/** Edits the front and back photos of `form`. They are never put through text recognition. */
export function useSidePhotos(form: UseFormReturn<WalletFormValues, unknown, WalletFormOutput>) {
  const photos = useWatch({ control: form.control, name: 'photos' });
  const pickedSideRef = useRef<CardSide>('front');

  function listOtherPhotos(side: CardSide) {
    return form.getValues('photos').filter((photo) => photo.side !== side);
  }

  function setPickedPhoto(photo: AttachmentDraft) {
    const side = pickedSideRef.current;
    const fileName = toAttachmentName(CARD_SIDE_LABELS[side], photo.mime);
    form.setValue('photos', [...listOtherPhotos(side), { ...photo, side, fileName }]);
  }

  const picker = usePhotoPicker(setPickedPhoto);
  usePickerExemption(picker.isPicking);

  return {
    photos,
    picker,
    pickPhoto: (side: CardSide, source: AttachmentSource) => {
      pickedSideRef.current = side;
      picker.openSource(source);
    },
    removePhoto: (side: CardSide) => form.setValue('photos', listOtherPhotos(side)),
  };
}
