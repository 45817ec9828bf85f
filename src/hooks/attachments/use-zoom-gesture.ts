import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '@/constants/motion';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 64;

/** Limits `offset` so that content of `length`, scaled about its centre, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the point at `focus` still while the scale changes by `ratio`. */
function scaleOffset(offset: number, focus: number, length: number, ratio: number): number {
  'worklet';
  const focusFromCenter = focus - length / 2;
  return focusFromCenter + (offset - focusFromCenter) * ratio;
}

/** Pinch and double tap zoom. A drag moves a zoomed picture, and otherwise calls `onSwipe`. */
export function useZoomGesture(
  { width, height }: { width: number; height: number },
  onSwipe: (step: number) => void,
) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getZoom(nextScale: number, focusX: number, focusY: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    return {
      x: clampOffset(scaleOffset(offsetX.get(), focusX, width, ratio), width, nextScale),
      y: clampOffset(scaleOffset(offsetY.get(), focusY, height, ratio), height, nextScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const { x, y } = getZoom(nextScale, focalX, focalY);
    scale.set(nextScale);
    offsetX.set(x);
    offsetY.set(y);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart((tap) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoom(nextScale, tap.x, tap.y);
      scale.set(withTiming(nextScale, timings.change));
      offsetX.set(withTiming(x, timings.change));
      offsetY.set(withTiming(y, timings.change));
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSuccessful && isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), zoomStyle };
}
