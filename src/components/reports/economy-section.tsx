import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { formatEconomy } from '@/lib/fuel/economy-format';
import type { FuelEconomy } from '@/lib/fuel-economy';
import type { Coach } from '@/lib/records/coach';
import { sumField } from '@/lib/reports/spending';

import { EconomyChart } from './charts/economy-chart';

export function EconomySection({ coach, economy }: { coach: Coach; economy: FuelEconomy }) {
  const { locale, formatCount, formatReading } = useFormat();
  const { averageEconomy, primaryFuelKind } = economy;
  const title = coach.isTowable ? 'Tow vehicle economy' : 'Fuel economy';

  if (averageEconomy === null) {
    return (
      <>
        <SectionHeader title={title} />
        <Card>
          <ListRow
            icon="fuel-pump"
            tone="fuel"
            title="No full tank measured"
            subtitle={`Log two full fills, each with the ${coach.isTowable ? "tow vehicle's " : ''}odometer.`}
          />
        </Card>
      </>
    );
  }

  const segments = economy.segments.filter(({ fuelKind }) => fuelKind === primaryFuelKind);
  const distance = formatReading(sumField(segments, 'distance'), 'odometer', coach.unit);
  return (
    <>
      <SectionHeader title={title} detail={primaryFuelKind ?? undefined} />
      <Card>
        <View accessible>
          <Text variant="headline">{formatEconomy(averageEconomy, coach.unit, locale)}</Text>
          <Text variant="caption" color="textSecondary">
            {`Average of ${formatCount(segments.length, 'tank')} over ${distance}`}
          </Text>
        </View>
        {segments.length > 1 ? (
          <EconomyChart segments={segments} />
        ) : (
          <Text color="textSecondary">The trend needs one more full tank.</Text>
        )}
      </Card>
    </>
  );
}
