import type { Coach } from '@/lib/records/coach';
import type { ReportFilter } from '@/lib/reports/report';
import { loadReport, loadReportCategories } from '@/operations/reports/load-report';

import { useLogbookQuery } from '../logbook/use-logbook-query';

export function useReport(coach: Coach, filter: ReportFilter) {
  return useLogbookQuery(['report', coach, filter], ({ db }) => loadReport(db, coach, filter), {
    keepsPreviousData: true,
  });
}

export function useReportCategories(coachId: string, isEnabled: boolean) {
  return useLogbookQuery(
    ['reportCategories', coachId],
    ({ db }) => loadReportCategories(db, coachId),
    { isEnabled },
  );
}
