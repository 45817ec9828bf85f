import type { SqlExecutor } from '@/db/database';
import { sumEntryCosts } from '@/db/repos/entries/log-entries';
import { getMonthRange, type CalendarDate, type DateRange } from '@/lib/dates/calendar-date';
import type { Money } from '@/lib/money';
import type { Coach } from '@/lib/records/coach';
import type { ServiceSchedule } from '@/lib/service/schedule';

import { loadServiceSchedule } from './service/load-service-schedule';

export interface MonthSpend {
  /** From the first of the month to today, so a booked stay does not count yet. */
  range: DateRange;
  /** One for each currency. */
  totals: Money[];
  entryCount: number;
}

export interface Dashboard extends ServiceSchedule {
  monthSpend: MonthSpend;
}

export async function loadDashboard(
  db: SqlExecutor,
  coach: Coach,
  today: CalendarDate,
): Promise<Dashboard> {
  const range = { from: getMonthRange(today).from, to: today };
  const schedule = await loadServiceSchedule(db, coach, today);
  const totals = await sumEntryCosts(db, { coachId: coach.id, range });
  const entryCount = totals.reduce((sum, total) => sum + total.entryCount, 0);
  return { ...schedule, monthSpend: { range, totals, entryCount } };
}
