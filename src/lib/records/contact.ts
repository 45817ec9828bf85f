import { z } from 'zod';

import type { AttachmentDraft } from './attachment';
import { dateField, nameField, notesField, optionalTextField } from './fields';
import { emailField, phoneField, websiteField } from './link-fields';

export const contactFieldsSchema = z.object({
  name: nameField,
  company: optionalTextField,
  phone: phoneField,
  email: emailField,
  website: websiteField,
  metPlace: optionalTextField,
  metDate: dateField.nullable(),
  notes: notesField,
});

export type ContactFields = z.output<typeof contactFieldsSchema>;

export interface Contact extends ContactFields {
  id: string;
}

export interface ContactWithPhotos extends Contact {
  photos: AttachmentDraft[];
}
