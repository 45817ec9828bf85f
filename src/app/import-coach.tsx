import { ImportCoachScreen } from '@/components/transfer/import-coach-screen';

export default function ImportCoachRoute() {
  return <ImportCoachScreen />;
}
