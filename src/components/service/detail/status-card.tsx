import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatForecast } from '@/lib/service/forecast';
import type { ServiceDetail } from '@/lib/service/service-detail';
import { formatRemaining } from '@/lib/service/trigger-text';

/** The item's status, with what is left of its triggering interval and that trigger's forecast. */
export function StatusCard({ detail }: { detail: ServiceDetail }) {
  const { locale } = useFormat();
  const today = useToday();
  const { status, baseline, leadingTrigger: trigger } = detail.scheduled;
  const { label, icon, tone } = SERVICE_STATUS_APPEARANCE[status];
  const forecast = trigger.kind === 'months' ? null : detail.forecasts[trigger.kind];

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.status}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="labelStrong" color={tone} style={styles.statusLabel}>
          {baseline.isEstimated ? `${label} · Estimated` : label}
        </Text>
      </View>
      <Text variant="display" color={tone}>
        {formatRemaining(trigger, detail.coach.unit, locale)}
      </Text>
      {forecast ? (
        <Text variant="label" color={tone}>
          {formatForecast(forecast, today)}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 20 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flexShrink: 1 },
});
