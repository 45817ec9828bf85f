import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { RadioRow } from './radio-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  isOpen?: boolean;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** With it, even as null, the rows are radio buttons. Without it, they are actions. */
  selectedValue?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function renderOption({ value, label, description, icon, tone }: SheetOption<Value>) {
    const onPress = () => {
      sheetProps.onClose();
      onSelect(value);
    };
    const rowProps = { label, icon, tone, onPress };
    return selectedValue === undefined ? (
      <ListRow
        key={String(value)}
        {...rowProps}
        title={label}
        subtitle={description}
        hint={description}
        hasChevron
      />
    ) : (
      <RadioRow
        key={String(value)}
        {...rowProps}
        description={description}
        isSelected={value === selectedValue}
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>{options.map(renderOption)}</RowGroup>
    </Sheet>
  );
}
