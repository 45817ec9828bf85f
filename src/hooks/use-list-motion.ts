import { useLayoutEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { timings } from '@/constants/motion';
import { findListChange, type ListChange } from '@/lib/list-change';

export interface ListMotion {
  change: SharedValue<ListChange>;
  /** Runs from 0 to 1 after each change. */
  progress: SharedValue<number>;
}

/** Starts an animation whenever a row enters or leaves `keys`. */
export function useListMotion(keys: string[]): ListMotion {
  const change = useSharedValue<ListChange>({ index: 0, countChange: 0 });
  const progress = useSharedValue(1);
  const previousKeysRef = useRef(keys);

  useLayoutEffect(() => {
    const nextChange = findListChange(previousKeysRef.current, keys);
    previousKeysRef.current = keys;
    if (!nextChange) return;
    change.set(nextChange);
    progress.set(0);
    progress.set(withTiming(1, timings.enter));
  }, [keys, change, progress]);

  return { change, progress };
}
