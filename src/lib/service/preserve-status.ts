import { roundReading } from '../decimal';
import type { ServiceItem } from '../records/service-item';
import type { ServiceStatus } from '../service-status';

const READING_STEP = 0.1;

/**
 * A unit conversion rounds the baseline, interval, threshold and reading separately, which can move
 * an item that is on a boundary across it. Returns the converted `item` with
 * the smallest change of interval or threshold that restores `status`.
 */
export function preserveDistanceStatus(
  item: ServiceItem,
  { interval, remaining }: { interval: number; remaining: number },
  status: ServiceStatus,
): ServiceItem {
  const adjustedRemaining =
    status === 'overdue' ? Math.min(remaining, 0) : Math.max(remaining, READING_STEP);
  const thresholds: Record<ServiceStatus, number> = {
    overdue: item.soonDistance,
    dueSoon: Math.max(item.soonDistance, adjustedRemaining),
    ok: Math.min(item.soonDistance, adjustedRemaining - READING_STEP),
  };
  return {
    ...item,
    intervalDistance: Math.max(
      roundReading(interval + adjustedRemaining - remaining),
      READING_STEP,
    ),
    soonDistance: roundReading(thresholds[status]),
  };
}
