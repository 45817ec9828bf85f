import type { Href } from 'expo-router';

import type { Meter } from '@/lib/units';

/** `value` is what the new meter of the selected coach shows today. */
export function getReplaceMeterHref(meter: Meter, value: number): Href {
  return { pathname: '/replace-meter', params: { meter, value } };
}
