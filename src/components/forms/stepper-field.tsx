import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { fonts } from '@/constants/theme';

import { FieldFrame } from './field-frame';
import type { FieldProps } from './field-props';
import { InputBox } from './input-box';
import { useField } from './use-field';

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minimum?: number;
  maximum?: number;
}

/** Holds a whole number as text, which the owner can step or type. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimum = 1,
  maximum = 999,
}: StepperFieldProps<Values, Output>) {
  const { value, onChange, onBlur, error, frameRef, inputRef } = useField({ control, name });
  const count = Number.parseInt(value, 10) || 0;
  const setCount = (nextCount: number) =>
    onChange(String(Math.min(Math.max(nextCount, minimum), maximum)));
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <InputBox isInvalid={error !== undefined}>
        <IconButton
          label={`Decrease ${label}`}
          icon="remove"
          variant="plain"
          isDisabled={count <= minimum}
          onPress={() => setCount(count - 1)}
        />
        <TextInput
          ref={inputRef}
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.input}
        />
        <IconButton
          label={`Increase ${label}`}
          icon="add"
          variant="plain"
          isDisabled={count >= maximum}
          onPress={() => setCount(count + 1)}
        />
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: fonts.semibold, textAlign: 'center' } });
