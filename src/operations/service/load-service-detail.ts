import type { SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import {
  countCompletions,
  findUsageSpan,
  listCompletions,
} from '@/db/repos/service/service-detail';
import { findServiceItem } from '@/db/repos/service/service-items';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import type { CurrentReadings } from '@/lib/records/reading';
import { FORECAST_WINDOW_DAYS, forecastDueDate } from '@/lib/service/forecast';
import { isBaselineReplacedBy, type ServiceDetail } from '@/lib/service/service-detail';
import type { Trigger } from '@/lib/service-status';

import { getToday, type OperationContext } from '../context';
import { loadCoachMeters, loadServiceSchedule } from './load-service-schedule';

async function loadForecasts(
  db: SqlExecutor,
  triggers: Trigger[],
  readings: CurrentReadings,
  today: CalendarDate,
): Promise<ServiceDetail['forecasts']> {
  const range = { from: addDays(today, -FORECAST_WINDOW_DAYS), to: today };
  const forecasts: ServiceDetail['forecasts'] = {};
  for (const { kind, status, remaining } of triggers) {
    if (kind === 'months' || status === 'overdue') continue;
    const current = readings[kind];
    if (!current) continue;
    const span = await findUsageSpan(db, current.coachId, kind, range);
    forecasts[kind] = span && forecastDueDate(span, current.lifetimeValue + remaining);
  }
  return forecasts;
}

/** Resolves to null for a deleted item, and for an hours-only item on a coach without a generator. */
export async function loadServiceDetail(
  context: OperationContext,
  id: string,
  historyLimit: number,
): Promise<ServiceDetail | null> {
  const { db } = context;
  const item = await findServiceItem(db, id);
  if (!item) return null;
  const coach = await getCoach(db, item.coachId);
  const today = getToday(context);
  const { items } = await loadServiceSchedule(db, coach, today);
  const scheduled = items.find((candidate) => candidate.item.id === id);
  if (!scheduled) return null;

  const meters = await loadCoachMeters(db, coach);
  const history = await listCompletions(db, id, historyLimit);
  const [latestEntry] = history;
  return {
    ...meters,
    scheduled,
    forecasts: await loadForecasts(db, scheduled.triggers, meters.readings, today),
    history,
    completionCount: await countCompletions(db, id),
    baselineEntry: latestEntry && isBaselineReplacedBy(item, latestEntry) ? latestEntry : null,
  };
}
