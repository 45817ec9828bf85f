import type { SqlExecutor } from '@/db/database';
import { getCurrentReadings, listMeterEvents } from '@/db/repos/readings/readings';
import { listServiceItemsWithCompletions } from '@/db/repos/service/service-items';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Coach } from '@/lib/records/coach';
import { resolveBaseline } from '@/lib/service/baseline';
import { scheduleItem, type ServiceSchedule } from '@/lib/service/schedule';
import type { CoachMeters } from '@/lib/service/service-detail';
import { compareUrgency } from '@/lib/service-status';

export async function loadCoachMeters(db: SqlExecutor, coach: Coach): Promise<CoachMeters> {
  return {
    coach,
    readings: await getCurrentReadings(db, coach.id),
    events: {
      odometer: await listMeterEvents(db, coach.id, 'odometer'),
      genHours: await listMeterEvents(db, coach.id, 'genHours'),
    },
  };
}

/** Baselines and statuses are derived on every read, so no write can leave them stale. */
export async function loadServiceSchedule(
  db: SqlExecutor,
  coach: Coach,
  today: CalendarDate,
): Promise<ServiceSchedule> {
  const { readings, events } = await loadCoachMeters(db, coach);
  const storedItems = await listServiceItemsWithCompletions(db, coach.id);
  const state = {
    odometer: readings.odometer?.value ?? null,
    genHours: readings.genHours?.value ?? null,
    today,
  };
  const items = storedItems
    .flatMap(
      ({ item, completion }) =>
        scheduleItem(coach, item, resolveBaseline(item, completion, events), state) ?? [],
    )
    .sort((first, second) => compareUrgency(first.leadingTrigger, second.leadingTrigger));
  return { coach, readings, items };
}
