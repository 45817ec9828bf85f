import type { ReactNode } from 'react';

import { CardRow } from './card-row';

/** A card of rows, for lists that are too short to virtualize. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <CardRow isFirst isLast>
      {children}
    </CardRow>
  );
}
