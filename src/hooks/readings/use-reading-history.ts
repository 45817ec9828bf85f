import { useLogbookPages } from '@/hooks/logbook/use-logbook-query';
import type { ReadingCursor, ReadingPage } from '@/lib/readings/reading-history';
import type { Meter } from '@/lib/units';
import { loadReadingPage } from '@/operations/readings/load-reading-page';

export function useReadingHistory(coachId: string, meter: Meter) {
  return useLogbookPages<ReadingCursor, ReadingPage>(
    ['readingHistory', coachId, meter],
    ({ db }, cursor) => loadReadingPage(db, { coachId, meter }, cursor),
  );
}
