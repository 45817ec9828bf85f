import { UserFacingError } from '../user-facing-error';

const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 100_000;

/** The number of rows that are processed between two progress reports. */
export const ROW_BATCH_SIZE = 500;

export function assertCsvSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_CSV_BYTES) return;
  throw new UserFacingError(
    `CSV sizeBytes=${sizeBytes} exceeds MAX_CSV_BYTES=${MAX_CSV_BYTES}`,
    'This file is larger than 20 MB. Split it into smaller files and import them one at a time.',
  );
}

export function createRowLimitError(rowCount: number): UserFacingError {
  return new UserFacingError(
    `CSV rowCount=${rowCount} exceeds MAX_CSV_ROW_COUNT=${MAX_CSV_ROW_COUNT}`,
    'This file has more than 100,000 rows. Split it into smaller files and import them one at a time.',
  );
}
