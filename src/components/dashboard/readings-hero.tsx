import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeroCard } from '@/components/art/hero-card';
import { Columns } from '@/components/ui/columns';
import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { listCoachMeters } from '@/lib/readings/meter-labels';
import type { Coach } from '@/lib/records/coach';
import type { CurrentReadings } from '@/lib/records/reading';
import type { Meter } from '@/lib/units';

import { HeroReading } from './hero-reading';

/** Below this window width, two readings fit side by side only in smaller type. */
const COMPACT_WINDOW_WIDTH = 360;

interface ReadingsHeroProps {
  coach: Coach;
  readings: CurrentReadings;
  onUpdate: (meter: Meter) => void;
}

export function ReadingsHero({ coach, readings, onUpdate }: ReadingsHeroProps) {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <HeroCard>
      <Columns minColumnWidth={isCompact ? 116 : 136}>
        {listCoachMeters(coach).map((meter) => (
          <HeroReading
            key={meter}
            coach={coach}
            meter={meter}
            reading={readings[meter]}
            isCompact={isCompact}
            onUpdate={() => onUpdate(meter)}
          />
        ))}
      </Columns>
      <ScalePressable
        label="Reading history"
        onPress={() => router.push('/readings')}
        style={styles.historyLink}
      >
        <Text variant="label" color="onHero" maxFontSizeMultiplier={1.4}>
          Reading history
        </Text>
        <Icon name="chevron-forward" size={14} color="onHero" />
      </ScalePressable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  historyLink: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
