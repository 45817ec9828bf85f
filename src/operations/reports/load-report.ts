import type { SqlExecutor } from '@/db/database';
import {
  findFirstOdometerReading,
  findOdometerEnd,
  listEntryGroups,
  listMonthTotals,
} from '@/db/repos/reports';
import { addDays, type DateRange } from '@/lib/calendar-date';
import { roundReading } from '@/lib/decimal';
import type { EntryFilter } from '@/lib/entry-filter';
import { sumByCurrency } from '@/lib/money';
import type { Coach } from '@/lib/records/coach';
import type { Report, ReportFilter, Travel } from '@/lib/reports/report';
import { listCategories, summarizeSpending } from '@/lib/reports/spending';

import { loadFuelEconomy } from '../fuel/load-fuel-economy';

/** An older reading would add the distance of months whose costs are outside the range. */
const MAX_OPENING_READING_AGE_DAYS = 31;

/** Resolves to where the odometer stood when the range began, or else to its first reading in it. */
async function findOdometerStart(db: SqlExecutor, coachId: string, range: DateRange) {
  if (range.from !== null) {
    const opening = await findOdometerEnd(db, coachId, {
      from: addDays(range.from, -MAX_OPENING_READING_AGE_DAYS),
      to: addDays(range.from, -1),
    });
    if (opening) return { date: range.from, lifetimeValue: opening.lifetimeValue };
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
    costs: sumByCurrency(await listEntryGroups(db, { ...filter, range })),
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
