import { deleteWalletItemRow, upsertWalletItem } from '@/db/repos/wallet-items';
import type { AttachmentDraft } from '@/lib/records/attachment';
import { walletItemFieldsSchema, type WalletItemFields } from '@/lib/records/wallet-item';

import {
  deleteWithAttachments,
  eraseDeletedText,
  saveWithAttachments,
} from '../attachments/attachment-transactions';
import type { OperationContext } from '../context';

interface WalletItemInput {
  /** Absent for a new item. */
  id?: string;
  fields: WalletItemFields;
  photos: AttachmentDraft[];
}

/** Resolves to the item's id. */
export async function saveWalletItem(
  context: OperationContext,
  { id = context.services.crypto.createId(), fields, photos }: WalletItemInput,
): Promise<string> {
  const item = { ...walletItemFieldsSchema.parse(fields), id };
  await saveWithAttachments(context, { parentType: 'wallet', parentId: id }, photos, (tx) =>
    upsertWalletItem(tx, item),
  );
  // A number or PIN that the edit removed would otherwise stay in the log.
  await eraseDeletedText(context);
  return id;
}

export function deleteWalletItem(context: OperationContext, id: string): Promise<void> {
  return deleteWithAttachments(context, { parentType: 'wallet', parentId: id }, (tx) =>
    deleteWalletItemRow(tx, id),
  );
}
