import { StyleSheet, View } from 'react-native';

import { radius, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_COLORS: Partial<Record<Tone, ColorName>> = {
  overdue: 'overdueBar',
  dueSoon: 'dueSoonBar',
  ok: 'okBar',
};

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[BAR_COLORS[tone] ?? tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill },
  fill: { minWidth: 6, height: 6, borderRadius: radius.pill },
});
