import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { formatDateRange } from '@/lib/date-range';
import type { Coach } from '@/lib/records/coach';
import { findTravelCost, type Travel } from '@/lib/reports/report';
import type { Spending } from '@/lib/reports/spending';

interface TravelSectionProps {
  coach: Coach;
  travel: Travel | null;
  spending: Spending;
}

/** Shows the amounts behind the cost per distance and the cost per night. */
export function TravelSection({ coach, travel, spending }: TravelSectionProps) {
  const { formatMoney, formatNumber, formatReading } = useFormat();
  const { stays, currency } = spending;
  const travelCost = findTravelCost(travel, currency);

  return (
    <>
      <SectionHeader title="On the road" />
      <RowGroup>
        <ListRow
          icon="speedometer"
          title={coach.isTowable ? 'Distance towed' : 'Distance'}
          subtitle={
            travel ? formatDateRange(travel) : 'Needs two different readings in these dates.'
          }
          value={travel ? formatReading(travel.distance, 'odometer', coach.unit) : undefined}
          caption={travelCost && formatMoney(travelCost)}
        />
        <ListRow
          icon="tent"
          tone="campground"
          title="Nights camped"
          subtitle={stays ? 'By arrival date' : 'Needs a campground stay with its nights.'}
          value={stays ? formatNumber(stays.nightCount) : undefined}
          caption={stays?.costMinor ? formatMoney({ ...stays, currency }) : null}
        />
      </RowGroup>
    </>
  );
}
