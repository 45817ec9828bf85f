import type { FillEconomy } from '@/lib/fuel/fill-economy';
import type { Coach } from '@/lib/records/coach';
import { loadDraftEconomy, type DraftFill } from '@/operations/fuel/load-fuel-economy';

import { useLogbookQuery } from '../logbook/use-logbook-query';

/** Returns null until the first result, and while the draft lacks a valid volume or odometer. */
export function useDraftEconomy(coach: Coach, draft: DraftFill): FillEconomy | null {
  const isMeasurable = (draft.fuelVolume ?? 0) > 0 && Number.isFinite(draft.odometer);
  const query = useLogbookQuery(
    ['draftEconomy', coach, draft],
    ({ db }) => loadDraftEconomy(db, coach, draft),
    { isEnabled: isMeasurable, keepsPreviousData: true },
  );
  return isMeasurable ? (query.data ?? null) : null;
}
