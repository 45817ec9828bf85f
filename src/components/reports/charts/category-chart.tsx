import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { listCategoryBars } from '@/lib/reports/chart-series';
import { formatCompactMoney } from '@/lib/reports/report-format';
import type { Spending } from '@/lib/reports/spending';

import { BarPlot } from './bar-plot';
import { ChartLabel } from './chart-label';
import { MAX_CHART_FONT_SCALE, useChartWidth } from './chart-layout';

const MIN_COLUMN_WIDTH = 62;
/** Leaves room for the label above the tallest bar. */
const AXIS_OVERSHOOT = 1.14;

/** `spending` has a cost above 0. */
export function CategoryChart({ spending: { categories, currency } }: { spending: Spending }) {
  const { colors } = useTheme();
  const { locale, formatMoney } = useFormat();
  const width = useChartWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
  const bars = listCategoryBars(categories, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const columnStyle = { width: width / bars.length };

  const data = bars.map(({ costMinor, type }) => ({
    value: costMinor,
    frontColor: type ? colors[ENTRY_TYPE_APPEARANCE[type].tone] : colors.controlBorder,
    topLabelComponent: () => (
      <ChartLabel
        text={formatCompactMoney({ costMinor, currency }, locale)}
        isEmphasized
        style={[styles.amount, columnStyle, { maxWidth: columnStyle.width }]}
      />
    ),
  }));
  const description = bars
    .map(({ label, costMinor }) => `${label} ${formatMoney({ costMinor, currency })}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Spending by category: ${description}`}>
      <BarPlot
        bars={data}
        width={width}
        maxValue={AXIS_OVERSHOOT * Math.max(...data.map(({ value }) => value))}
        minBarHeight={3}
      />
      <View style={styles.labels}>
        {bars.map(({ label }, index) => (
          <ChartLabel key={index} text={label} style={columnStyle} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 13, marginBottom: spacing.xs },
  labels: { flexDirection: 'row' },
});
