import Papa from 'papaparse';

import type { LongTask } from '../../tasks/long-task';
import { UserFacingError } from '../../user-facing-error';
import { createRowLimitError, MAX_CSV_ROW_COUNT } from '../limits';
import type { CsvRow } from '../types';
import { countKnownHeaders } from './guess-columns';
import { HEADER_SEARCH_ROW_COUNT } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 32_768;

/** Resuming copies the unparsed text, so the parser pauses less often than other steps report. */
const ROWS_PER_PAUSE = 2_500;

/** Titles, headers and lookup sections do not count toward the limit, which is checked exactly later. */
const MAX_PARSED_ROW_COUNT = MAX_CSV_ROW_COUNT + 5_000;

function scoreDelimiter(sample: string, delimiter: string) {
  const { data: rows } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  return {
    delimiter,
    knownHeaderCount: Math.max(0, ...rows.map(countKnownHeaders)),
    splitRowCount: rows.filter((cells) => cells.length > 1).length,
    cellCount: rows.flat().length,
  };
}

/** papaparse's own guess prefers even rows, so a title or decimal commas mislead it. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const [bestScore] = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter)).sort(
    (first, second) =>
      second.knownHeaderCount - first.knownHeaderCount ||
      second.splitRowCount - first.splitRowCount ||
      second.cellCount - first.cellCount,
  );
  return bestScore?.delimiter ?? ',';
}

function createOpenQuoteError(lineNumber: number): UserFacingError {
  return new UserFacingError(
    `CSV has an unterminated quoted field at lineNumber=${lineNumber}`,
    `Line ${lineNumber} has a quotation mark (") that isn't closed, so the rows after it can't be told apart. Fix that line and try again.`,
  );
}

/** Resolves to the rows that are not blank. `text` has `\n` line endings. */
export function parseCsvRows(text: string, task: LongTask): Promise<CsvRow[]> {
  const totalLineCount = text.split('\n').length;
  const delimiter = detectDelimiter(text);
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let stepCount = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      // Fast mode splits all of the remaining text again after every pause.
      fastMode: false,
      complete: () => resolve(rows),
      step: ({ data: cells, errors }, parser) => {
        const abort = (error: unknown) => {
          reject(error);
          parser.abort();
        };
        const content = cells.join('');
        const lineCount = content.split('\n').length;
        const hasInvalidQuotes = errors.length > 0;
        if (hasInvalidQuotes && content.trimEnd().includes('\n')) {
          return abort(createOpenQuoteError(lineNumber));
        }

        const skipReason = hasInvalidQuotes ? 'A quotation mark is out of place.' : undefined;
        if (content.trim() !== '') rows.push({ lineNumber, cells, delimiter, skipReason });
        if (rows.length > MAX_PARSED_ROW_COUNT) return abort(createRowLimitError(rows.length));
        lineNumber += lineCount;

        stepCount += 1;
        if (stepCount % ROWS_PER_PAUSE === 0) {
          parser.pause();
          task.reportProgress((lineNumber - 1) / totalLineCount).then(() => parser.resume(), abort);
        }
      },
    });
  });
}
