import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useWalletReveal } from '@/hooks/wallet/use-wallet-reveal';
import type { WalletItem } from '@/lib/records/wallet-item';

import { WalletForm } from './wallet-form';

/** The lock follows the stored kind, so choosing another kind in the form does not lift it. */
export function LockableWalletForm({ item }: { item: WalletItem }) {
  const { isLocked, revealItem } = useWalletReveal(item);
  return (
    <>
      <WalletForm item={item} isLocked={isLocked} />
      {isLocked && (
        <Screen title="Edit card" leading="close">
          <EmptyState
            illustration="wallet"
            title="This card is locked"
            message={`Unlock ${item.title} to edit it. Anything you typed is still here.`}
            action={{ label: 'Unlock', icon: 'lock-open', onPress: () => void revealItem() }}
          />
        </Screen>
      )}
    </>
  );
}
