import { addDays, type CalendarDate } from '../../dates/calendar-date';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order, or null where it does not exist under that order. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_PATTERN = /(t|,?\s+(at\s+)?)\d{1,2}:\d{2}.*$/;

const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]+(\d{1,2}|[a-z]+)[-/. ]+(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}|[a-z]+)[-/. ]*\b(\d{1,2}|[a-z]+)[-/., ]+'?(\d{4}|\d{2})\.?$/;

/** `26-03-04` can also be a date with a two-digit year first. */
const SHORT_ISO_PATTERN = /^\d\d-\d\d-\d\d$/;

/** A spreadsheet's day number, shown where the cell lost its date format. This range is 1982 to 2064. */
const SERIAL_PATTERN = /^([3-5]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

/** As in POSIX, `68` is 2068 and `69` is 1969. */
const TWO_DIGIT_YEAR_PIVOT = 69;

function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return text.length >= 3 ? MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1 : 0;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  const [year, month, day] = [parseYear(yearText), parseMonth(monthText), Number(dayText)];
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function toCandidates(date: CalendarDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** A time is dropped without a time zone conversion, so the date stays as it was written. */
export function parseDateCell(cell: string): DateCandidates {
  const text = cell
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1');

  const [, year, month, day] = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text) ?? [];
  if (year && month && day) return toCandidates(buildDate(year, month, day));

  const [, serial] = SERIAL_PATTERN.exec(text) ?? [];
  if (serial) return toCandidates(addDays(SERIAL_EPOCH, Number(serial)));

  const [, first, second, lastYear] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!first || !second || !lastYear) return toCandidates(null);
  const dayFirst = buildDate(lastYear, second, first);
  const monthFirst = buildDate(lastYear, first, second);
  if (/[a-z]/.test(text)) return toCandidates(dayFirst ?? monthFirst);
  const yearFirst = SHORT_ISO_PATTERN.test(text) ? buildDate(first, second, lastYear) : null;
  return { dayFirst, monthFirst, yearFirst };
}

export function hasAnyDate(candidates: DateCandidates): boolean {
  return DATE_ORDERS.some((order) => candidates[order] !== null);
}

export function isDateCell(cell: string): boolean {
  return hasAnyDate(parseDateCell(cell.trim()));
}

export function getLocaleDateOrder(locale: string): DateOrder {
  const text = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 23));
  return text.indexOf('11') < text.indexOf('23') ? 'monthFirst' : 'dayFirst';
}
