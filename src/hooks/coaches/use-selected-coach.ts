import { useLogbook } from '@/context/logbook';
import type { Coach } from '@/lib/records/coach';
import { runBestEffort } from '@/operations/context';
import { SELECTED_COACH_FLAG, useSelectedCoachStore } from '@/stores/selected-coach';

import { useCoaches } from './use-coaches';

/** Returns null only when there is no coach. */
export function useSelectedCoach(): Coach | null {
  const coaches = useCoaches();
  const selectedCoachId = useSelectedCoachStore((state) => state.selectedCoachId);
  return coaches.find(({ id }) => id === selectedCoachId) ?? coaches[0] ?? null;
}

export function useSelectCoach(): (coachId: string) => void {
  const context = useLogbook();
  return (coachId) => {
    useSelectedCoachStore.setState({ selectedCoachId: coachId });
    void runBestEffort(context, `store flag key=${SELECTED_COACH_FLAG}`, () =>
      context.services.flags.setItem(SELECTED_COACH_FLAG, coachId),
    );
  };
}
