import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

/** The props that switch, checkbox and radio rows share. */
export interface ToggleRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A second control at the end of the row. */
  control?: ReactNode;
  isDisabled?: boolean;
}

interface ToggleProps {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  /** The drawing of `isChecked`. */
  accessory: ReactNode;
  onPress: () => void;
}

/** The base of `SwitchRow`, `CheckboxRow` and `RadioRow`. The whole row is the control. */
export function ToggleRow({
  label,
  description,
  isChecked,
  ...rowProps
}: ToggleRowProps & ToggleProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      label={label}
      hint={description}
      title={label}
      subtitle={description}
    />
  );
}
