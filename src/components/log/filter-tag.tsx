import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface FilterTagProps {
  icon: IconName;
  text: string;
  onRemove: () => void;
}

/** An active filter, which a tap removes. */
export function FilterTag({ icon, text, onRemove }: FilterTagProps) {
  const { colors } = useTheme();
  return (
    <ScalePressable label={`Remove filter ${text}`} onPress={onRemove} style={styles.target}>
      <View style={[styles.tag, { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} size={16} color="primary" />
        <Text variant="label" color="primary">
          {text}
        </Text>
        <Icon name="close" size={16} color="primary" />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
