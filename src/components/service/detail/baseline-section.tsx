import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { formatDate } from '@/lib/date-format';
import { listBaselineReadings, type ServiceDetail } from '@/lib/service/service-detail';

const CORRECTION_TITLES = { odometer: 'Check odometer', genHours: 'Check hours' };

/** What the item counts from, and whether that is an estimate or was lowered by a correction. */
export function BaselineSection({ detail }: { detail: ServiceDetail }) {
  const { locale } = useFormat();
  const { item, baseline, triggers } = detail.scheduled;
  const correctedMeters = baseline.correctedMeters.filter((meter) =>
    triggers.some(({ kind }) => kind === meter),
  );
  const date = formatDate(baseline.lastDoneDate);
  const readings = listBaselineReadings(detail, locale);
  const typedSource = baseline.isEstimated ? 'Estimated' : 'Entered by you';
  const source = detail.baselineEntry ? 'From your log' : typedSource;
  const openBaselineForm = () => router.push(`/service-items/${item.id}/edit?baseline=1`);

  return (
    <>
      <SectionHeader title={baseline.isEstimated ? 'Counting from' : 'Last done'} />
      <RowGroup>
        <ListRow icon="flag" title={date} subtitle={[...readings, source].join(' · ')} />
      </RowGroup>
      {correctedMeters.map((meter) => (
        <Banner
          key={meter}
          tone="dueSoon"
          icon="warning"
          title={CORRECTION_TITLES[meter]}
          message="The last-done reading is above a correction you made later, so this item counts from the corrected reading."
          action={{ label: 'Fix the reading', onPress: openBaselineForm }}
        />
      ))}
      {baseline.isEstimated && correctedMeters.length === 0 && (
        <Banner
          message="This is an estimate until you enter when it was last done, or mark it done."
          action={{ label: 'Enter when it was last done', onPress: openBaselineForm }}
        />
      )}
    </>
  );
}
