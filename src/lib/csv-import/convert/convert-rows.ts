import type { LogEntryFields } from '../../records/log-entry';
import { processInBatches, type LongTask } from '../../tasks/long-task';
import { toVehicleKey, type ImportAnalysis } from '../analyze/analyze-source';
import { ROW_BATCH_SIZE } from '../limits';
import type { CsvRow, ImportChoices, RowValues } from '../types';
import { convertRow, findRowNotice, type ImportTarget } from './convert-row';
import { InvalidRowError } from './read-cells';

export interface ImportedRow {
  row: CsvRow;
  fields: LogEntryFields;
  notice?: string;
}

export interface SkippedRow {
  row: CsvRow;
  reason: string;
}

export interface ConvertedRows {
  importedRows: ImportedRow[];
  skippedRows: SkippedRow[];
}

function findSkipReason({ skipReason, vehicle }: RowValues, choices: ImportChoices) {
  if (skipReason || choices.vehicle === null) return skipReason;
  if (!vehicle) return "It doesn't name a vehicle.";
  const isChosenVehicle = toVehicleKey(vehicle) === toVehicleKey(choices.vehicle);
  return isChosenVehicle ? undefined : `It belongs to another vehicle, ${vehicle}.`;
}

/** Every row of `analysis` ends up in exactly one of the two lists. */
export async function convertRows(
  { rows, notation }: ImportAnalysis,
  choices: ImportChoices,
  target: ImportTarget,
  task: LongTask,
): Promise<ConvertedRows> {
  const importedRows: ImportedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  await processInBatches(task, rows, ROW_BATCH_SIZE, (batch) => {
    for (const { row, values } of batch) {
      const skipReason = findSkipReason(values, choices);
      if (skipReason) {
        skippedRows.push({ row, reason: skipReason });
        continue;
      }
      try {
        const fields = convertRow(values, { notation, choices, target });
        importedRows.push({ row, fields, notice: findRowNotice(values, fields) });
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        skippedRows.push({ row, reason: error.userMessage });
      }
    }
  });
  return { importedRows, skippedRows };
}
