import { RestoreScreen } from '@/components/backup/restore-screen';

export default function RestoreRoute() {
  return <RestoreScreen />;
}
