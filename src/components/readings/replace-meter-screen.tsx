import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentReadings } from '@/hooks/readings/use-current-readings';
import type { Coach } from '@/lib/records/coach';
import type { Meter } from '@/lib/units';

import { ReplaceMeterForm } from './replace-meter-form';

interface ReplaceMeterScreenProps {
  coach: Coach;
  meter: Meter;
  /** What the new meter shows today. */
  value: number;
}

export function ReplaceMeterScreen({ coach, meter, value }: ReplaceMeterScreenProps) {
  const query = useCurrentReadings(coach.id);
  const current = query.data?.[meter];
  if (current)
    return <ReplaceMeterForm coach={coach} meter={meter} current={current} value={value} />;
  return (
    <Screen title="Meter replaced" leading="close">
      <QueryView query={query}>
        {() => (
          <EmptyState
            title="No reading to carry over"
            message="Enter the new meter's reading on the Dashboard."
          />
        )}
      </QueryView>
    </Screen>
  );
}
