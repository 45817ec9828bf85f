import { z } from 'zod';

import type { CalendarDate } from '../dates/calendar-date';
import type { AttachmentDraft } from '../records/attachment';
import { walletItemFieldsSchema, type WalletItem, type WalletKind } from '../records/wallet-item';
import { containsNumber } from './wallet-number';

export interface WalletFormValues {
  kind: WalletKind;
  title: string;
  number: string;
  expires: CalendarDate | null;
  phone: string;
  notes: string;
  photos: AttachmentDraft[];
}

export const walletFormSchema = walletItemFieldsSchema
  .extend({ photos: z.custom<AttachmentDraft[]>() })
  .refine(({ kind, phone }) => kind !== 'emergency' || phone !== null, {
    path: ['phone'],
    error: 'Enter the number to call',
  })
  .refine(({ title, number }) => !number || !containsNumber(title, number), {
    path: ['title'],
    error: 'Leave the number out of the name, which shows in Search and reminders',
  });

export type WalletFormOutput = z.output<typeof walletFormSchema>;

export function toWalletFormValues(item: Partial<WalletItem> = {}): WalletFormValues {
  return {
    kind: item.kind ?? 'membership',
    title: item.title ?? '',
    number: item.number ?? '',
    expires: item.expires ?? null,
    phone: item.phone ?? '',
    notes: item.notes ?? '',
    photos: item.photos ?? [],
  };
}
