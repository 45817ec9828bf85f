import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import type { FieldProps } from './field-props';

/** Scrolls the form so that `view` is visible. `FormScreen` provides it. */
export const RevealFieldContext = createContext<((view: View) => void) | null>(null);

/** Binds a field to its form, which reveals and focuses the first invalid field on submit. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>) {
  const {
    field: { ref: registerHandle, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const revealField = useContext(RevealFieldContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(registerHandle, () => ({
    focus: () => {
      inputRef.current?.focus();
      if (frameRef.current) revealField?.(frameRef.current);
    },
  }));

  return { value, onChange, onBlur, error: fieldState.error?.message, frameRef, inputRef };
}
