import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

const ACTION_WIDTH = 88;

/** Returns the props that offer "Delete" to screen readers. They belong on the row's focusable view. */
export function getDeleteActionProps(onDelete: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: (event) => {
      if (event.nativeEvent.actionName === 'delete') onDelete();
    },
  };
}

interface SwipeableRowProps {
  onDelete: () => void;
  /** Receives true when a drag starts, and false when the row is back at rest. */
  onSwipingChange?: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** Calls `onDelete` after a left swipe. The row never stays open, so a list can recycle it. */
export function SwipeableRow({ onDelete, onSwipingChange, children }: SwipeableRowProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      // A right swipe is left to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => onSwipingChange?.(true)}
      onSwipeableClose={() => onSwipingChange?.(false)}
      onSwipeableWillOpen={handleSwipe}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.overdue }]}>
          <Icon name="trash" color="onPrimary" />
          <Text variant="tab" color="onPrimary">
            Delete
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
