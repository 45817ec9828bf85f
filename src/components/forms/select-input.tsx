import { useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';

import { FieldFrame, type FieldFrameProps } from './field-frame';
import { PickerBox } from './picker-box';

interface SelectInputProps<Value> extends Omit<FieldFrameProps, 'children'> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A select control that is not bound to a form. Its options open in a sheet. */
export function SelectInput<Value>({
  options,
  value,
  placeholder = 'Choose',
  onChange,
  ...frameProps
}: SelectInputProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={frameProps.label}
        text={selectedOption?.label ?? null}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={frameProps.error !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={frameProps.label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}
