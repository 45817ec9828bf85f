import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { darkTheme, sizes, spacing } from '@/constants/theme';

interface MediaFrameProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The full-screen layout of the camera and the photo viewer. It is dark in both themes. */
export function MediaFrame({
  title,
  subtitle,
  closeLabel,
  onClose,
  footer,
  children,
}: MediaFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          label={closeLabel}
          icon="close"
          iconSize={26}
          variant="plain"
          color="onHero"
          onPress={onClose}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="button"
            color="onHero"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" isCentered maxFontSizeMultiplier={1.4} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: darkTheme.colors.background },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1, marginRight: sizes.touchTarget },
  subtitle: { color: darkTheme.colors.textSecondary },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: 108,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
