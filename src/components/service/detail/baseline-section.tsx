import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/format/date-format';
import { listBaselineReadings, type ServiceDetail } from '@/lib/service/service-detail';

/** What the item counts from, and where that came from. */
export function BaselineSection({ detail }: { detail: ServiceDetail }) {
  const { locale } = useFormat();
  const { baseline } = detail.scheduled;
  const typedSource = baseline.isEstimated ? 'Estimated' : 'Entered by you';
  const source = detail.baselineEntry ? 'From your log' : typedSource;

  return (
    <>
      <SectionHeader title={baseline.isEstimated ? 'Counting from' : 'Last done'} />
      <RowGroup>
        <ListRow
          icon="flag"
          title={formatDate(baseline.lastDoneDate)}
          subtitle={[...listBaselineReadings(detail, locale), source].join(' · ')}
        />
      </RowGroup>
    </>
  );
}
