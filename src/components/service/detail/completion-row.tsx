import { router } from 'expo-router';

import { AttachmentCount } from '@/components/log/attachment-count';
import { EntryBadges } from '@/components/log/entry-badges';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/format/date-format';
import { listEntryFlags } from '@/lib/log/entry-text';
import type { LogEntry } from '@/lib/records/log-entry';
import type { ServiceDetail } from '@/lib/service/service-detail';

/** One entry in an item's history. It opens the entry. */
export function CompletionRow({ entry, detail }: { entry: LogEntry; detail: ServiceDetail }) {
  const { formatCount, formatMoney, formatReading } = useFormat();
  const { coach, scheduled } = detail;
  const { odometer, genHours, attachmentCount } = entry;
  const countsHours = scheduled.nextHours !== null;
  const showsOdometer = scheduled.nextDistance !== null || !countsHours;
  // The cost is that of the whole entry, so the row says when other items share it.
  const otherItemCount = entry.completedItems.length - 1;
  const details = [
    showsOdometer && odometer !== null && formatReading(odometer, 'odometer', coach.unit),
    countsHours && genHours !== null && formatReading(genHours, 'genHours', coach.unit),
    entry.vendor,
    otherItemCount > 0 && `With ${formatCount(otherItemCount, 'other item')}`,
  ].filter(Boolean);
  const date = formatDate(entry.date);
  const cost = formatMoney(entry);
  const flags = listEntryFlags(entry, coach);
  const labelParts = [
    date,
    ...details,
    cost,
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
    ...flags.map((flag) => flag.label),
  ];

  return (
    <ListRow
      icon="checkmark"
      tone="maintenance"
      title={date}
      subtitle={details.join(' · ')}
      value={cost}
      caption={<AttachmentCount count={attachmentCount} />}
      footer={flags.length > 0 && <EntryBadges flags={flags} />}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/entries/${entry.id}`)}
    />
  );
}
