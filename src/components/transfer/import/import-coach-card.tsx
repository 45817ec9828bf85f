import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/art/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { describeCoach } from '@/lib/records/coach';
import type { TransferData } from '@/lib/transfer/transfer-format';
import { METERS } from '@/lib/units';

export function ImportCoachCard({ data: { coach, currentReadings } }: { data: TransferData }) {
  const { formatReading } = useFormat();
  const readings = METERS.filter((meter) => meter === 'odometer' || coach.hasGenerator).flatMap(
    (meter) => {
      const value = currentReadings[meter];
      return value === null ? [] : formatReading(value, meter, coach.unit);
    },
  );
  const details = [describeCoach(coach), readings.join(' · '), coach.vin && `VIN ${coach.vin}`];

  return (
    <HeroCard>
      <View style={styles.content}>
        <Text role="heading" variant="title" color="onHero">
          {coach.name}
        </Text>
        <Text color="onHero">{details.filter(Boolean).join('\n')}</Text>
      </View>
    </HeroCard>
  );
}

// The padding keeps the text above the ridge.
const styles = StyleSheet.create({ content: { gap: spacing.xs, paddingBottom: spacing.xxl } });
