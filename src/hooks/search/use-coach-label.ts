import { useCoaches } from '@/hooks/coaches/use-coaches';

/** Returns the coach's name where there are several coaches to tell apart, and otherwise null. */
export function useCoachLabel(coachId: string | undefined): string | null {
  const coaches = useCoaches();
  return coaches.length > 1 ? (coaches.find(({ id }) => id === coachId)?.name ?? null) : null;
}
