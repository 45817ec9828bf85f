import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { formatDate, formatMonthAndDay } from '@/lib/format/date-format';
import type { HistoryReading } from '@/lib/readings/reading-history';
import type { DistanceUnit, Meter } from '@/lib/units';

function getAppearance({ source, entry }: HistoryReading) {
  if (entry) return { ...ENTRY_TYPE_APPEARANCE[entry.type], label: entry.headline };
  if (source === 'correction') {
    return { label: 'Correction', icon: 'arrow-undo', tone: 'dueSoon' } as const;
  }
  if (source === 'replacement') {
    return { label: 'Meter replaced', icon: 'swap-horizontal', tone: 'neutral' } as const;
  }
  return { label: 'Manual update', icon: 'create', tone: 'primary' } as const;
}

function getBadge({ isCurrent, isCorrected }: HistoryReading) {
  if (isCurrent) return { label: 'Current', icon: 'checkmark-circle', tone: 'ok' } as const;
  if (isCorrected) return { label: 'Not counted', icon: 'alert-circle', tone: 'dueSoon' } as const;
  return null;
}

interface ReadingRowProps {
  reading: HistoryReading;
  meter: Meter;
  unit: DistanceUnit;
  onDelete: () => void;
}

/** A reading on an entry opens that entry. Any other reading can be deleted. */
export function ReadingRow({ reading, meter, unit, onDelete }: ReadingRowProps) {
  const { formatReading } = useFormat();
  const { entryId, replacedValue } = reading;
  const { label: sourceLabel, icon, tone } = getAppearance(reading);
  const title = formatReading(reading.value, meter, unit);
  const origin =
    replacedValue === null
      ? sourceLabel
      : `${sourceLabel} at ${formatReading(replacedValue, meter, unit)}`;
  const badge = getBadge(reading);
  const rowProps = {
    icon,
    tone,
    title,
    subtitle: `${formatMonthAndDay(reading.date)} · ${origin}`,
    footer: badge && <Badge {...badge} />,
    label: [title, formatDate(reading.date), origin, badge?.label].filter(Boolean).join(', '),
  };

  if (entryId !== null) {
    return <ListRow {...rowProps} hasChevron onPress={() => router.push(`/entries/${entryId}`)} />;
  }
  return (
    <ListRow
      {...rowProps}
      onDelete={onDelete}
      control={
        <IconButton
          label={`Delete ${title}, ${origin}`}
          icon="trash-outline"
          variant="plain"
          tone="neutral"
          onPress={onDelete}
        />
      }
    />
  );
}
