import { MAX_READING } from '@/constants/limits';
import type { SqlExecutor } from '@/db/database';
import { getLargestDistance, scaleCoachDistances } from '@/db/repos/coaches';
import { upsertServiceItems } from '@/db/repos/service/service-items';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Coach } from '@/lib/records/coach';
import { preserveDistanceStatus } from '@/lib/service/preserve-status';
import { getDistanceFactor, type DistanceUnit } from '@/lib/units';
import { UserFacingError } from '@/lib/user-facing-error';

import { reclassifyDistances } from '../readings/write-readings';
import { loadServiceSchedule } from '../service/load-service-schedule';

async function listDistanceTriggers(tx: SqlExecutor, coach: Coach, today: CalendarDate) {
  const { items } = await loadServiceSchedule(tx, coach, today);
  return items.flatMap(({ item, triggers }) =>
    triggers.filter(({ kind }) => kind === 'odometer').map((trigger) => ({ item, trigger })),
  );
}

async function assertDistancesWithinLimit(tx: SqlExecutor, coachId: string) {
  const largestDistance = await getLargestDistance(tx, coachId);
  if (largestDistance > MAX_READING) {
    throw new UserFacingError(
      `Converted distance=${largestDistance} exceeds MAX_READING=${MAX_READING}`,
      "One of this coach's distances is too large to convert. Look for a typo in the reading history and the service items.",
    );
  }
}

/** Converts every stored distance of `coach` from its unit to `toUnit`. No item changes its status. */
export async function convertDistances(
  tx: SqlExecutor,
  coach: Coach,
  toUnit: DistanceUnit,
  today: CalendarDate,
): Promise<void> {
  const previousTriggers = await listDistanceTriggers(tx, coach, today);
  const statusById = new Map(
    previousTriggers.map(({ item, trigger }) => [item.id, trigger.status]),
  );

  await scaleCoachDistances(tx, coach.id, getDistanceFactor(coach.unit, toUnit));
  await reclassifyDistances(tx, coach.id);

  const convertedTriggers = await listDistanceTriggers(tx, coach, today);
  await upsertServiceItems(
    tx,
    convertedTriggers.map(({ item, trigger }) =>
      preserveDistanceStatus(item, trigger, statusById.get(item.id) ?? trigger.status),
    ),
  );
  await assertDistancesWithinLimit(tx, coach.id);
}
