import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { usePhotoPicker } from '@/hooks/attachments/use-photo-picker';
import { useTextRecognition } from '@/hooks/attachments/use-text-recognition';
import { toAttachmentName } from '@/lib/attachments/attachment-name';
import { parseBusinessCard } from '@/lib/business-card-parser';
import {
  CARD_FIELDS,
  proposeCardValues,
  type CardField,
  type ContactFormOutput,
  type ContactFormValues,
} from '@/lib/contacts/contact-form';
import type { AttachmentDraft } from '@/lib/records/attachment';

export type ScanOutcome = 'proposed' | 'nothingNew' | 'unreadable';
export type CardScan = ReturnType<typeof useCardScan>;

/** Attaches a card photo to `form`, and fills its blank fields from the recognized text. */
export function useCardScan(form: UseFormReturn<ContactFormValues, unknown, ContactFormOutput>) {
  const recognizeText = useTextRecognition();
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const [proposedFields, setProposedFields] = useState<CardField[]>([]);

  async function scanPhoto(photo: AttachmentDraft) {
    const ocrText = await recognizeText(photo);
    const fileName = toAttachmentName('Business card', photo.mime);
    form.setValue('photos', [...form.getValues('photos'), { ...photo, fileName, ocrText }]);

    const card = parseBusinessCard(ocrText ?? '');
    const proposal = proposeCardValues(card, form.getValues());
    const filledFields = CARD_FIELDS.filter((field) => field in proposal);
    for (const field of filledFields) {
      form.setValue(field, proposal[field] ?? '', { shouldValidate: true });
    }
    setProposedFields((fields) => [...fields, ...filledFields]);

    if (filledFields.length > 0) setOutcome('proposed');
    else setOutcome(CARD_FIELDS.some((field) => card[field]) ? 'nothingNew' : 'unreadable');
  }

  return {
    picker: usePhotoPicker(scanPhoto),
    outcome,
    /** The fields that hold a value from a card which the owner has not edited. */
    proposedFields,
    markEdited: (field: CardField) =>
      setProposedFields((fields) => fields.filter((other) => other !== field)),
  };
}
