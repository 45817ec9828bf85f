import { z } from 'zod';

import type { BusinessCard } from '../business-card-parser';
import type { CalendarDate } from '../dates/calendar-date';
import type { AttachmentDraft } from '../records/attachment';
import { contactFieldsSchema, type ContactWithPhotos } from '../records/contact';

export type CardField = keyof BusinessCard;
export type CardProposal = Partial<Record<CardField, string>>;

export const CARD_FIELDS: CardField[] = ['name', 'company', 'phone', 'email', 'website'];

export interface ContactFormValues extends Record<CardField, string> {
  metPlace: string;
  metDate: CalendarDate | null;
  notes: string;
  photos: AttachmentDraft[];
}

export const contactFormSchema = contactFieldsSchema.extend({
  photos: z.custom<AttachmentDraft[]>(),
});

export type ContactFormOutput = z.output<typeof contactFormSchema>;

export function toContactFormValues(contact: Partial<ContactWithPhotos> = {}): ContactFormValues {
  return {
    name: contact.name ?? '',
    company: contact.company ?? '',
    phone: contact.phone ?? '',
    email: contact.email ?? '',
    website: contact.website ?? '',
    metPlace: contact.metPlace ?? '',
    metDate: contact.metDate ?? null,
    notes: contact.notes ?? '',
    photos: contact.photos ?? [],
  };
}

/** Returns the values of `card` for the fields that are blank. A scan never replaces text. */
export function proposeCardValues(card: BusinessCard, values: ContactFormValues): CardProposal {
  return Object.fromEntries(
    CARD_FIELDS.filter((field) => card[field] !== null && values[field].trim() === '').map(
      (field) => [field, card[field]],
    ),
  );
}
