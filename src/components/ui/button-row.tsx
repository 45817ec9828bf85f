import type { ReactNode } from 'react';

import { Columns } from './columns';

export function ButtonRow({ children }: { children: ReactNode }) {
  return <Columns minColumnWidth={156}>{children}</Columns>;
}
