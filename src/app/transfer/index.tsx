import { TransferScreen } from '@/components/transfer/transfer-screen';

export default function TransferRoute() {
  return <TransferScreen />;
}
