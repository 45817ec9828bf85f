import type { FieldValues } from 'react-hook-form';

import { DateInput, type DateOptions } from './date-input';
import type { FieldProps } from './field-props';
import { useField } from './use-field';

/** Holds a `CalendarDate`, or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & DateOptions) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <DateInput {...inputProps} ref={frameRef} value={value} onChange={onChange} error={error} />
  );
}
