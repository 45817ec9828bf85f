import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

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
