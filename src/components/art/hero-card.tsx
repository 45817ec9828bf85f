import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { HeroRidge } from './hero-ridge';

/** The gradient card with the ridge. Its text uses the `onHero` colour. */
export function HeroCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.card}
    >
      <HeroRidge />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radius.sheet,
  },
});
