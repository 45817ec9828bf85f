import type { LogCursor } from '@/db/repos/entries/log-pages';
import type { LogFilter } from '@/lib/log/log-filter';
import type { Coach } from '@/lib/records/coach';
import { loadLogCounts, loadLogPage, type LogPage } from '@/operations/log/load-log-page';

import { useLogbookPages, useLogbookQuery } from '../logbook/use-logbook-query';

export function useLogPages(coach: Coach, filter: LogFilter) {
  return useLogbookPages<LogCursor, LogPage>(
    ['logPages', coach, filter],
    ({ db }, cursor) => loadLogPage(db, coach, filter, cursor),
    { keepsPreviousData: true },
  );
}

export function useLogCounts(coachId: string, filter: LogFilter) {
  return useLogbookQuery(
    ['logCounts', coachId, filter],
    ({ db }) => loadLogCounts(db, coachId, filter),
    {
      keepsPreviousData: true,
    },
  );
}
