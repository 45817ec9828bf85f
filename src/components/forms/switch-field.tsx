import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/switch-row';

import { FieldFrame } from './field-frame';
import type { FieldProps } from './field-props';
import { useField } from './use-field';

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The switch is on while the value is false, as "Filled the tank" is for `isPartialFill`. */
  isInverted?: boolean;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isInverted,
}: SwitchFieldProps<Values, Output>) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <FieldFrame ref={frameRef} error={error}>
      <SwitchRow
        label={label}
        description={hint}
        value={isInverted ? !value : value}
        onChange={() => onChange(!value)}
      />
    </FieldFrame>
  );
}
