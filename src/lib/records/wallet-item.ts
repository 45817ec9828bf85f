import { z } from 'zod';

import { dateField, nameField, notesField, optionalTextField } from './fields';

export const walletItemFieldsSchema = z.object({
  kind: z.enum(['membership', 'card', 'emergency']),
  title: nameField,
  number: optionalTextField,
  expires: dateField.nullable(),
  phone: optionalTextField,
  notes: notesField,
});
