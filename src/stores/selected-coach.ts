import { create } from 'zustand';

export const SELECTED_COACH_FLAG = 'selectedCoachId';

/** The id may be null or name a deleted coach. `useSelectedCoach` then returns the first coach. */
export const useSelectedCoachStore = create<{ selectedCoachId: string | null }>(() => ({
  selectedCoachId: null,
}));
