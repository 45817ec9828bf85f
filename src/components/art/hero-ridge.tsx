import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { ART_COLORS } from './art-colors';

/** The sun and ridges in the bottom right corner of a hero. The drawing is wider than any hero. */
export function HeroRidge() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ridge}>
      <Svg width={640} height={56} viewBox="0 0 640 56">
        <Circle cx={582} cy={22} r={17} fill={colors.sun} />
        <Path
          d="M380 56l74-24 34-22 34 24 28-12 28 16 32-14 30 12v20Z"
          fill={ART_COLORS.nearRidge}
        />
        <Path d="M0 50q140-8 280-1 90-9 190-3t170 2v8H0Z" fill={ART_COLORS.ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ridge: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});
