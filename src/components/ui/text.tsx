import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Large variants grow less with the system font size, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  headline: 1.6,
  tab: 1.15,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, for amounts in a column. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
