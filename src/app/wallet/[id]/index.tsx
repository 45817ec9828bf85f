import { useLocalSearchParams } from 'expo-router';

import { WalletItemScreen } from '@/components/wallet/wallet-item-screen';

export default function WalletItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WalletItemScreen key={id} id={id} />;
}
