import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { SKELETON_DELAY_MS, timings } from '@/constants/motion';
import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './card';

/** Placeholder rows. They stay transparent for `SKELETON_DELAY_MS`, so a fast load shows nothing. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.surfaceMuted };

  useEffect(() => {
    opacity.set(withDelay(SKELETON_DELAY_MS, withTiming(1, timings.change), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={fadeStyle}>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: index % 2 === 0 ? '70%' : '55%' }]} />
              <View style={[styles.line, fill, { width: '35%' }]} />
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill },
});
