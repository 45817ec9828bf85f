import { z } from 'zod';

import { dateField, nameField, notesField, optionalTextField } from './fields';

export const contactFieldsSchema = z.object({
  name: nameField,
  company: optionalTextField,
  phone: optionalTextField,
  email: optionalTextField,
  website: optionalTextField,
  metPlace: optionalTextField,
  metDate: dateField.nullable(),
  notes: notesField,
});
