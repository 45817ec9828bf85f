import { z } from 'zod';

import type { AttachmentDraft } from './attachment';
import { dateField, nameField, notesField, optionalTextField } from './fields';
import { phoneField } from './link-fields';

/** In the order of the wallet's sections. */
export const WALLET_KINDS = ['emergency', 'membership', 'card'] as const;
export type WalletKind = (typeof WALLET_KINDS)[number];

export const CARD_SIDES = ['front', 'back'] as const;
export type CardSide = (typeof CARD_SIDES)[number];

export const walletItemFieldsSchema = z.object({
  kind: z.enum(WALLET_KINDS),
  title: nameField,
  number: optionalTextField,
  expires: dateField.nullable(),
  phone: phoneField,
  notes: notesField,
});

export type WalletItemFields = z.output<typeof walletItemFieldsSchema>;

export interface WalletItem extends WalletItemFields {
  id: string;
  /** The insertion order, which selects the card's colour. */
  sequence: number;
  /** At most one for each side, the front first. */
  photos: AttachmentDraft[];
}

/** The number, photos and notes of a locked item, and its form, need the phone's unlock. */
export function requiresUnlock({ kind }: Pick<WalletItemFields, 'kind'>): boolean {
  return kind === 'card';
}
