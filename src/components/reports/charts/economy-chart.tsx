import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatDate } from '@/lib/format/date-format';
import type { FuelSegment } from '@/lib/fuel-economy';
import { listTrendPoints } from '@/lib/reports/chart-series';

import { ChartLabel } from './chart-label';
import { BARE_PLOT_PROPS, useChartWidth } from './chart-layout';
import { VALUE_AXIS_WIDTH, ValueAxis } from './value-axis';

const MAX_POINT_COUNT = 30;
/** Keeps the first and last point inside the plot. */
const EDGE_INSET = spacing.sm;

/** `segments` are at least two, of one fuel kind, the earliest first. */
export function EconomyChart({ segments }: { segments: FuelSegment[] }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const width = useChartWidth() - VALUE_AXIS_WIDTH;
  const points = listTrendPoints(segments, MAX_POINT_COUNT);
  const axisMinimum = Math.ceil(Math.min(...points)) - 1;
  const axisMaximum = Math.floor(Math.max(...points)) + 1;
  const axisValues = [axisMaximum, (axisMinimum + axisMaximum) / 2, axisMinimum];
  const endSegments = [...segments.slice(0, 1), ...segments.slice(-1)];
  const description = points.map((point) => formatNumber(point)).join(', ');

  return (
    <View accessible role="img" aria-label={`Fuel economy trend: ${description}`}>
      <ValueAxis labels={axisValues.map((value) => formatNumber(value))} />
      <View style={styles.plot}>
        <LineChart
          {...BARE_PLOT_PROPS}
          width={width}
          data={points.map((point) => ({ value: point - axisMinimum }))}
          maxValue={axisMaximum - axisMinimum}
          initialSpacing={EDGE_INSET}
          spacing={(width - 2 * EDGE_INSET) / (points.length - 1)}
          color={colors.fuel}
          thickness={2}
          dataPointsColor={colors.fuel}
          areaChart
          startFillColor={colors.fuel}
          endFillColor={colors.fuel}
          startOpacity={0.22}
          endOpacity={0.01}
        />
        <View style={styles.labels}>
          {endSegments.map(({ fillId, date }) => (
            <ChartLabel key={fillId} text={formatDate(date)} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: VALUE_AXIS_WIDTH },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
