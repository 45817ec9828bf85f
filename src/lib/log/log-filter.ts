import type { DateRange } from '../dates/calendar-date';
import { ALL_TIME } from '../dates/date-range';
import type { EntryFilter } from '../entries/entry-filter';
import { toCategoryKey, type EntryType } from '../records/log-entry';

/** What the owner has narrowed the Log to. */
export interface LogFilter {
  type: EntryType | null;
  range: DateRange;
  text: string;
  /** A category name, in any case. */
  category: string | null;
}

/** A `LogFilter` for one coach, in the terms of the repositories. */
export interface LogSelection extends EntryFilter {
  range: DateRange;
  text: string;
}

export const EMPTY_LOG_FILTER: LogFilter = {
  type: null,
  range: ALL_TIME,
  text: '',
  category: null,
};

export function isRangeBounded({ from, to }: DateRange): boolean {
  return from !== null || to !== null;
}

export function isLogFiltered({ type, range, text, category }: LogFilter): boolean {
  return type !== null || isRangeBounded(range) || text !== '' || category !== null;
}

export function toLogSelection(coachId: string, filter: LogFilter): LogSelection {
  return {
    coachId,
    range: filter.range,
    text: filter.text,
    types: filter.type === null ? [] : [filter.type],
    categoryKeys: filter.category === null ? [] : [toCategoryKey(filter.category)],
  };
}
