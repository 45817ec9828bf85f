import { router } from 'expo-router';
import { useState } from 'react';

import { BackupReminderBanner } from '@/components/backup/backup-reminder-banner';
import { ReadingSheet } from '@/components/readings/reading-sheet';
import { ServiceItemRow } from '@/components/service/service-item-row';
import { NotificationBanner } from '@/components/settings/notification-banner';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useToast } from '@/context/toast';
import { useChangeSettings } from '@/hooks/settings/use-change-settings';
import type { Meter } from '@/lib/units';
import type { Dashboard } from '@/operations/load-dashboard';

import { MonthSpendRow } from './month-spend-row';
import { ReadingsHero } from './readings-hero';
import { ScheduleSetupCard } from './schedule-setup-card';
import { StaleReadingBanner } from './stale-reading-banner';
import { StatusCounts } from './status-counts';

const NEXT_DUE_COUNT = 5;

export function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const { coach, readings, items, monthSpend } = dashboard;
  const [editedMeter, setEditedMeter] = useState<Meter | null>(null);
  const { changeSettings } = useChangeSettings();
  const { showToast } = useToast();
  const hasItems = items.length > 0;

  async function turnOffReminders() {
    const isSaved = await changeSettings({ notificationsEnabled: false });
    if (isSaved) showToast('Reminders are off. You can turn them on in Settings.');
  }

  return (
    <>
      <ReadingsHero coach={coach} readings={readings} onUpdate={setEditedMeter} />
      <StaleReadingBanner coach={coach} readings={readings} onUpdate={setEditedMeter} />
      {hasItems && <NotificationBanner onDismiss={() => void turnOffReminders()} />}
      {hasItems ? <StatusCounts items={items} /> : <ScheduleSetupCard />}
      <MonthSpendRow monthSpend={monthSpend} />
      {hasItems && (
        <>
          <SectionHeader
            title="Next due"
            action={{ label: 'See all', onPress: () => router.navigate('/service') }}
          />
          <RowGroup>
            {items.slice(0, NEXT_DUE_COUNT).map((scheduled) => (
              <ServiceItemRow key={scheduled.item.id} scheduled={scheduled} unit={coach.unit} />
            ))}
          </RowGroup>
        </>
      )}
      <BackupReminderBanner />
      {editedMeter && (
        <ReadingSheet
          coach={coach}
          meter={editedMeter}
          current={readings[editedMeter]}
          onClose={() => setEditedMeter(null)}
        />
      )}
    </>
  );
}
