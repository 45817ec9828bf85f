import { getLogbookSummary } from '@/db/repos/archive/backup';

import { useLogbookQuery } from '../logbook/use-logbook-query';

export function useLogbookSummary() {
  return useLogbookQuery(['logbookSummary'], ({ db }) => getLogbookSummary(db));
}
