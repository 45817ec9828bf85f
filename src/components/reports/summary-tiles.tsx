import { Columns } from '@/components/ui/columns';
import { useFormat } from '@/hooks/use-format';
import { ECONOMY_UNITS, formatConsumption } from '@/lib/fuel/economy-format';
import { formatFixed } from '@/lib/number-format';
import type { Coach } from '@/lib/records/coach';
import { calculateDistanceCost, calculateNightCost, type Report } from '@/lib/reports/report';
import { formatRate } from '@/lib/reports/report-format';
import type { Spending } from '@/lib/reports/spending';

import { StatTile } from './stat-tile';

interface SummaryTilesProps {
  coach: Coach;
  report: Report;
  spending: Spending;
}

export function SummaryTiles({ coach, report: { economy, travel }, spending }: SummaryTilesProps) {
  const { locale } = useFormat();
  const { averageEconomy } = economy;
  const distanceCost = calculateDistanceCost(travel, spending.currency);
  const nightCost = calculateNightCost(spending);
  const isMetric = coach.unit === 'km';

  return (
    <Columns minColumnWidth={104}>
      <StatTile
        label={`Avg. ${ECONOMY_UNITS[coach.unit].label}`}
        value={averageEconomy === null ? null : formatFixed(averageEconomy, locale, 1)}
        detail={
          isMetric && averageEconomy !== null
            ? formatConsumption(averageEconomy, locale)
            : undefined
        }
        requirement="Needs two full fills"
      />
      <StatTile
        label={isMetric ? 'Per km' : 'Per mile'}
        value={distanceCost && formatRate(distanceCost, locale)}
        requirement={travel ? 'Needs costs on the road' : 'Needs two readings'}
      />
      <StatTile
        label="Per night"
        value={nightCost && formatRate(nightCost, locale)}
        requirement="Needs a paid stay"
      />
    </Columns>
  );
}
