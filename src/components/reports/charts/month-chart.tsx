import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatMonthAbbreviation } from '@/lib/dates/date-range';
import { formatMonth } from '@/lib/format/date-format';
import { roundUpAxisValue } from '@/lib/reports/chart-series';
import { formatCompactMoney } from '@/lib/reports/report-format';
import type { MonthTotal } from '@/lib/reports/spending';

import { BarPlot } from './bar-plot';
import { ChartLabel } from './chart-label';
import { useChartWidth } from './chart-layout';
import { VALUE_AXIS_WIDTH, ValueAxis } from './value-axis';

/** A narrower column shows the month's initial. */
const MIN_ABBREVIATION_WIDTH = 34;
const UNSELECTED_ALPHA = '80';

interface MonthChartProps {
  months: MonthTotal[];
  selectedMonth: MonthTotal;
  /** The largest total on any page, which keeps pages comparable. It is above 0. */
  maxCostMinor: number;
  onSelect: (month: MonthTotal) => void;
}

export function MonthChart({ months, selectedMonth, maxCostMinor, onSelect }: MonthChartProps) {
  const { colors } = useTheme();
  const { locale, formatMoney } = useFormat();
  const width = useChartWidth() - VALUE_AXIS_WIDTH;
  const columnWidth = width / months.length;
  const labelLength = columnWidth < MIN_ABBREVIATION_WIDTH ? 1 : 3;
  const axisMaximum = roundUpAxisValue(maxCostMinor);
  const axisLabels = [axisMaximum, axisMaximum / 2, 0].map((costMinor) =>
    formatCompactMoney({ costMinor, currency: selectedMonth.currency }, locale),
  );
  const description = months
    .map((month) => `${formatMonth(month.monthStart)} ${formatMoney(month)}`)
    .join(', ');

  // The whole column is the target, since a bar can be narrow or have no height.
  function selectTouchedMonth({ nativeEvent }: GestureResponderEvent) {
    const month = months[Math.floor(nativeEvent.locationX / columnWidth)];
    if (month) onSelect(month);
  }

  return (
    <View accessible role="img" aria-label={`Spending by month: ${description}`}>
      <ValueAxis labels={axisLabels} />
      <View style={styles.plot}>
        <BarPlot
          bars={months.map((month) => ({
            value: month.costMinor,
            frontColor:
              month === selectedMonth ? colors.primary : colors.primary + UNSELECTED_ALPHA,
          }))}
          width={width}
          maxValue={axisMaximum}
        />
        <View style={styles.labels}>
          {months.map((month) => (
            <ChartLabel
              key={month.monthStart}
              text={formatMonthAbbreviation(month.monthStart).slice(0, labelLength)}
              isEmphasized={month === selectedMonth}
              style={{ width: columnWidth }}
            />
          ))}
        </View>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectTouchedMonth}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: VALUE_AXIS_WIDTH },
  labels: { flexDirection: 'row' },
});
