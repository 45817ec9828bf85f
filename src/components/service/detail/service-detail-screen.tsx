import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { NotesSection } from '@/components/ui/notes-section';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { useSelectCoach } from '@/hooks/coaches/use-selected-coach';
import { useServiceDetail } from '@/hooks/service/use-service-queries';

import { MissingItemScreen } from '../missing-item-screen';
import { BaselineBanners } from './baseline-banners';
import { BaselineSection } from './baseline-section';
import { HistorySection } from './history-section';
import { StatusCard } from './status-card';
import { TriggerSection } from './trigger-section';

const HISTORY_PAGE_SIZE = 10;

export function ServiceDetailScreen({ id }: { id: string }) {
  const [historyLimit, setHistoryLimit] = useState(HISTORY_PAGE_SIZE);
  const query = useServiceDetail(id, historyLimit);
  const selectCoach = useSelectCoach();

  const detail = query.data;
  if (query.isError || detail === undefined) {
    return <PendingScreen title="Service item" leading="back" query={query} />;
  }
  if (detail === null) return <MissingItemScreen />;
  const { item } = detail.scheduled;

  function openMaintenanceForm() {
    // The entry form writes to the selected coach, and a link can open another coach's item.
    selectCoach(item.coachId);
    router.push({ pathname: '/entries/new', params: { type: 'maintenance', serviceItemId: id } });
  }

  return (
    <Screen
      title={item.name}
      subtitle={detail.coach.name}
      headerAction={
        <IconButton
          label="Edit item"
          icon="create-outline"
          onPress={() => router.push(`/service-items/${id}/edit`)}
        />
      }
      footer={<Button label="Mark done" icon="checkmark-circle" onPress={openMaintenanceForm} />}
    >
      <StatusCard detail={detail} />
      <BaselineBanners scheduled={detail.scheduled} />
      <TriggerSection detail={detail} />
      <BaselineSection detail={detail} />
      <NotesSection notes={item.notes} />
      <HistorySection
        detail={detail}
        onShowMore={() => setHistoryLimit(historyLimit + HISTORY_PAGE_SIZE)}
      />
    </Screen>
  );
}
