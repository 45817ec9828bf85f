import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PRESSED_SCALE, timings } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every button: it shrinks and dims while pressed. */
export function ScalePressable({ label, style, ...props }: ScalePressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...props}
      onPressIn={() => pressProgress.set(withTiming(1, timings.press))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.press))}
      style={[style, pressStyle]}
    />
  );
}
