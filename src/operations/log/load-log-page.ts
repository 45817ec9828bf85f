import type { SqlExecutor } from '@/db/database';
import {
  countSelectedEntries,
  listEntryPage,
  sumMonthlyCosts,
  type LogCursor,
} from '@/db/repos/entries/log-pages';
import { EMPTY_LOG_FILTER, toLogSelection, type LogFilter } from '@/lib/log/log-filter';
import type { LogCounts, LogPageContent } from '@/lib/log/log-items';
import type { Coach } from '@/lib/records/coach';

import { loadFillEconomies } from '../fuel/load-fuel-economy';

const PAGE_SIZE = 50;

export interface LogPage extends LogPageContent {
  nextCursor: LogCursor | null;
}

export async function loadLogPage(
  db: SqlExecutor,
  coach: Coach,
  filter: LogFilter,
  cursor: LogCursor | null,
): Promise<LogPage> {
  const selection = toLogSelection(coach.id, filter);
  const { entries, nextCursor } = await listEntryPage(db, selection, cursor, PAGE_SIZE);
  const from = entries.at(-1)?.date;
  const to = entries[0]?.date;
  const monthlyTotals = from && to ? await sumMonthlyCosts(db, selection, { from, to }) : [];
  const economies = await loadFillEconomies(db, coach, entries);
  return { entries, monthlyTotals, economies, nextCursor };
}

export async function loadLogCounts(
  db: SqlExecutor,
  coachId: string,
  filter: LogFilter,
): Promise<LogCounts> {
  const total = await countSelectedEntries(db, toLogSelection(coachId, EMPTY_LOG_FILTER));
  const selected = await countSelectedEntries(db, toLogSelection(coachId, filter));
  return {
    totalCount: total.entryCount,
    selectedCount: selected.entryCount,
    isLowerBound: selected.isLowerBound,
  };
}
