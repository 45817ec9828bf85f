import type { CalendarDate } from '../../dates/calendar-date';
import { sumByCurrency, type Money } from '../../money';
import { ENTRY_TYPES, type EntryType } from '../../records/log-entry';
import type { ImportedRow } from './convert-rows';

export interface ImportSummary {
  entryCount: number;
  /** One total for each currency. */
  totals: Money[];
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
  /** Only the types that occur. */
  types: { type: EntryType; entryCount: number; totals: Money[] }[];
  notices: { message: string; lineNumbers: number[] }[];
}

function groupNotices(rows: ImportedRow[]): ImportSummary['notices'] {
  const lineNumbersByNotice = new Map<string, number[]>();
  for (const { row, notice } of rows) {
    if (!notice) continue;
    const lineNumbers = lineNumbersByNotice.get(notice) ?? [];
    lineNumbers.push(row.lineNumber);
    lineNumbersByNotice.set(notice, lineNumbers);
  }
  return [...lineNumbersByNotice].map(([message, lineNumbers]) => ({ message, lineNumbers }));
}

export function summarizeRows(rows: ImportedRow[]): ImportSummary {
  const entries = rows.map(({ fields }) => fields);
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  const types = ENTRY_TYPES.map((type) => {
    const entriesOfType = entries.filter((entry) => entry.type === type);
    return { type, entryCount: entriesOfType.length, totals: sumByCurrency(entriesOfType) };
  }).filter(({ entryCount }) => entryCount > 0);
  return {
    entryCount: entries.length,
    totals: sumByCurrency(types.flatMap(({ totals }) => totals)),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    types,
    notices: groupNotices(rows),
  };
}
