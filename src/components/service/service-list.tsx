import { router } from 'expo-router';

import { CardRow } from '@/components/ui/card-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useDeleteServiceItem } from '@/hooks/service/use-service-mutations';
import type { ServiceItem } from '@/lib/records/service-item';
import type { ScheduledItem, ServiceSchedule } from '@/lib/service/schedule';
import { SERVICE_STATUSES, type ServiceStatus } from '@/lib/service-status';

import { getDeletePrompt } from './delete-prompt';
import { ServiceItemRow } from './service-item-row';

type Row =
  | { kind: 'header'; status: ServiceStatus; itemCount: number }
  | { kind: 'item'; scheduled: ScheduledItem; isFirst: boolean; isLast: boolean };

function buildRows(items: ScheduledItem[]): Row[] {
  return SERVICE_STATUSES.flatMap((status): Row[] => {
    const group = items.filter((scheduled) => scheduled.status === status);
    if (group.length === 0) return [];
    const itemRows = group.map((scheduled, index): Row => ({
      kind: 'item',
      scheduled,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return [{ kind: 'header', status, itemCount: group.length }, ...itemRows];
  });
}

/** The coach's items, grouped by status. */
export function ServiceList({ schedule }: { schedule: ServiceSchedule }) {
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const deleteItem = useDeleteServiceItem();

  async function confirmAndDelete({ id, name }: ServiceItem) {
    const prompt = { ...getDeletePrompt(name), confirmLabel: 'Delete', isDestructive: true };
    if (!(await confirm(prompt))) return;
    try {
      await deleteItem(id);
      showToast('Service item deleted');
    } catch (error) {
      showErrorToast(error, "This item couldn't be deleted. Try again.");
    }
  }

  function renderRow(row: Row) {
    if (row.kind === 'header') {
      const { label } = SERVICE_STATUS_APPEARANCE[row.status];
      return <SectionHeader title={label} detail={String(row.itemCount)} />;
    }
    return (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <ServiceItemRow
          scheduled={row.scheduled}
          unit={schedule.coach.unit}
          onDelete={() => void confirmAndDelete(row.scheduled.item)}
        />
      </CardRow>
    );
  }

  return (
    <ScreenList
      data={buildRows(schedule.items)}
      keyExtractor={(row) => (row.kind === 'header' ? row.status : row.scheduled.item.id)}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        <EmptyState
          illustration="service"
          title="No service items yet"
          message="Add the jobs your coach needs, and see what's due before it's late."
          action={{
            label: 'Start from a typical schedule',
            onPress: () => router.push('/service-items/starter'),
          }}
          secondaryAction={{
            label: 'Add one item',
            onPress: () => router.push('/service-items/new'),
          }}
        />
      }
    />
  );
}
