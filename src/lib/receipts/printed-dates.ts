import type { CalendarDate } from '../dates/calendar-date';
import { dateField } from '../records/fields';

/** How a receipt writes a date such as 03/04/26. Canadian tills use all three orders. */
export type DateOrder = 'monthFirst' | 'dayFirst' | 'unknown';

/** English and French, without accents. */
const MONTH_PATTERNS = [
  'JAN(?:UARY|VIER|V)?',
  'FE(?:BRUARY|B|VRIER|VR?)',
  'MAR(?:CH|S)?',
  'A[PV]R(?:IL)?',
  'MA[YI]',
  'JUNE?|JUIN',
  'JULY?|JUIL(?:LET)?',
  'AUG(?:UST)?|AOUT',
  'SEP(?:TEMBER|TEMBRE|T)?',
  'OCT(?:OBER|OBRE)?',
  'NOV(?:EMBER|EMBRE)?',
  'DEC(?:EMBER|EMBRE)?',
];
const MONTH = `(?:${MONTH_PATTERNS.join('|')})`;
const YEAR = String.raw`(?:\d{4}|\d{2})(?![\d:]|[.,/-]\d)`;
const DATE_PATTERN = new RegExp(
  [
    String.raw`(?<![\d./-])\d{4}[/.-]\d{1,2}[/.-]\d{1,2}(?![\d/-])`,
    String.raw`(?<![\d./-])\d{1,2}(?:/\d{1,2}/|-\d{1,2}-|\.\d{1,2}\.)${YEAR}`,
    String.raw`(?<![\d:])\d{4}[ /-]${MONTH}[ /-]\d{1,2}(?![\d,])`,
    String.raw`(?<![\d:])\d{1,2}[ /-]?${MONTH}\.?[ ,/-]*${YEAR}(?!,)`,
    String.raw`\b${MONTH}[./-]? ?\d{1,2}(?:ST|ND|RD|TH)?[ ,.'’/-]+${YEAR}`,
  ].join('|'),
  'g',
);

/** Returns `[]` for a date that does not exist. */
function buildDate(year: string, month: string | number, day: string): CalendarDate[] {
  const date = [year.padStart(4, '20'), month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return dateField.safeParse(date).success ? [date] : [];
}

function listInterpretations(text: string, order: DateOrder): CalendarDate[] {
  const [first = '', second = '', third = ''] = text.match(/\d+/g) ?? [];
  const month = MONTH_PATTERNS.findIndex((pattern) => new RegExp(pattern).test(text)) + 1;
  if (month > 0) {
    return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
  }
  if (first.length === 4) return buildDate(first, second, third);

  const monthFirst = buildDate(third, first, second);
  const dayFirst = buildDate(third, second, first);
  const yearFirst = first.length === 2 && third.length === 2 ? buildDate(first, second, third) : [];
  if (order === 'monthFirst' && monthFirst.length > 0) return monthFirst;
  if (order === 'dayFirst' && dayFirst.length > 0) return dayFirst;
  return [...monthFirst, ...dayFirst, ...yearFirst];
}

/** Lists the dates in `line`, each with the text before it and every day that it could mean. */
export function listPrintedDates(line: string, order: DateOrder) {
  const textsBetweenDates = line.split(DATE_PATTERN);
  return [...line.matchAll(DATE_PATTERN)].map(([text], index) => ({
    label: textsBetweenDates[index] ?? '',
    interpretations: listInterpretations(text, order),
  }));
}
