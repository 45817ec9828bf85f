import type { FieldValues } from 'react-hook-form';

import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/segmented-control';

import { FieldFrame } from './field-frame';
import type { FieldProps } from './field-props';
import { useField } from './use-field';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: SegmentedControlProps<unknown>['options'];
  /** For options that explain themselves. Screen readers still get `label`. */
  isLabelHidden?: boolean;
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isLabelHidden,
}: SegmentedFieldProps<Values, Output>) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <FieldFrame ref={frameRef} label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
