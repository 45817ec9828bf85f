import { useSuspenseQuery } from '@tanstack/react-query';

import { useLogbook } from '@/context/logbook';
import type { Settings } from '@/lib/records/settings';

import { createSettingsQuery } from '../logbook/global-queries';

/** Loaded at launch, so it never suspends. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useLogbook())).data;
}
