import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import type { ButtonAction } from './button';
import { ScalePressable } from './scale-pressable';
import { IsInScreenListContext } from './screen-context';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** A count or total for the section. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  const isInScreenList = useContext(IsInScreenListContext);
  return (
    <View style={[styles.header, isInScreenList ? styles.listSpacing : styles.stackSpacing]}>
      <Text role="heading" variant="section" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="section" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && (
        <ScalePressable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // Scrolling screens put a gap between their children, and virtualized lists put none.
  stackSpacing: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  listSpacing: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -13,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
