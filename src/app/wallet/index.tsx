import { WalletScreen } from '@/components/wallet/wallet-screen';

export default function WalletRoute() {
  return <WalletScreen />;
}
