import { BackupScreen } from '@/components/backup/backup-screen';

export default function BackupRoute() {
  return <BackupScreen />;
}
