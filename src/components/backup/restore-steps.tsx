import { InspectionScreen } from '@/components/archive/inspection-screen';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { useBackupInspection } from '@/hooks/backup/use-backup-inspection';

import { PasswordPrompt } from './password-prompt';
import { RestorePreview } from './restore-preview';

export function RestoreSteps({ uri }: { uri: string }) {
  const { backup, isEncrypted, openBackup, failure, isRunning, fraction, cancel } =
    useBackupInspection(uri);

  if (backup) return <RestorePreview backup={backup} />;
  if (failure || !isEncrypted) {
    return (
      <InspectionScreen screenTitle="Restore a backup" fraction={fraction} failure={failure} />
    );
  }
  return (
    <>
      <PasswordPrompt onSubmit={openBackup} />
      <ProgressSheet
        isOpen={isRunning}
        title="Unlocking the backup"
        fraction={fraction}
        onCancel={cancel}
      />
    </>
  );
}
