/** Arranges wallet items and contacts through the app's own operations. */
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { ContactFields } from '@/lib/records/contact';
import type { WalletItemFields } from '@/lib/records/wallet-item';
import { saveContact } from '@/operations/contacts/write-contact';
import type { OperationContext } from '@/operations/context';
import { saveWalletItem } from '@/operations/wallet/write-wallet-item';

interface SaveOptions {
  id?: string;
  photos?: AttachmentDraft[];
}

/** The default is a Card named `Fuel card` with the number `7000 1234 5678 7765`. */
export function addWalletItem(
  context: OperationContext,
  { id, photos = [], ...overrides }: Partial<WalletItemFields> & SaveOptions = {},
): Promise<string> {
  const fields: WalletItemFields = {
    kind: 'card',
    title: 'Fuel card',
    number: '7000 1234 5678 7765',
    expires: null,
    phone: null,
    notes: '',
    ...overrides,
  };
  return saveWalletItem(context, { id, fields, photos });
}

/** The default has only a name, `Marcus Webb`. */
export function addContact(
  context: OperationContext,
  { id, photos = [], ...overrides }: Partial<ContactFields> & SaveOptions = {},
): Promise<string> {
  const fields: ContactFields = {
    name: 'Marcus Webb',
    company: null,
    phone: null,
    email: null,
    website: null,
    metPlace: null,
    metDate: null,
    notes: '',
    ...overrides,
  };
  return saveContact(context, { id, fields, photos });
}
