import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ListMotion } from '@/hooks/use-list-motion';

const TYPICAL_ROW_HEIGHT = 64;

interface AnimatedListItemProps {
  index: number;
  motion: ListMotion;
  children: ReactNode;
}

/**
 * Fades an inserted item in, and slides the items after a change into position. It animates by
 * index, because layout animations would also move every cell that FlashList recycles.
 */
export function AnimatedListItem({
  index,
  motion: { change, progress },
  children,
}: AnimatedListItemProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { index: changeIndex, countChange } = change.get();
    const isAffected = index >= changeIndex;
    const isInserted = isAffected && index < changeIndex + countChange;
    const startOffset = isAffected && !isInserted ? -countChange * TYPICAL_ROW_HEIGHT : 0;
    return {
      opacity: isInserted ? progress.get() : 1,
      transform: [{ translateY: startOffset * (1 - progress.get()) }],
    };
  });
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
