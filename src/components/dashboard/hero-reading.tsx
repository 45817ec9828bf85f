import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatAge } from '@/lib/format/date-format';
import { getMeterLabel, getUpdateLabel, isTowedDistance } from '@/lib/readings/meter-labels';
import type { Coach } from '@/lib/records/coach';
import type { Reading } from '@/lib/records/reading';
import { getMeterUnit, type Meter } from '@/lib/units';

/** From the largest down. Each fits two more characters into half of the hero. */
const VALUE_VARIANTS = ['display', 'title', 'headline'] as const;
const MAX_DISPLAY_LENGTH = 6;

function getValueVariant(valueText: string, isCompact: boolean) {
  const overflowStepCount = Math.ceil(Math.max(valueText.length - MAX_DISPLAY_LENGTH, 0) / 2);
  return VALUE_VARIANTS[overflowStepCount + Number(isCompact)] ?? 'headline';
}

interface HeroReadingProps {
  coach: Coach;
  meter: Meter;
  reading: Reading | null;
  isCompact: boolean;
  onUpdate: () => void;
}

export function HeroReading({ coach, meter, reading, isCompact, onUpdate }: HeroReadingProps) {
  const { formatNumber } = useFormat();
  const today = useToday();
  const meterLabel = getMeterLabel(meter, coach);
  const updateLabel = getUpdateLabel(meter, coach);
  const unit = getMeterUnit(meter, coach.unit);
  const valueText = reading ? formatNumber(reading.value) : '–';
  const ageText = reading ? `Updated ${formatAge(reading.date, today)}` : 'No reading yet';
  const summary = [meterLabel, reading && `${valueText} ${unit}`, ageText].filter(Boolean);

  return (
    <View style={styles.column}>
      <View accessible role="summary" aria-label={summary.join(', ')}>
        <View style={styles.labelRow}>
          <Icon name={meter === 'odometer' ? 'speedometer' : 'flash'} size={14} color="onHero" />
          <Text variant="label" color="onHero" style={styles.label}>
            {meter === 'odometer' ? meterLabel : 'Generator'}
          </Text>
        </View>
        <View style={styles.valueRow}>
          <Text variant={getValueVariant(valueText, isCompact)} color="onHero" style={styles.value}>
            {valueText}
          </Text>
          {reading && <Text color="onHero">{unit}</Text>}
        </View>
        <Text variant="caption" color="onHero">
          {ageText}
        </Text>
      </View>
      <ScalePressable
        label={isTowedDistance(meter, coach) ? updateLabel : `${updateLabel}, ${meterLabel}`}
        onPress={onUpdate}
        style={[styles.button, isCompact && styles.compactButton]}
      >
        <Text variant="label" color="onHero" isCentered>
          {updateLabel}
        </Text>
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  value: { lineHeight: 40 },
  button: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  compactButton: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});
