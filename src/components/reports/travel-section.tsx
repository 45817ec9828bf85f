import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { formatDateRange } from '@/lib/dates/date-range';
import type { Coach } from '@/lib/records/coach';
import { findTravelCost, type Report } from '@/lib/reports/report';
import { countNights, type Spending } from '@/lib/reports/spending';

interface TravelSectionProps {
  coach: Coach;
  report: Report;
  spending: Spending;
}

/** Shows the amounts behind the cost per distance and the cost per night. */
export function TravelSection({ coach, report, spending }: TravelSectionProps) {
  const { formatMoney, formatNumber, formatReading } = useFormat();
  const { travel } = report;
  const { stays, currency } = spending;
  const travelCost = findTravelCost(travel, currency);
  const nightCount = countNights(report.spendings);

  function describeNights() {
    if (nightCount === 0) return 'Needs a campground stay with its nights.';
    if (stays?.nightCount === nightCount) return 'By arrival date';
    return `${stays ? formatNumber(stays.nightCount) : 'None'} paid in ${currency}`;
  }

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
          subtitle={describeNights()}
          value={nightCount > 0 ? formatNumber(nightCount) : undefined}
          caption={stays?.costMinor ? formatMoney({ ...stays, currency }) : null}
        />
      </RowGroup>
    </>
  );
}
