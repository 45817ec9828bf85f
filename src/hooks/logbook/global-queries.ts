/** The queries that load at launch and stay loaded, so that screens read them without a loading state. */
import { queryOptions } from '@tanstack/react-query';

import { listCoaches } from '@/db/repos/coaches';
import { getSettings } from '@/db/repos/settings';
import type { OperationContext } from '@/operations/context';

export function createCoachesQuery({ db }: OperationContext) {
  return queryOptions({ queryKey: ['coaches'], queryFn: () => listCoaches(db), gcTime: Infinity });
}

export function createSettingsQuery({ db }: OperationContext) {
  return queryOptions({ queryKey: ['settings'], queryFn: () => getSettings(db), gcTime: Infinity });
}
