import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { TransferManifest } from '@/lib/transfer/transfer-format';
import { OPTIONAL_ENTRY_TYPES } from '@/lib/transfer/transfer-selection';

import { ENTRY_GROUP_LABELS } from '../entry-type-labels';

interface CountRow {
  label: string;
  icon: IconName;
  tone?: Tone;
  count: number;
}

/** Lists what a transfer always holds, and whatever else the seller included. */
export function ImportCounts({ counts }: Pick<TransferManifest, 'counts'>) {
  const { formatNumber } = useFormat();
  const requiredRows: CountRow[] = [
    { label: 'Service items', icon: 'alarm', count: counts.serviceItems },
    { ...ENTRY_TYPE_APPEARANCE.maintenance, count: counts.entries.maintenance },
  ];
  const optionalRows: CountRow[] = [
    ...OPTIONAL_ENTRY_TYPES.map((type) => ({
      ...ENTRY_TYPE_APPEARANCE[type],
      label: ENTRY_GROUP_LABELS[type],
      count: counts.entries[type],
    })),
    { label: 'Attachments', icon: 'attach', count: counts.attachments },
    { label: 'Coach documents', icon: 'document-text', count: counts.documents },
  ];
  const rows = [...requiredRows, ...optionalRows.filter(({ count }) => count > 0)];

  return (
    <RowGroup>
      {rows.map(({ label, icon, tone, count }) => (
        <ListRow
          key={label}
          icon={icon}
          tone={tone}
          title={label}
          value={formatNumber(count)}
          label={`${label}, ${formatNumber(count)}`}
        />
      ))}
    </RowGroup>
  );
}
