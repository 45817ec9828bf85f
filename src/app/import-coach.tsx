import { ImportCoachScreen } from '@/components/transfer/import/import-coach-screen';

export default function ImportCoachRoute() {
  return <ImportCoachScreen />;
}
