import { formatCount } from '../format/number-format';
import type { Trigger } from '../service-status';
import { formatReading, type DistanceUnit } from '../units';

/** `340 mi left`, `12.6 h over`, `18 days left`, `Due today` */
export function formatRemaining(trigger: Trigger, unit: DistanceUnit, locale: string): string {
  if (trigger.remaining === 0) return trigger.kind === 'months' ? 'Due today' : 'Due now';
  const magnitude = Math.abs(trigger.remaining);
  const amount =
    trigger.kind === 'months'
      ? formatCount(magnitude, locale, 'day')
      : formatReading(magnitude, trigger.kind, unit, locale);
  return `${amount} ${trigger.remaining > 0 ? 'left' : 'over'}`;
}

/** Completes "Every": `month`, `24 months`, `10 years` */
export function formatMonthInterval(monthCount: number): string {
  if (monthCount === 1) return 'month';
  return monthCount > 24 && monthCount % 12 === 0
    ? `${monthCount / 12} years`
    : `${monthCount} months`;
}

/** `Every 15,000 mi`, `Every 6 months` */
export function formatInterval(trigger: Trigger, unit: DistanceUnit, locale: string): string {
  if (trigger.kind !== 'months') {
    return `Every ${formatReading(trigger.interval, trigger.kind, unit, locale)}`;
  }
  return `Every ${formatMonthInterval(trigger.interval)}`;
}
