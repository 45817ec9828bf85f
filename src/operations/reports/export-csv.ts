import { listEntryBatch, listEntryGroups } from '@/db/repos/reports';
import type { DateRange } from '@/lib/dates/calendar-date';
import { buildFileName } from '@/lib/format/file-name';
import type { Coach } from '@/lib/records/coach';
import type { LogEntry } from '@/lib/records/log-entry';
import { formatCsvHeader, formatCsvRows } from '@/lib/reports/csv-format';
import type { ReportFilter } from '@/lib/reports/report';
import { sumField } from '@/lib/reports/spending';
import type { LongTask } from '@/lib/tasks/long-task';
import type { StoragePath } from '@/services/types';

import type { OperationContext } from '../context';
import { writeExport } from '../write-export';

export interface CsvExportOptions extends ReportFilter {
  hasDetails: boolean;
}

const ENTRIES_PER_BATCH = 500;

function describeRange({ from, to }: DateRange): string {
  if (from === null) return to === null ? 'all time' : `up to ${to}`;
  return to === null ? `from ${from}` : `${from} to ${to}`;
}

/** Writes the matching entries in batches, the oldest first. */
export async function exportCsv(
  context: OperationContext,
  coach: Coach,
  { hasDetails, ...reportFilter }: CsvExportOptions,
  task: LongTask,
): Promise<{ path: StoragePath; entryCount: number }> {
  const { db, services } = context;
  const filter = { ...reportFilter, coachId: coach.id };
  const entryCount = sumField(await listEntryGroups(db, filter), 'entryCount');
  const encoder = new TextEncoder();

  async function writeFile(path: StoragePath) {
    const writer = await services.files.openWriter(path);
    try {
      await writer.write(encoder.encode(formatCsvHeader(hasDetails)));
      let entries: LogEntry[] = [];
      for (let writtenCount = 0; writtenCount < entryCount; writtenCount += ENTRIES_PER_BATCH) {
        await task.reportProgress(writtenCount / entryCount);
        entries = await listEntryBatch(db, filter, entries.at(-1), ENTRIES_PER_BATCH);
        await writer.write(encoder.encode(formatCsvRows(entries, coach, hasDetails)));
      }
    } finally {
      await writer.close();
    }
  }

  const fileName = buildFileName([coach.name, 'log', describeRange(filter.range)], 'csv');
  return { path: await writeExport(context, fileName, writeFile), entryCount };
}
