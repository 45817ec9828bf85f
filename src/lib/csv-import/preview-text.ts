import { formatCount } from '../format/number-format';
import type { ImportedRow, SkippedRow } from './convert/convert-rows';
import type { ImportSummary } from './convert/summarize-rows';

const SAMPLE_ROW_COUNT = 3;
const LISTED_LINE_COUNT = 5;

/** Returns the first, middle and last rows, which show more of a file than its first three. */
export function pickSampleRows(rows: ImportedRow[]): ImportedRow[] {
  if (rows.length <= SAMPLE_ROW_COUNT) return rows;
  return [0, Math.floor(rows.length / 2), rows.length - 1].flatMap((index) => rows[index] ?? []);
}

/** `Line 4`, or `Lines 4, 9, 12, 13, 20 and 6 others`. */
function formatLineNumbers(lineNumbers: number[], locale: string): string {
  const otherCount = lineNumbers.length - LISTED_LINE_COUNT;
  const noun = lineNumbers.length === 1 ? 'Line' : 'Lines';
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, locale, 'other')}` : '';
  return `${noun} ${lineNumbers.slice(0, LISTED_LINE_COUNT).join(', ')}${suffix}`;
}

function describeDuplicates(duplicateCount: number, locale: string): string {
  return `${formatCount(duplicateCount, locale, 'row was', 'rows were')} already in your log.`;
}

/** Lists what the import changes or omits in the rows that it adds. */
export function listPlanNotes(
  plan: { summary: ImportSummary; duplicateCount: number; ignoredColumns: string[] },
  locale: string,
): string[] {
  const { summary, duplicateCount, ignoredColumns } = plan;
  return [
    duplicateCount > 0 && describeDuplicates(duplicateCount, locale),
    ...summary.notices.map(
      ({ message, lineNumbers }) => `${formatLineNumbers(lineNumbers, locale)}: ${message}`,
    ),
    ignoredColumns.length > 0 && `Columns that aren't imported: ${ignoredColumns.join(', ')}.`,
  ].filter((note) => note !== false);
}

/** Counts the rows that a finished import left out. */
export function listOmissionNotes(
  { skippedRows, duplicateCount }: { skippedRows: SkippedRow[]; duplicateCount: number },
  locale: string,
): string[] {
  const otherCount = skippedRows.length - duplicateCount;
  return [
    duplicateCount > 0 && describeDuplicates(duplicateCount, locale),
    otherCount > 0 && `${formatCount(otherCount, locale, 'row was', 'rows were')} left out.`,
  ].filter((note) => note !== false);
}
