import { useEffect, useEffectEvent, useState } from 'react';

import { inspectTransfer, type VerifiedTransfer } from '@/operations/transfer/inspect-transfer';

import { useArchiveTask } from '../archive/use-archive-task';
import { useOperation } from '../logbook/use-operation';

/** Verifies the file at `uri` on mount. */
export function useTransferInspection(uri: string) {
  const readTransfer = useOperation(inspectTransfer);
  const { runTask, ...progress } = useArchiveTask("This file didn't open");
  const [transfer, setTransfer] = useState<VerifiedTransfer | null>(null);

  const inspectFile = useEffectEvent(() => runTask((task) => readTransfer(uri, task)));
  useEffect(() => void inspectFile().then(setTransfer), []);

  return { ...progress, transfer };
}
