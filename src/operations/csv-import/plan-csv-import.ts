import type { SqlExecutor } from '@/db/database';
import { getCoach } from '@/db/repos/coaches';
import { findEngineFuelKind } from '@/db/repos/entries/csv-import';
import { findCurrentReading, listMeterEvents } from '@/db/repos/readings/readings';
import { getSettings } from '@/db/repos/settings';
import { analyzeSource, type ImportAnalysis } from '@/lib/csv-import/analyze/analyze-source';
import {
  convertRows,
  type ImportedRow,
  type SkippedRow,
} from '@/lib/csv-import/convert/convert-rows';
import {
  findReadingIncrease,
  type ReadingIncrease,
} from '@/lib/csv-import/convert/reading-increases';
import { summarizeRows, type ImportSummary } from '@/lib/csv-import/convert/summarize-rows';
import type { ImportChoices, ImportSource } from '@/lib/csv-import/types';
import type { Coach } from '@/lib/records/coach';
import { createSubtask, type LongTask } from '@/lib/tasks/long-task';
import { METERS } from '@/lib/units';

import { getToday, type OperationContext } from '../context';
import { separateDuplicates, type CsvImportInput } from './separate-duplicates';

const DUPLICATE_REASON = 'It is already in your log.';

/** `rows` has every valid row, including the duplicates, which the import finds again. */
export interface CsvImportPlan extends CsvImportInput {
  newRows: ImportedRow[];
  /** Of `newRows`. */
  summary: ImportSummary;
  /** Every row that adds no entry: first those that cannot be imported, then the duplicates. */
  skippedRows: SkippedRow[];
  duplicateCount: number;
  ignoredColumns: string[];
  readingIncreases: ReadingIncrease[];
}

export async function analyzeCsvSource(
  { db, services }: OperationContext,
  coachId: string,
  source: ImportSource,
  task: LongTask,
): Promise<ImportAnalysis> {
  const { name, unit } = await getCoach(db, coachId);
  const fuelKind = (await findEngineFuelKind(db, coachId)) ?? 'gas';
  const { locale } = services.region;
  return analyzeSource(source, { locale, coachName: name, distanceUnit: unit, fuelKind }, task);
}

async function listReadingIncreases(db: SqlExecutor, coach: Coach, rows: ImportedRow[]) {
  const increases: ReadingIncrease[] = [];
  for (const meter of METERS) {
    if (meter === 'genHours' && !coach.hasGenerator) continue;
    const increase = findReadingIncrease(rows, coach, {
      meter,
      currentValue: (await findCurrentReading(db, coach.id, meter))?.value ?? null,
      events: await listMeterEvents(db, coach.id, meter),
    });
    if (increase) increases.push(increase);
  }
  return increases;
}

/** Resolves to what the import would add and leave out. Changes nothing. */
export async function planCsvImport(
  context: OperationContext,
  coachId: string,
  analysis: ImportAnalysis,
  choices: ImportChoices,
  task: LongTask,
): Promise<CsvImportPlan> {
  const { db } = context;
  const coach = await getCoach(db, coachId);
  const { currency } = await getSettings(db);
  const { importedRows, skippedRows } = await convertRows(
    analysis,
    choices,
    { distanceUnit: coach.unit, currency, today: getToday(context) },
    createSubtask(task, 0, 0.7),
  );

  const input = { coachId, format: analysis.format, rows: importedRows };
  const { newRows, duplicateRows } = await separateDuplicates(
    db,
    input,
    createSubtask(task, 0.7, 1),
  );
  return {
    ...input,
    newRows,
    summary: summarizeRows(newRows),
    skippedRows: skippedRows.concat(
      duplicateRows.map(({ row }) => ({ row, reason: DUPLICATE_REASON })),
    ),
    duplicateCount: duplicateRows.length,
    ignoredColumns: analysis.ignoredColumns,
    readingIncreases: await listReadingIncreases(db, coach, newRows),
  };
}
