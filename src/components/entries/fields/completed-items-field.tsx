import { useState } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { CompletedItem } from '@/lib/records/log-entry';
import { formatInterval } from '@/lib/service/trigger-text';

import type { EntryFieldsProps } from '../entry-fields-props';
import { ServiceItemSheet } from './service-item-sheet';

/** The service items that a maintenance entry marks done. */
export function CompletedItemsField({ control, context, schedule }: EntryFieldsProps) {
  const { value: completedItems, onChange } = useController({
    control,
    name: 'completedItems',
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (completedItems.length === 0 && schedule.items.length === 0) return null;

  function describeItem({ serviceItemId }: CompletedItem) {
    const scheduled = schedule.items.find(({ item }) => item.id === serviceItemId);
    if (scheduled)
      return formatInterval(scheduled.leadingTrigger, schedule.coach.unit, context.locale);
    return serviceItemId === null ? 'Not on the service schedule' : undefined;
  }

  return (
    <RowGroup>
      {completedItems.map((completed, index) => (
        <ListRow
          key={completed.serviceItemId ?? index}
          icon="checkmark"
          tone="ok"
          title={completed.name}
          subtitle={describeItem(completed)}
          control={
            <IconButton
              label={`Remove ${completed.name}`}
              icon="close"
              variant="plain"
              tone="neutral"
              onPress={() => onChange(completedItems.filter((other) => other !== completed))}
            />
          }
        />
      ))}
      {schedule.items.length > 0 && (
        <ListRow
          icon="add"
          title={completedItems.length === 0 ? 'Choose service items' : 'Add another item'}
          subtitle={completedItems.length === 0 ? 'Each one is marked done' : undefined}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ServiceItemSheet
          schedule={schedule}
          completedItems={completedItems}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </RowGroup>
  );
}
