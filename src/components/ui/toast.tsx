import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { timings, TOAST_DURATION_MS } from '@/constants/motion';
import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { ButtonAction } from './button';
import { Icon } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: ButtonAction;
}

interface ToastProps {
  content: ToastContent;
  onHide: () => void;
}

/** Appears under the status bar, where no footer, FAB, sheet or keyboard can cover it. */
export function Toast({ content, onHide }: ToastProps) {
  const { message, isError, action } = content;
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
    const durationMs =
      content.isError || content.action ? 2 * TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, onHide]);

  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.inert,
        { top: insets.top + spacing.xs },
      ]}
    >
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
        {action && (
          <ScalePressable
            label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="labelStrong" color="primaryTint" style={styles.actionLabel}>
              {action.label}
            </Text>
          </ScalePressable>
        )}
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
  },
  inert: { pointerEvents: 'none' },
  interactive: { pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
