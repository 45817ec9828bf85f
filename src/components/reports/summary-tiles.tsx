import { Columns } from '@/components/ui/columns';
import { useFormat } from '@/hooks/use-format';
import { formatFixed } from '@/lib/format/number-format';
import { ECONOMY_UNITS, formatConsumption } from '@/lib/fuel/economy-format';
import type { Coach } from '@/lib/records/coach';
import { calculateDistanceCost, calculateNightCost, type Report } from '@/lib/reports/report';
import { formatRate } from '@/lib/reports/report-format';
import type { Spending } from '@/lib/reports/spending';

import { StatTile } from './stat-tile';

const MIN_TILE_WIDTH = 100;
const TILE_INSET = 26;
/** The average width of a character of a tile's value. */
const CHARACTER_WIDTH = 12;

interface SummaryTilesProps {
  coach: Coach;
  report: Report;
  spending: Spending;
}

export function SummaryTiles({ coach, report: { economy, travel }, spending }: SummaryTilesProps) {
  const { locale } = useFormat();
  const { averageEconomy } = economy;
  const isMetric = coach.unit === 'km';
  const distanceCost = calculateDistanceCost(travel, spending.currency);
  const nightCost = calculateNightCost(spending);
  const distanceRate = distanceCost && formatRate(distanceCost, locale);
  const nightRate = nightCost && formatRate(nightCost, locale);
  // The tiles stack before an amount would break across lines.
  const rateWidth = CHARACTER_WIDTH * Math.max(distanceRate?.length ?? 0, nightRate?.length ?? 0);

  return (
    <Columns minColumnWidth={Math.max(MIN_TILE_WIDTH, TILE_INSET + rateWidth)}>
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
        value={distanceRate}
        requirement={travel ? 'Needs costs on the road' : 'Needs two readings'}
      />
      <StatTile label="Per night" value={nightRate} requirement="Needs a paid stay" />
    </Columns>
  );
}
