import type { SqlExecutor } from '@/db/database';
import {
  findFirstOdometerReading,
  findOdometerEnd,
  listEntryGroups,
  listMonthTotals,
} from '@/db/repos/reports';
import { addDays, type DateRange } from '@/lib/dates/calendar-date';
import { roundReading } from '@/lib/decimal';
import type { EntryFilter } from '@/lib/entries/entry-filter';
import { sumByCurrency } from '@/lib/money';
import type { Coach } from '@/lib/records/coach';
import type { Report, ReportFilter, Travel } from '@/lib/reports/report';
import { listCategories, summarizeSpending } from '@/lib/reports/spending';

import { loadFuelEconomy } from '../fuel/load-fuel-economy';

/** An older reading would add the distance and the costs of whole months before the range. */
const MAX_OPENING_READING_AGE_DAYS = 31;

/**
 * Resolves to the last reading before `range`, or else to the first one in it. `date` is the first
 * date whose costs belong to the distance from that reading.
 */
async function findOdometerStart(db: SqlExecutor, coachId: string, range: DateRange) {
  if (range.from !== null) {
    const opening = await findOdometerEnd(db, coachId, {
      from: addDays(range.from, -MAX_OPENING_READING_AGE_DAYS),
      to: addDays(range.from, -1),
    });
    if (opening) return { date: addDays(opening.date, 1), lifetimeValue: opening.lifetimeValue };
  }
  return findFirstOdometerReading(db, coachId, range);
}

/** Costs count only on the dates that the distance covers, so that the two are comparable. */
async function loadTravel(
  db: SqlExecutor,
  filter: EntryFilter & ReportFilter,
): Promise<Travel | null> {
  const start = await findOdometerStart(db, filter.coachId, filter.range);
  const end = await findOdometerEnd(db, filter.coachId, filter.range);
  if (!start || !end || end.lifetimeValue <= start.lifetimeValue) return null;
  const range = { from: start.date, to: end.date };
  return {
    ...range,
    distance: roundReading(end.lifetimeValue - start.lifetimeValue),
    costs: sumByCurrency(await listMonthTotals(db, { ...filter, range })),
  };
}

export async function loadReport(
  db: SqlExecutor,
  coach: Coach,
  reportFilter: ReportFilter,
): Promise<Report> {
  const filter = { ...reportFilter, coachId: coach.id };
  const groups = await listEntryGroups(db, filter);
  return {
    filter: reportFilter,
    spendings: summarizeSpending(groups, await listMonthTotals(db, filter)),
    economy: await loadFuelEconomy(db, coach, filter.range),
    travel: await loadTravel(db, filter),
  };
}

/** Lists each category that the coach has ever used, in alphabetical order. */
export async function loadReportCategories(db: SqlExecutor, coachId: string) {
  return listCategories(await listEntryGroups(db, { coachId }));
}
