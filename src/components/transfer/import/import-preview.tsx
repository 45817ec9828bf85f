import { router } from 'expo-router';
import { useState } from 'react';

import { FailureBanner } from '@/components/archive/failure-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { ProgressSheet } from '@/components/ui/progress-sheet';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useToast } from '@/context/toast';
import { useCoaches } from '@/hooks/coaches/use-coaches';
import { useOfferNotifications } from '@/hooks/notifications/use-offer-notifications';
import { useTransferImport } from '@/hooks/transfer/use-transfer-import';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/format/date-format';
import { isSameVin } from '@/lib/transfer/vin';
import type { VerifiedTransfer } from '@/operations/transfer/inspect-transfer';

import { ImportCoachCard } from './import-coach-card';
import { ImportCounts } from './import-counts';

export function ImportPreview({ transfer }: { transfer: VerifiedTransfer }) {
  const { coach, counts, createdAt } = transfer.manifest;
  const { showToast } = useToast();
  const { importCoach, failure, isRunning, fraction, cancel } = useTransferImport();
  const offerNotifications = useOfferNotifications();
  const coaches = useCoaches();
  // Captured once, since the imported coach joins the list before this screen closes.
  const [sameVinCoach] = useState(() => coaches.find(({ vin }) => isSameVin(vin, coach.vin)));

  async function importAndLeave() {
    if (!(await importCoach(transfer))) return;
    showToast(`${coach.name} is now in your logbook`);
    router.dismissTo('/');
    if (counts.serviceItems > 0) void offerNotifications();
  }

  const footer = (
    <>
      <FailureBanner failure={failure} />
      {!failure && <Note icon="shield-checkmark" text="Nothing on your phone is overwritten." />}
      <Button label="Import as a new coach" onPress={() => void importAndLeave()} />
    </>
  );

  return (
    <Screen
      title="Import coach"
      subtitle={`Transfer file from ${formatDate(toCalendarDate(new Date(createdAt)))}`}
      footer={footer}
    >
      <ImportCoachCard data={transfer.data} />
      {sameVinCoach && (
        <Banner
          tone="dueSoon"
          title="You already have this VIN"
          message={`${sameVinCoach.name} has the same VIN. Importing adds a second coach and leaves the first as it is.`}
        />
      )}
      <SectionHeader title="In this file" />
      <ImportCounts counts={counts} />
      <Note text={'Imported entries are marked "Previous owner".'} />
      <ProgressSheet
        isOpen={isRunning}
        title="Importing the coach"
        message="Keep Coachmile open until it's done."
        fraction={fraction}
        onCancel={cancel}
      />
    </Screen>
  );
}
