import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { goBack } from './go-back';

/** The header grows beyond it for a long title or large text. */
export const HEADER_HEIGHT = 72;

const LEADING_BUTTONS = {
  back: { label: 'Back', icon: 'chevron-back' },
  close: { label: 'Close', icon: 'close' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  /** Makes the title a button with a chevron, named `titleLabel`. */
  onTitlePress?: () => void;
  titleLabel?: string;
  headerAction?: ReactNode;
  /** Replaces the title and subtitle. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress = goBack,
  onTitlePress,
  titleLabel = title,
  headerAction,
  headerContent,
}: ScreenHeaderProps) {
  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" />}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  const titleBlock = onTitlePress ? (
    <ScalePressable label={titleLabel} onPress={() => onTitlePress()} style={styles.titleButton}>
      {titles}
    </ScalePressable>
  ) : (
    titles
  );

  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <View style={styles.leading}>
          <IconButton
            {...LEADING_BUTTONS[leading]}
            variant="plain"
            color="textPrimary"
            iconSize={26}
            onPress={onLeadingPress}
          />
        </View>
      )}
      <View style={styles.content}>{headerContent ?? titleBlock}</View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  leading: { marginLeft: -10, marginRight: -spacing.xs },
  content: { flex: 1 },
  titleButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 44,
    justifyContent: 'center',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
