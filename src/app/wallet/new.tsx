import { WalletForm } from '@/components/wallet/form/wallet-form';

export default function NewWalletItemRoute() {
  return <WalletForm />;
}
