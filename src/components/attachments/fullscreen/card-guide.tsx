import { StyleSheet, View } from 'react-native';

import { darkTheme, radius, spacing } from '@/constants/theme';

const CARD_ASPECT_RATIO = 1.65;

/** Outlines where a card belongs in the viewfinder, and dims the rest. */
export function CardGuide() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  outline: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: darkTheme.colors.onHero,
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.5)',
  },
});
