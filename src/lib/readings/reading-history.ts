import type { EntryType } from '../records/log-entry';
import type { Reading } from '../records/reading';

export interface HistoryReading extends Reading {
  /** The entry that carries the reading. */
  entry: { type: EntryType; headline: string } | null;
  isCurrent: boolean;
}

/** The position of the last reading of a page. */
export type ReadingCursor = Pick<Reading, 'date' | 'sequence'>;

export interface ReadingPage {
  readings: HistoryReading[];
  nextCursor: ReadingCursor | null;
}
