import { analyzeSource, type ImportPreferences } from '@/lib/csv-import/analyze/analyze-source';
import type { ImportTarget } from '@/lib/csv-import/convert/convert-row';
import { convertRows } from '@/lib/csv-import/convert/convert-rows';
import { summarizeRows } from '@/lib/csv-import/convert/summarize-rows';
import { readImportSource } from '@/lib/csv-import/read/read-import-source';
import type { ImportChoices } from '@/lib/csv-import/types';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { createLongTask } from '@/lib/tasks/long-task';
import { UserFacingError } from '@/lib/user-facing-error';

const PREFERENCES: ImportPreferences = {
  locale: 'en-US',
  coachName: '',
  distanceUnit: 'mi',
  fuelKind: 'gas',
};

interface PreviewOverrides {
  choices?: Partial<ImportChoices>;
  target?: Partial<ImportTarget>;
}

/** Runs the pipeline without a logbook: en-US, USD, the file's own units and the prefilled choices. */
export async function previewCsv(bytes: Uint8Array, overrides: PreviewOverrides = {}) {
  const task = createLongTask();
  const source = await readImportSource(bytes, task);
  if (source.tables.every(({ columns }) => columns.date === undefined)) {
    throw new UserFacingError(
      `CSV of format=${source.format} has no date column`,
      'No column holds dates. Name the date column “Date”, or match it in the app.',
    );
  }

  const analysis = await analyzeSource(source, PREFERENCES, task);
  const { importedRows, skippedRows } = await convertRows(
    analysis,
    { ...analysis.prefilledChoices, ...overrides.choices },
    { distanceUnit: null, currency: 'USD', today: toCalendarDate(new Date()), ...overrides.target },
    task,
  );
  const { entryCount, totals, firstDate, lastDate, notices } = summarizeRows(importedRows);
  return {
    format: source.format,
    entryCount,
    skippedRowCount: skippedRows.length,
    // Amounts in different currencies are never added.
    totalCostMinor: totals.length > 1 ? null : (totals[0]?.costMinor ?? 0),
    totals,
    firstDate,
    lastDate,
    requiredInputs: [
      ...(source.format === 'spreadsheet' ? ['columns'] : []),
      ...analysis.requiredInputs,
    ],
    entries: importedRows.map(({ fields }) => fields),
    skippedRows: skippedRows.map(({ row, reason }) => ({ lineNumber: row.lineNumber, reason })),
    notices,
    ignoredColumns: analysis.ignoredColumns,
  };
}
