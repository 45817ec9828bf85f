import { router } from 'expo-router';

import { FailureBanner } from '@/components/archive/failure-banner';
import { MissingFilesCard } from '@/components/archive/missing-files-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useBackupRestore } from '@/hooks/backup/use-backup-restore';
import { useLogbookSummary } from '@/hooks/backup/use-logbook-summary';
import { useOfferNotifications } from '@/hooks/notifications/use-offer-notifications';
import { hasRecords } from '@/lib/backup/backup-format';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/format/date-format';
import type { VerifiedBackup } from '@/operations/backup/inspect-backup';

import { RestoreComparison } from './restore-comparison';

export function RestorePreview({ backup }: { backup: VerifiedBackup }) {
  const confirm = useConfirm();
  const { showToast } = useToast();
  const offerNotifications = useOfferNotifications();
  const summaryQuery = useLogbookSummary();
  const { replaceLogbook, failure, isRunning, fraction, cancel } = useBackupRestore();
  const backupDate = formatDate(toCalendarDate(new Date(backup.manifest.createdAt)));
  // A phone whose records cannot be counted may still hold some.
  const isPhoneEmpty = summaryQuery.data !== undefined && !hasRecords(summaryQuery.data);

  function confirmReplacement() {
    return confirm({
      title: 'Replace everything on this phone?',
      message: `Your logbook goes back to ${backupDate}. Whatever is not in the backup is deleted.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function restoreAndLeave() {
    if (!isPhoneEmpty && !(await confirmReplacement())) return;
    if (!(await replaceLogbook(backup))) return;
    showToast('Your logbook is restored');
    router.dismissTo('/');
    if (backup.summary.serviceItemCount > 0) void offerNotifications();
  }

  const footer = (
    <>
      <FailureBanner failure={failure} />
      <Button
        label="Restore this backup"
        tone={isPhoneEmpty ? 'primary' : 'overdue'}
        onPress={() => void restoreAndLeave()}
      />
    </>
  );

  return (
    <Screen title="Restore a backup" subtitle={`Created ${backupDate}`} footer={footer}>
      <QueryView query={summaryQuery}>
        {(phoneSummary) => (
          <>
            <RestoreComparison backupSummary={backup.summary} phoneSummary={phoneSummary} />
            {!isPhoneEmpty && (
              <Banner
                tone="dueSoon"
                icon="warning"
                title="This replaces what's on this phone"
                message="The two are not merged. Your current records stay until the restore is complete."
                action={{
                  label: 'Back up this phone first',
                  onPress: () => router.push('/backup'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
      <MissingFilesCard
        fileNames={backup.missingFileNames}
        explanation="The following had already gone missing when this backup was created."
      />
      <Note icon="shield-checkmark" text="The backup passed every check." />
      <ProgressSheet
        isOpen={isRunning}
        title="Restoring your logbook"
        message="If you cancel, your current records stay as they are."
        fraction={fraction}
        onCancel={cancel}
      />
    </Screen>
  );
}
