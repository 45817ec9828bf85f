import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

const CARD_BORDER_WIDTH = 1;

export const PLOT_HEIGHT = 120;
export const PLOT_TOP_INSET = 10;
/** Chart text grows less than body text. Each chart's accessible name has its values in full. */
export const MAX_CHART_FONT_SCALE = 1.2;

/** The chart library needs widths in points. This is the width inside a full-width `Card`. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  const inset = spacing.gutter + spacing.lg + CARD_BORDER_WIDTH;
  return Math.min(width, sizes.maxContentWidth) - 2 * inset;
}

/** Leaves only the plot. `ChartLabel` and `ValueAxis` draw the text, in the app's type and colours. */
export const BARE_PLOT_PROPS = {
  height: PLOT_HEIGHT,
  yAxisExtraHeight: PLOT_TOP_INSET,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
} as const;
