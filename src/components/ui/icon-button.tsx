import { StyleSheet } from 'react-native';

import { radius, sizes, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'tinted' | 'plain';
  tone?: Tone;
  /** The icon's colour, where it differs from `tone`. */
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'tinted',
  tone = 'primary',
  color = tone,
  iconSize = 22,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = isDisabled ? colors.neutralTint : colors[`${tone}Tint`];
  return (
    <ScalePressable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'tinted' && { backgroundColor }]}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'controlBorder' : color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
