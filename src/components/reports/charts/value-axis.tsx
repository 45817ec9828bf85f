import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { ChartLabel } from './chart-label';
import { PLOT_HEIGHT, PLOT_TOP_INSET } from './chart-layout';

export const VALUE_AXIS_WIDTH = 52;
const LABEL_HEIGHT = 20;

/** Draws evenly spaced rules behind a plot. `labels` are ordered from the top. */
export function ValueAxis({ labels }: { labels: string[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.axis}>
      {labels.map((label, index) => (
        <View key={index} style={styles.row}>
          <ChartLabel text={label} style={styles.label} />
          <View style={[styles.rule, { backgroundColor: colors.divider }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    top: PLOT_TOP_INSET - LABEL_HEIGHT / 2,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
  row: { height: LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: VALUE_AXIS_WIDTH, textAlign: 'left' },
  rule: { flex: 1, height: 1 },
});
