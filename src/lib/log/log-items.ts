import { formatMonth } from '../format/date-format';
import { formatCount, formatNumber } from '../format/number-format';
import type { FillEconomy } from '../fuel/fill-economy';
import type { Money } from '../money';
import type { LogEntry } from '../records/log-entry';

export interface LogPageContent {
  /** The newest first. */
  entries: LogEntry[];
  /** For each month (`YYYY-MM`) on the page, its totals over all pages. */
  monthlyTotals: (Money & { month: string })[];
  /** By entry id. */
  economies: Record<string, FillEconomy>;
}

export type LogItem =
  | { kind: 'month'; key: string; title: string; totals: Money[] }
  | {
      kind: 'entry';
      key: string;
      entry: LogEntry;
      fill?: FillEconomy;
      isFirst: boolean;
      isLast: boolean;
    };

export interface LogCounts {
  totalCount: number;
  selectedCount: number;
  /** More than `selectedCount` entries are selected. */
  isLowerBound: boolean;
}

const getMonth = (entry: LogEntry | undefined) => entry?.date.slice(0, 7);

/** Flattens `pages` into month headings and rows. A month that spans pages gets one heading. */
export function toLogItems(pages: LogPageContent[]): LogItem[] {
  const rows = pages.flatMap((page) => page.entries.map((entry) => ({ entry, page })));
  return rows.flatMap(({ entry, page }, index): LogItem[] => {
    const month = getMonth(entry);
    const isFirst = month !== getMonth(rows[index - 1]?.entry);
    const isLast = month !== getMonth(rows[index + 1]?.entry);
    const fill = page.economies[entry.id];
    const entryItem: LogItem = { kind: 'entry', key: entry.id, entry, fill, isFirst, isLast };
    if (!isFirst) return [entryItem];

    const title = formatMonth(entry.date);
    const totals = page.monthlyTotals.filter((total) => total.month === month);
    return [{ kind: 'month', key: title, title, totals }, entryItem];
  });
}

/** `642 entries`, `12 of 642 entries`, `1,000+ of 5,230 entries` */
export function formatLogCounts(
  { totalCount, selectedCount, isLowerBound }: LogCounts,
  locale: string,
) {
  const totalText = formatCount(totalCount, locale, 'entry', 'entries');
  if (selectedCount === totalCount) return totalText;
  return `${formatNumber(selectedCount, locale)}${isLowerBound ? '+' : ''} of ${totalText}`;
}
