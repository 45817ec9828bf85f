import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps {
  /** Fills the card with the tone's tint. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, style, children }: CardProps) {
  const { colors, shadows } = useTheme();
  const surfaceStyle = tone
    ? { backgroundColor: colors[`${tone}Tint`], borderColor: colors[`${tone}Tint`] }
    : { backgroundColor: colors.surface, borderColor: colors.divider, boxShadow: shadows.card };
  return <View style={[styles.card, surfaceStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
