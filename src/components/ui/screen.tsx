import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/nav/screen-header';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { BottomPaddingContext, IsInFixedScreenContext } from './screen-context';

/** Room under a focused input for its error or suggestions, and for a footer with one button. */
const FOCUSED_INPUT_CLEARANCE = 56 + sizes.button + 2 * spacing.md;

interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** False for content that scrolls itself, such as `ScreenList`. It then gets no gutters. */
  isScrollable?: boolean;
  /** Pinned to the bottom edge, or to the top of the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** The height of a bar that the caller shows on top of the keyboard. */
  keyboardToolbarHeight?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  toolbar,
  isScrollable = true,
  footer,
  fab,
  keyboardToolbarHeight = 0,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const bottomPadding = contentInset + spacing.xl + (fab ? sizes.fab + spacing.sm : 0);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.fill, styles.column]}>
        <ScreenHeader {...headerProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={FOCUSED_INPUT_CLEARANCE + keyboardToolbarHeight}
            extraKeyboardSpace={keyboardToolbarHeight}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
          >
            <View style={[styles.content, { paddingBottom: bottomPadding }]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <IsInFixedScreenContext value>
            <BottomPaddingContext value={bottomPadding}>
              <View style={styles.fill}>{children}</View>
            </BottomPaddingContext>
          </IsInFixedScreenContext>
        )}
        {fab ? (
          <View style={[styles.fab, { bottom: contentInset + spacing.lg }]}>{fab}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - keyboardToolbarHeight }}>
          <View
            style={[
              styles.footerBar,
              {
                backgroundColor: colors.surface,
                borderColor: colors.divider,
                paddingBottom: bottomInset,
              },
            ]}
          >
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  fab: { position: 'absolute', right: spacing.gutter },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
