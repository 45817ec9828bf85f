import type { SqlExecutor } from '@/db/database';
import { findCurrentReading, listMeterEvents } from '@/db/repos/readings/readings';
import { listServiceItems, upsertServiceItems } from '@/db/repos/service/service-items';
import { roundReading } from '@/lib/decimal';
import { classifyReading } from '@/lib/readings/meter-history';
import { BASELINE_FIELDS, getTypedReading } from '@/lib/records/service-item';
import type { Meter } from '@/lib/units';

/**
 * Lowers each estimated baseline that is above the current reading to that reading. An estimate is
 * a copy of a reading, so a typo that was edited or deleted would otherwise postpone the item.
 */
export async function lowerEstimates(
  tx: SqlExecutor,
  coachId: string,
  meter: Meter,
): Promise<void> {
  const current = await findCurrentReading(tx, coachId, meter);
  if (!current) return;
  const events = await listMeterEvents(tx, coachId, meter);
  const items = await listServiceItems(tx, coachId);

  const loweredItems = items.flatMap((item) => {
    const estimate = item.isBaselineEstimated && getTypedReading(item, meter);
    if (!estimate) return [];
    const { lifetimeValue, correctedLifetimeValue } = classifyReading(estimate, events);
    // A correction already lowers it, and deleting that correction must restore it.
    if (correctedLifetimeValue <= current.lifetimeValue) return [];
    const excess = lifetimeValue - current.lifetimeValue;
    // A correction below the first value of a replacement meter makes the lifetime value negative.
    const value = Math.max(0, roundReading(estimate.value - excess));
    return { ...item, [BASELINE_FIELDS[meter]]: value };
  });
  await upsertServiceItems(tx, loweredItems);
}
