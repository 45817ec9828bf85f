import { useEffect, useEffectEvent } from 'react';

import { getTransferInventory } from '@/db/repos/archive/transfer';
import type { Coach } from '@/lib/records/coach';
import { resetTransferDraft, useTransferDraftStore } from '@/stores/transfer-draft';

import { useCoaches } from '../coaches/use-coaches';
import { useSelectedCoach } from '../coaches/use-selected-coach';
import { useLogbookQuery } from '../logbook/use-logbook-query';

/** Returns null only when there is no coach. */
export function useTransferCoach(): Coach | null {
  const coachId = useTransferDraftStore((draft) => draft.coachId);
  const selectedCoach = useSelectedCoach();
  return useCoaches().find(({ id }) => id === coachId) ?? selectedCoach;
}

/** Fixes the draft's coach on mount, since a tapped notification can select another one. */
export function useNewTransferDraft(): void {
  const selectedCoach = useSelectedCoach();
  const startDraft = useEffectEvent(() => resetTransferDraft(selectedCoach?.id));
  useEffect(() => {
    startDraft();
    return () => resetTransferDraft();
  }, []);
}

export function useTransferInventory(coachId: string) {
  return useLogbookQuery(['transferInventory', coachId], ({ db }) =>
    getTransferInventory(db, coachId),
  );
}
