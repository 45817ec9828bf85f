import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { BARE_PLOT_PROPS } from './chart-layout';

const MAX_BAR_WIDTH = 56;
/** The share of its column that a bar fills. */
const BAR_FRACTION = 0.64;

interface BarPlotProps {
  bars: barDataItem[];
  width: number;
  maxValue: number;
  minBarHeight?: number;
}

/** Centres each bar in an equal column of `width`. */
export function BarPlot({ bars, width, maxValue, minBarHeight }: BarPlotProps) {
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_FRACTION);
  const gap = columnWidth - barWidth;
  const cornerRadius = Math.min(8, barWidth / 4);
  return (
    // The library pads two nested views by `initialSpacing`, so a margin makes the first gap instead.
    <View style={{ marginLeft: gap / 2 }}>
      <BarChart
        {...BARE_PLOT_PROPS}
        data={bars}
        maxValue={maxValue}
        minHeight={minBarHeight}
        width={width - gap / 2}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        barBorderTopLeftRadius={cornerRadius}
        barBorderTopRightRadius={cornerRadius}
        disablePress
      />
    </View>
  );
}
