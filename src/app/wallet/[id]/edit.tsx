import { useLocalSearchParams } from 'expo-router';

import { EditWalletItemScreen } from '@/components/wallet/form/edit-wallet-item-screen';

export default function EditWalletItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditWalletItemScreen key={id} id={id} />;
}
