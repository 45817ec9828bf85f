import type { IconName } from '@/constants/icons';
import type { Trigger } from '@/lib/service-status';

export const TRIGGER_ICONS: Record<Trigger['kind'], IconName> = {
  odometer: 'speedometer',
  months: 'calendar',
  genHours: 'flash',
};
