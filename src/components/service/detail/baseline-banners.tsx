import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { listBaselineWarnings } from '@/lib/service/baseline-warnings';
import type { ScheduledItem } from '@/lib/service/schedule';

/** Says when the baseline is an estimate or needs checking, and offers to replace it. */
export function BaselineBanners({ scheduled }: { scheduled: ScheduledItem }) {
  const warnings = listBaselineWarnings(scheduled);
  const openBaselineForm = () => router.push(`/service-items/${scheduled.item.id}/edit?baseline=1`);

  if (scheduled.baseline.isEstimated && warnings.length === 0) {
    return (
      <Banner
        message="This counts from an estimate until you give the real date or mark it done."
        action={{ label: 'Enter when it was last done', onPress: openBaselineForm }}
      />
    );
  }
  return warnings.map(({ meter, title, message }) => (
    <Banner
      key={meter}
      tone="dueSoon"
      icon="warning"
      title={title}
      message={message}
      action={{ label: 'Fix the reading', onPress: openBaselineForm }}
    />
  ));
}
