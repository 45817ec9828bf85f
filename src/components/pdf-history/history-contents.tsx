import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormat } from '@/hooks/use-format';
import { MAX_HISTORY_PHOTOS, type HistoryOptions } from '@/lib/pdf-history/service-history';
import type { Coach } from '@/lib/records/coach';

interface HistoryContentsProps {
  coach: Coach;
  entryCount: number;
  photoCount: number;
  options: HistoryOptions;
  onChange: (options: HistoryOptions) => void;
}

/** Lists what the PDF will hold, with a switch for each optional part. */
export function HistoryContents({
  coach,
  entryCount,
  photoCount,
  options,
  onChange,
}: HistoryContentsProps) {
  const { formatCount } = useFormat();
  const checkmark = <Icon name="checkmark-circle" size={22} color="ok" />;

  function describePhotos() {
    if (photoCount === 0) return 'No photos on maintenance entries';
    const photos = formatCount(photoCount, 'photo');
    return photoCount > MAX_HISTORY_PHOTOS
      ? `Limited to the latest ${MAX_HISTORY_PHOTOS} of ${photos}`
      : `${photos}, which may show prices and your address`;
  }

  return (
    <>
      <SectionHeader title="Always included" />
      <RowGroup>
        <ListRow
          icon="coach"
          title={coach.name}
          subtitle={coach.vin ? 'VIN and current readings' : 'Current readings · no VIN saved'}
          accessory={checkmark}
        />
        <ListRow
          icon="speedometer"
          tone="ok"
          title="Service status"
          subtitle="Each item, and when it is due"
          accessory={checkmark}
        />
        <ListRow
          icon="construct"
          tone="maintenance"
          title="Maintenance record"
          subtitle={
            entryCount === 0
              ? 'Nothing logged yet'
              : `${formatCount(entryCount, 'entry', 'entries')}, in date order`
          }
          accessory={checkmark}
        />
      </RowGroup>

      <SectionHeader title="Your choice" />
      <RowGroup>
        <SwitchRow
          icon="cash"
          tone="campground"
          label="Costs"
          description="Each job, and the total"
          value={options.hasCosts}
          onChange={(hasCosts) => onChange({ ...options, hasCosts })}
        />
        <SwitchRow
          icon="create"
          tone="expense"
          label="Notes"
          description="What you wrote on each job"
          value={options.hasNotes}
          onChange={(hasNotes) => onChange({ ...options, hasNotes })}
        />
        <SwitchRow
          icon="images"
          tone="fuel"
          label="Receipt images"
          description={describePhotos()}
          isDisabled={photoCount === 0}
          value={options.hasReceipts}
          onChange={(hasReceipts) => onChange({ ...options, hasReceipts })}
        />
      </RowGroup>
    </>
  );
}
