import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { spacing } from '@/constants/theme';
import { filterSuggestions } from '@/lib/suggestion-filter';

import { FieldFrame } from './field-frame';
import type { FieldProps } from './field-props';
import { InputBox } from './input-box';
import { getReturnKeyProps } from './return-key';
import { useField } from './use-field';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  isMultiline?: boolean;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
  /** The return key closes the keyboard. Otherwise it moves to the next field. */
  isLast?: boolean;
  /** Earlier values, offered as chips while they match the typed text. */
  suggestions?: readonly string[];
  prefix?: string;
  /** Rendered at the end of the box. */
  trailing?: ReactNode;
  /** Called after the owner changes the text, and not after `setValue` or `reset`. */
  onValueChange?: (text: string) => void;
}

const SECURE_PROPS = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isMultiline,
  isSecure,
  isLast = false,
  suggestions = [],
  prefix,
  trailing,
  onValueChange,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { value, onChange, onBlur, error, frameRef, inputRef } = useField({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const text: string = value ?? '';
  const matchingSuggestions = filterSuggestions(suggestions, text);

  function changeText(nextText: string) {
    onChange(nextText);
    onValueChange?.(nextText);
  }

  const suggestionChips = matchingSuggestions.length > 0 && (
    <ChipRow>
      {matchingSuggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => changeText(suggestion)} />
      ))}
    </ChipRow>
  );

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error} footer={suggestionChips}>
      <InputBox isFocused={isFocused} isInvalid={error !== undefined}>
        {prefix ? (
          <Text color="textSecondary" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={inputRef}
          label={label}
          accessibilityHint={error ?? hint}
          multiline={isMultiline}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && SECURE_PROPS)}
          {...(!isMultiline && getReturnKeyProps(inputProps, isLast))}
          {...inputProps}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[
            { paddingLeft: prefix ? 2 : spacing.md, paddingRight: trailing ? 0 : spacing.md },
            isMultiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
        {isSecure && (
          <IconButton
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            tone="neutral"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: spacing.md },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
