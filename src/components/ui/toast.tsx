import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '@/components/nav/screen-header';
import { timings, TOAST_DURATION_MS } from '@/constants/motion';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

export interface ToastContent {
  message: string;
  isError?: boolean;
}

interface ToastProps {
  content: ToastContent;
  onHide: () => void;
}

/** Appears under the screen's header, where no footer, FAB, sheet or keyboard can cover it. */
export function Toast({ content, onHide }: ToastProps) {
  const { message, isError } = content;
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.lg }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, timings.enter));
  }, [progress]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.isError ? 2 * TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, onHide]);

  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <Animated.View
        style={[
          styles.toast,
          {
            backgroundColor: isError ? colors.overdue : colors.inverseSurface,
            boxShadow: shadows.floating,
          },
          entranceStyle,
        ]}
      >
        <Icon name={isError ? 'alert-circle' : 'information-circle'} color="onInverse" />
        <Text variant="body" color="onInverse" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
