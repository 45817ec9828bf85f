import type { SqlExecutor } from '@/db/database';
import { listEntriesById, listReadingsBefore } from '@/db/repos/readings/reading-history';
import { findCurrentReading } from '@/db/repos/readings/readings';
import type { HistoryReading, ReadingCursor, ReadingPage } from '@/lib/readings/reading-history';
import { getEntryHeadline } from '@/lib/records/log-entry';
import type { Meter } from '@/lib/units';

const PAGE_SIZE = 50;

/** Loads one page of a meter's history. The first page has the cursor null. */
export async function loadReadingPage(
  db: SqlExecutor,
  selection: { coachId: string; meter: Meter },
  cursor: ReadingCursor | null,
): Promise<ReadingPage> {
  const current = await findCurrentReading(db, selection.coachId, selection.meter);
  const readings = await listReadingsBefore(db, selection, cursor, PAGE_SIZE);
  const entries = await listEntriesById(
    db,
    readings.flatMap(({ entryId }) => entryId ?? []),
  );
  const entriesById = new Map<string | null, HistoryReading['entry']>(
    entries.map((entry) => [entry.id, { type: entry.type, headline: getEntryHeadline(entry) }]),
  );
  const lastOfFullPage = readings[PAGE_SIZE - 1];
  return {
    readings: readings.map((reading) => ({
      ...reading,
      entry: entriesById.get(reading.entryId) ?? null,
      isCurrent: reading.sequence === current?.sequence,
    })),
    nextCursor: lastOfFullPage
      ? { date: lastOfFullPage.date, sequence: lastOfFullPage.sequence }
      : null,
  };
}
