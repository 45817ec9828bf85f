import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import type { ServiceDetail } from '@/lib/service/service-detail';

import { CompletionRow } from './completion-row';

interface HistorySectionProps {
  detail: ServiceDetail;
  onShowMore: () => void;
}

export function HistorySection({ detail, onShowMore }: HistorySectionProps) {
  const { formatCount } = useFormat();
  const { history, completionCount } = detail;
  return (
    <>
      <SectionHeader
        title="History"
        detail={completionCount > 0 ? formatCount(completionCount, 'time') : undefined}
      />
      <RowGroup>
        {history.map((entry) => (
          <CompletionRow key={entry.id} entry={entry} detail={detail} />
        ))}
        {completionCount === 0 && (
          <ListRow
            icon="time-outline"
            tone="neutral"
            title="Nothing logged yet"
            subtitle="Mark it done to keep the date, cost and receipt here."
          />
        )}
      </RowGroup>
      {history.length < completionCount && (
        <Button label="Show earlier" variant="tinted" onPress={onShowMore} />
      )}
    </>
  );
}
