import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected = false, onPress }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'textSecondary';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <ScalePressable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 280, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
