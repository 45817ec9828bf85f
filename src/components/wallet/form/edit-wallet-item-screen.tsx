import { PendingScreen } from '@/components/ui/pending-screen';
import { useInitialRecord } from '@/hooks/logbook/use-initial-record';
import { useWalletItem } from '@/hooks/wallet/use-wallet-items';

import { MissingWalletItemScreen } from '../missing-wallet-item-screen';
import { LockableWalletForm } from './lockable-wallet-form';

export function EditWalletItemScreen({ id }: { id: string }) {
  const query = useWalletItem(id);
  const item = useInitialRecord(query);
  if (item === undefined) return <PendingScreen title="Edit" query={query} />;
  return item ? <LockableWalletForm item={item} /> : <MissingWalletItemScreen />;
}
