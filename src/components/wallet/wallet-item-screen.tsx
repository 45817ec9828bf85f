import { PendingScreen } from '@/components/ui/pending-screen';
import { useWalletItem } from '@/hooks/wallet/use-wallet-items';

import { MissingWalletItemScreen } from './missing-wallet-item-screen';
import { WalletItemDetail } from './wallet-item-detail';

export function WalletItemScreen({ id }: { id: string }) {
  const query = useWalletItem(id);
  if (query.isError || query.data === undefined) {
    return <PendingScreen title="Wallet" leading="back" query={query} />;
  }
  return query.data ? <WalletItemDetail item={query.data} /> : <MissingWalletItemScreen />;
}
