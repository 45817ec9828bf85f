import { WalletForm } from '@/components/wallet/wallet-form';

export default function NewWalletItemRoute() {
  return <WalletForm />;
}
