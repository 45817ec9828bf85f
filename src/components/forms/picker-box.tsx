import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';

import { InputBox } from './input-box';

interface PickerBoxProps {
  label: string;
  /** The chosen value, or null to show `placeholder`. */
  text: string | null;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
  onClear,
}: PickerBoxProps) {
  const canClear = onClear !== undefined && text !== null;
  return (
    <InputBox isInvalid={isInvalid}>
      <ScalePressable
        label={`${label}, ${text ?? placeholder}`}
        onPress={onPress}
        style={[styles.button, !canClear && styles.iconPadding]}
      >
        <Text color={text === null ? 'textSecondary' : 'textPrimary'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={18} color="textSecondary" />}
      </ScalePressable>
      {canClear && (
        <IconButton
          label={`Clear ${label}`}
          icon="close-circle"
          iconSize={18}
          variant="plain"
          tone="neutral"
          onPress={onClear}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  iconPadding: { paddingRight: 10 },
  text: { flex: 1 },
});
