/** Motion tokens. Reanimated skips each animation when the system asks for reduced motion. */
import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`. Durations are in milliseconds. */
export const timings = {
  press: { duration: 110, easing },
  change: { duration: 200, easing },
  enter: { duration: 280, easing },
  exit: { duration: 180, easing },
} as const;

export const PRESSED_SCALE = 0.97;

/** A load that finishes sooner shows no skeleton. */
export const SKELETON_DELAY_MS = 200;

export const TOAST_DURATION_MS = 4000;
