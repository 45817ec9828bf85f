import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { timings } from '@/constants/motion';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const DISMISS_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Without it, the sheet has no close button and cannot be dismissed. */
  onClose?: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The surface of a `Sheet`. Dragging its header down closes it. */
export function SheetPanel({ title, subtitle, onClose, footer, children }: SheetPanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (onClose && event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, timings.enter));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          {onClose && <View style={[styles.handle, { backgroundColor: colors.divider }]} />}
          <View style={styles.titles}>
            <Text role="heading" variant="headline" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {onClose && <IconButton label="Close" icon="close" tone="neutral" onPress={onClose} />}
        </View>
      </GestureDetector>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: 40,
    height: 5,
    marginLeft: -20,
    borderRadius: radius.pill,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
