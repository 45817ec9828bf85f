import { ImportHistoryScreen } from '@/components/csv-import/import-history-screen';

export default function ImportHistoryRoute() {
  return <ImportHistoryScreen />;
}
