import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import type { LogbookSummary } from '@/lib/backup/backup-format';

export function BackupContents({ summary }: { summary: LogbookSummary }) {
  const { formatCount, formatEntryCount, formatFileTotal } = useArchiveFormat();
  return (
    <RowGroup>
      <ListRow
        icon="coach"
        title={formatCount(summary.coachCount, 'coach', 'coaches')}
        subtitle={`${formatCount(summary.serviceItemCount, 'service item')} · ${formatEntryCount(summary.entryCount)}`}
      />
      <ListRow
        icon="attach"
        title="Photos and documents"
        subtitle={formatFileTotal(summary.attachmentCount, summary.attachmentBytes)}
      />
      <ListRow
        icon="wallet"
        title="Wallet and contacts"
        subtitle={`${formatCount(summary.walletItemCount, 'wallet item')} · ${formatCount(summary.contactCount, 'contact')}`}
      />
    </RowGroup>
  );
}
