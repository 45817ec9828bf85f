import { getCurrentReadings } from '@/db/repos/readings/readings';
import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';

export function useCurrentReadings(coachId: string) {
  return useLogbookQuery(['currentReadings', coachId], ({ db }) => getCurrentReadings(db, coachId));
}
