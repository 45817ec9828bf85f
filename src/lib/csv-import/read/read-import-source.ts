import type { LongTask } from '../../tasks/long-task';
import { UserFacingError } from '../../user-facing-error';
import { detectCoachmile } from '../formats/coachmile';
import { detectDrivvo, repairDrivvoHeader } from '../formats/drivvo';
import { detectFuelio } from '../formats/fuelio';
import { detectFuellyFuel, detectFuellyService } from '../formats/fuelly';
import { detectLubeLoggerFuel, detectLubeLoggerService } from '../formats/lubelogger';
import { detectSpreadsheet } from '../formats/spreadsheet';
import { createRowLimitError, MAX_CSV_ROW_COUNT } from '../limits';
import type { CsvRow, ImportSource } from '../types';
import { decodeCsv } from './decode-csv';
import { parseCsvRows } from './parse-csv-rows';

function detectFormat(rows: CsvRow[]): ImportSource {
  return (
    detectCoachmile(rows) ??
    detectFuelio(rows) ??
    detectDrivvo(rows) ??
    detectFuellyFuel(rows) ??
    detectFuellyService(rows) ??
    detectLubeLoggerFuel(rows) ??
    detectLubeLoggerService(rows) ??
    detectSpreadsheet(rows)
  );
}

/** Resolves to the tables of a file, or rejects with the reason that it cannot be imported. */
export async function readImportSource(bytes: Uint8Array, task: LongTask): Promise<ImportSource> {
  const rows = await parseCsvRows(repairDrivvoHeader(decodeCsv(bytes)), task);
  if (rows.length === 0) throw new UserFacingError('CSV has rowCount=0', 'This file is empty.');

  const source = detectFormat(rows);
  if (source.tables.every(({ header }) => header.length < 2)) {
    throw new UserFacingError(
      'CSV header has columnCount=1',
      "This file isn't a table. It needs a date column and at least one more, separated by commas, semicolons or tabs.",
    );
  }

  const rowCount = new Set(source.tables.flatMap((table) => table.rows)).size;
  if (rowCount > MAX_CSV_ROW_COUNT) throw createRowLimitError(rowCount);
  if (rowCount === 0) {
    throw new UserFacingError(
      `CSV of format=${source.format} has a header and rowCount=0`,
      'This file has column names but no rows under them.',
    );
  }
  return source;
}
