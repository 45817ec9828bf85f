import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatAge, formatDate } from '@/lib/format/date-format';
import { formatForecast } from '@/lib/service/forecast';
import type { ServiceDetail } from '@/lib/service/service-detail';
import { formatRemaining } from '@/lib/service/trigger-text';

/** The item's status, with what is left of its triggering interval and when that runs out. */
export function StatusCard({ detail }: { detail: ServiceDetail }) {
  const { locale, formatReading } = useFormat();
  const today = useToday();
  const { status, baseline, leadingTrigger: trigger } = detail.scheduled;
  const { label, icon, tone } = SERVICE_STATUS_APPEARANCE[status];

  function describeTrigger(): string {
    if (trigger.kind === 'months') return `Due ${formatDate(trigger.dueDate)}`;
    const forecast = detail.forecasts[trigger.kind];
    if (forecast) return formatForecast(forecast, today);
    const reading = detail.readings[trigger.kind];
    if (!reading) return 'Add a reading on the Dashboard to keep this current';
    const readingText = formatReading(reading.value, trigger.kind, detail.coach.unit);
    return `Last reading ${readingText}, ${formatAge(reading.date, today)}`;
  }

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.status}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="label" color={tone} style={styles.statusLabel}>
          {baseline.isEstimated ? `${label} · Estimated` : label}
        </Text>
      </View>
      <Text variant="display" color={tone}>
        {formatRemaining(trigger, detail.coach.unit, locale)}
      </Text>
      <Text variant="label" color={tone}>
        {describeTrigger()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 20 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flexShrink: 1 },
});
