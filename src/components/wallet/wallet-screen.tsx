import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useWalletItems } from '@/hooks/wallet/use-wallet-items';
import { WALLET_KINDS } from '@/lib/records/wallet-item';

import { WalletSection } from './wallet-section';

function openNewItem() {
  router.push('/wallet/new');
}

export function WalletScreen() {
  const query = useWalletItems();
  const hasItems = Boolean(query.data?.length);
  return (
    <Screen
      title="Wallet"
      subtitle="Never included when you transfer a coach"
      fab={hasItems && <Fab label="Add to wallet" text="Add" onPress={openNewItem} />}
    >
      <QueryView query={query}>
        {(items) =>
          hasItems ? (
            WALLET_KINDS.map((kind) => <WalletSection key={kind} kind={kind} items={items} />)
          ) : (
            <EmptyState
              illustration="wallet"
              title="Your wallet is empty"
              message="Keep club memberships, cards and emergency numbers at hand, even with no signal."
              action={{ label: 'Add to wallet', icon: 'add', onPress: openNewItem }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
