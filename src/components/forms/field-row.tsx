import type { ReactNode } from 'react';

import { Columns } from '@/components/ui/columns';

/** Two fields side by side. They stack on a narrow phone and with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <Columns minColumnWidth={140}>{children}</Columns>;
}
