import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import { countOverdueItems } from '@/operations/service/count-overdue-items';

export function useOverdueCounts(isEnabled: boolean) {
  return useLogbookQuery(['overdueCounts'], countOverdueItems, { isEnabled });
}
