import type { FieldValues } from 'react-hook-form';

import type { SheetOption } from '@/components/ui/option-sheet';

import type { FieldProps } from './field-props';
import { SelectInput } from './select-input';
import { useField } from './use-field';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SheetOption<unknown>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: SelectFieldProps<Values, Output>) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <SelectInput {...inputProps} ref={frameRef} value={value} onChange={onChange} error={error} />
  );
}
