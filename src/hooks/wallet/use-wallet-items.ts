import { findWalletItem, listWalletItems } from '@/db/repos/wallet-items';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import { deleteWalletItem, saveWalletItem } from '@/operations/wallet/write-wallet-item';

export function useWalletItems() {
  return useLogbookQuery(['walletItems'], ({ db }) => listWalletItems(db));
}

export function useWalletItem(id: string) {
  return useLogbookQuery(['walletItem', id], ({ db }) => findWalletItem(db, id));
}

export function useSaveWalletItem() {
  return useLogbookMutation(saveWalletItem);
}

export function useDeleteWalletItem() {
  return useLogbookMutation(deleteWalletItem);
}
