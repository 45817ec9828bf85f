import type { DateRange } from '../dates/calendar-date';
import type { EntryType } from '../records/log-entry';

/** Selects entries of one coach. An absent or empty list does not restrict. */
export interface EntryFilter {
  coachId: string;
  range?: DateRange;
  types?: readonly EntryType[];
  /** Values of `toCategoryKey`. */
  categoryKeys?: readonly string[];
}
