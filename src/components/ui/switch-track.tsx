import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from '@/constants/motion';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The drawing of a switch. Its parent is the control. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.change) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlBorder }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onHero },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2.5, paddingRight: 2.5 + THUMB_TRAVEL, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
