import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatShortDate } from '@/lib/format/date-format';
import { listBaselineWarnings } from '@/lib/service/baseline-warnings';
import type { ScheduledItem } from '@/lib/service/schedule';
import { formatInterval, formatRemaining } from '@/lib/service/trigger-text';
import type { DistanceUnit } from '@/lib/units';

import { TRIGGER_ICONS } from './trigger-icons';

interface ServiceItemRowProps {
  scheduled: ScheduledItem;
  unit: DistanceUnit;
  onDelete?: () => void;
}

/** Shows an item by its triggering interval, and opens the item's detail screen. */
export function ServiceItemRow({ scheduled, unit, onDelete }: ServiceItemRowProps) {
  const { locale } = useFormat();
  const today = useToday();
  const { item, baseline, status, leadingTrigger: trigger } = scheduled;
  const { label: statusLabel, tone } = SERVICE_STATUS_APPEARANCE[status];
  const interval = formatInterval(trigger, unit, locale);
  const [warning] = listBaselineWarnings(scheduled);
  const caption = warning?.title ?? (baseline.isEstimated ? 'Estimated' : undefined);
  const value =
    trigger.kind === 'months' && status === 'ok'
      ? formatShortDate(trigger.dueDate, today)
      : formatRemaining(trigger, unit, locale);

  return (
    <ListRow
      icon={TRIGGER_ICONS[trigger.kind]}
      tone={tone}
      title={item.name}
      subtitle={interval}
      value={value}
      valueTone={tone}
      caption={caption}
      footer={<ProgressBar label="Interval used" fraction={trigger.usedFraction} tone={tone} />}
      label={[item.name, statusLabel, value, interval, caption].filter(Boolean).join(', ')}
      onPress={() => router.push(`/service-items/${item.id}`)}
      onDelete={onDelete}
    />
  );
}
