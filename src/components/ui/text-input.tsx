import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** The accessible name. */
  label: string;
}

/** A themed input without a border. Its parent draws the box and the focus ring. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight would shift single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
