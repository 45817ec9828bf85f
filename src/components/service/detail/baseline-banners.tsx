import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import type { ScheduledItem } from '@/lib/service/schedule';

const CORRECTION_TITLES = { odometer: 'Check odometer', genHours: 'Check hours' };

/** Says when the baseline is an estimate or was lowered by a correction, and offers to replace it. */
export function BaselineBanners({ scheduled }: { scheduled: ScheduledItem }) {
  const { item, baseline, triggers } = scheduled;
  const correctedMeters = baseline.correctedMeters.filter((meter) =>
    triggers.some(({ kind }) => kind === meter),
  );
  const openBaselineForm = () => router.push(`/service-items/${item.id}/edit?baseline=1`);

  if (baseline.isEstimated && correctedMeters.length === 0) {
    return (
      <Banner
        message="This counts from an estimate until you give the real date or mark it done."
        action={{ label: 'Enter when it was last done', onPress: openBaselineForm }}
      />
    );
  }
  return correctedMeters.map((meter) => (
    <Banner
      key={meter}
      tone="dueSoon"
      icon="warning"
      title={CORRECTION_TITLES[meter]}
      message="The last-done reading is above a correction you made later, so this item counts from the corrected reading."
      action={{ label: 'Fix the reading', onPress: openBaselineForm }}
    />
  ));
}
