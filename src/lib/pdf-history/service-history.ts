import type { CalendarDate } from '../dates/calendar-date';
import type { MeterEvent } from '../readings/meter-history';
import type { LogEntry } from '../records/log-entry';
import type { ServiceSchedule } from '../service/schedule';
import type { Meter } from '../units';

/** The printer holds the whole document in memory, with each photo as base64 text. */
export const MAX_HISTORY_PHOTOS = 40;

export interface HistoryOptions {
  hasCosts: boolean;
  hasNotes: boolean;
  hasReceipts: boolean;
}

export interface ReceiptPhoto {
  entry: LogEntry;
  jpegBase64: string;
}

export interface HistoryReceipts {
  /** In date order, and at most `MAX_HISTORY_PHOTOS`. */
  photos: ReceiptPhoto[];
  /** Every photo on a maintenance entry, shown or not. */
  photoCount: number;
  /** PDF attachments, which a printed page cannot embed. */
  documentCount: number;
}

/** Everything that the PDF history can show. */
export interface ServiceHistory extends ServiceSchedule {
  today: CalendarDate;
  /** Maintenance entries only, the oldest first. */
  entries: LogEntry[];
  meterEvents: Record<Meter, MeterEvent[]>;
  /** Null unless receipts are included. */
  receipts: HistoryReceipts | null;
}
