import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import type { CompletedItem } from '@/lib/records/log-entry';
import type { ScheduledItem, ServiceSchedule } from '@/lib/service/schedule';
import { formatRemaining } from '@/lib/service/trigger-text';

interface ServiceItemSheetProps {
  schedule: ServiceSchedule;
  completedItems: CompletedItem[];
  onChange: (completedItems: CompletedItem[]) => void;
  onClose: () => void;
}

/** Lists the schedule, the most urgent item first, with the completed items ticked. */
export function ServiceItemSheet({
  schedule,
  completedItems,
  onChange,
  onClose,
}: ServiceItemSheetProps) {
  const { locale } = useFormat();

  function renderItem({ item, status, leadingTrigger }: ScheduledItem) {
    const { label, icon, tone } = SERVICE_STATUS_APPEARANCE[status];
    const otherItems = completedItems.filter(({ serviceItemId }) => serviceItemId !== item.id);
    const completedItem = { serviceItemId: item.id, name: item.name };
    return (
      <CheckboxRow
        key={item.id}
        label={item.name}
        description={`${label} · ${formatRemaining(leadingTrigger, schedule.coach.unit, locale)}`}
        icon={icon}
        tone={tone}
        value={otherItems.length < completedItems.length}
        onChange={(isChecked) => onChange(isChecked ? [...otherItems, completedItem] : otherItems)}
      />
    );
  }

  return (
    <Sheet
      title="What was done?"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowGroup>{schedule.items.map(renderItem)}</RowGroup>
    </Sheet>
  );
}
