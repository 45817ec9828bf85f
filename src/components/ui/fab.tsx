import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface FabProps {
  /** The accessible name, such as "Add service item". */
  label: string;
  /** The visible word, such as "Item". */
  text?: string;
  icon?: IconName;
  onPress: () => void;
}

/** The floating action button. Pass it to `Screen` as `fab`. */
export function Fab({ label, text, icon = 'add', onPress }: FabProps) {
  const { colors, shadows } = useTheme();
  return (
    <ScalePressable
      label={label}
      onPress={() => onPress()}
      style={[styles.fab, { backgroundColor: colors.primary, boxShadow: shadows.floating }]}
    >
      <Icon name={icon} size={24} color="onPrimary" />
      {text !== undefined && (
        <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  fab: {
    height: sizes.fab,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  text: { marginHorizontal: 6 },
});
