import { getLogbookSummary } from '@/db/repos/backup';

import { useLogbookQuery } from '../logbook/use-logbook-query';

export function useLogbookSummary() {
  return useLogbookQuery(['logbookSummary'], ({ db }) => getLogbookSummary(db));
}
