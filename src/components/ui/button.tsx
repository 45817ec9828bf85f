import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

type ButtonVariant = 'filled' | 'tinted' | 'plain';

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name where the visible text is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColorPair(
  variant: ButtonVariant,
  tone: Tone,
): { content: ColorName; background: ColorName } {
  return variant === 'filled'
    ? { content: 'onPrimary', background: tone }
    : { content: tone, background: `${tone}Tint` };
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background } = isDisabled
    ? getColorPair('tinted', 'neutral')
    : getColorPair(variant, tone);
  const fullSizeTextVariant = variant === 'filled' ? 'button' : 'bodyStrong';
  return (
    <ScalePressable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant !== 'plain' && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'label' : fullSizeTextVariant}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
