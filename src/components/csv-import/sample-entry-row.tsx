import { ListRow } from '@/components/ui/list-row';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/format/date-format';
import { getEntryRowTitle } from '@/lib/log/entry-text';
import type { LogEntryFields } from '@/lib/records/log-entry';
import type { DistanceUnit } from '@/lib/units';

/** Shows the values that a wrong answer would change: the full date, the volume and the odometer. */
export function SampleEntryRow({ entry, unit }: { entry: LogEntryFields; unit: DistanceUnit }) {
  const { formatMoney, formatNumber, formatReading } = useFormat();
  const { icon, tone } = ENTRY_TYPE_APPEARANCE[entry.type];
  const volume =
    entry.fuelVolume !== null &&
    `${formatNumber(entry.fuelVolume, 3)}\u00A0${entry.fuelVolumeUnit}`;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getEntryRowTitle(entry)}
      subtitle={[formatDate(entry.date), volume].filter(Boolean).join(' · ')}
      value={formatMoney(entry)}
      caption={
        entry.odometer === null ? undefined : formatReading(entry.odometer, 'odometer', unit)
      }
    />
  );
}
