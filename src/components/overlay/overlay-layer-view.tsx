import { useContext, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { timings } from '@/constants/motion';
import { sizes, spacing } from '@/constants/theme';
import { OverlayDispatchContext, type OverlayLayer } from '@/context/overlay';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsForeground } from '@/hooks/use-app-state';
import { useTheme } from '@/hooks/use-theme';

interface OverlayLayerViewProps {
  layer: OverlayLayer;
  isTopLayer: boolean;
}

/** Animates one layer in and out above its scrim, and removes it after it has closed. */
export function OverlayLayerView({ layer, isTopLayer }: OverlayLayerViewProps) {
  const { id, label, placement, content, onDismiss, isOpen } = layer;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useContext(OverlayDispatchContext);
  const progress = useSharedValue(0);
  const isForeground = useIsForeground();

  useAndroidBack(isTopLayer, () => onDismiss?.());

  useEffect(() => {
    progress.set(isOpen ? withTiming(1, timings.enter) : withTiming(0, timings.exit));
  }, [isOpen, progress]);

  useEffect(() => {
    if (isOpen) return;
    const removeLayer = () => dispatch({ type: 'remove', id });
    // An exit animation would leave a closed wallet photo in the app switcher's snapshot.
    if (!isForeground) return removeLayer();
    const timeoutId = setTimeout(removeLayer, timings.exit.duration);
    return () => clearTimeout(timeoutId);
  }, [dispatch, id, isOpen, isForeground]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { transform: [{ translateY: `${(1 - progress.get()) * 100}%` as const }] }
      : { opacity: progress.get(), transform: [{ scale: 0.94 + 0.06 * progress.get() }] },
  );

  const panel = (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal={isTopLayer}
      onAccessibilityEscape={onDismiss}
      style={[panelStyles[placement], panelStyle]}
    >
      {content}
    </Animated.View>
  );

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopLayer}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      {placement === 'fullscreen' ? (
        panel
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={[styles.fill, styles[placement], { paddingTop: insets.top + spacing.md }]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onDismiss?.()}
              style={StyleSheet.absoluteFill}
            />
            {panel}
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl + spacing.md,
  },
});

const panelStyles = StyleSheet.create({
  fullscreen: { flex: 1 },
  bottom: { flexShrink: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  center: { flexShrink: 1, width: '100%', maxWidth: 380 },
});
