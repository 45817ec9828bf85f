import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import type { Coach } from '@/lib/records/coach';
import { getToday } from '@/operations/context';
import { loadDashboard } from '@/operations/load-dashboard';

export function useDashboard(coach: Coach) {
  return useLogbookQuery(['dashboard', coach], (context) =>
    loadDashboard(context.db, coach, getToday(context)),
  );
}
