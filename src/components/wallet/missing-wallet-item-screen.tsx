import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function MissingWalletItemScreen() {
  return (
    <Screen title="Wallet">
      <EmptyState
        illustration="wallet"
        title="This is no longer in your wallet"
        message="It was deleted, along with its photos and reminders."
        action={{ label: 'Open wallet', onPress: () => router.dismissTo('/wallet') }}
      />
    </Screen>
  );
}
