import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { darkTheme, radius, sizes, spacing } from '@/constants/theme';

interface MediaButtonProps extends ButtonAction {
  icon: IconName;
  /** Makes the button a switch. */
  isOn?: boolean;
}

/** A round, labelled button for the footer of `MediaFrame`. */
export function MediaButton({ label, icon, isOn, onPress }: MediaButtonProps) {
  return (
    <ScalePressable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon name={icon} size={22} color={isOn ? 'heroEnd' : 'onHero'} />
      </View>
      <Text variant="label" color="onHero" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkTheme.colors.surfaceRaised,
  },
  activeCircle: { backgroundColor: darkTheme.colors.sun },
});
