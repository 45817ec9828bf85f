import { useSuspenseQuery } from '@tanstack/react-query';

import { useLogbook } from '@/context/logbook';
import type { Coach } from '@/lib/records/coach';

import { createCoachesQuery } from '../logbook/global-queries';

/** Loaded at launch, so it never suspends. */
export function useCoaches(): Coach[] {
  return useSuspenseQuery(createCoachesQuery(useLogbook())).data;
}
