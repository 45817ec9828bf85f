import { addMonths, type CalendarDate } from '../dates/calendar-date';
import { listPrintedDates, type DateOrder } from './printed-dates';

/** Also rules out most misreadings of a two-digit year as a day. */
const MAX_AGE_MONTHS = 120;
const MAX_BOOKING_MONTHS = 18;

const US_ADDRESS_PATTERN = /[A-Z],? +[A-Z]{2},? +\d{5}(-\d{4})?$/m;
const CANADIAN_PATTERN = /\b([GHPQ]ST|TPS|TVQ|INTERAC|CAD)\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/;

const ARRIVAL_PATTERN = /\b(ARRIV|CHECK[ -]?IN\b|START DATE)/;
const TRANSACTION_PATTERN = /\b(INV(OICE)?\.? DATE|INVOICED|CLOSED|COMPLETED|DATE OUT|PAID)\b/;
const UNRELATED_PATTERN =
  /\b(EXP|VALID|UNTIL|THRU|THROUGH|BY\b|BEFORE|DUE\b|NEXT|RETURN|WARR|IN[ -]SERV|DELIV|SHIPPED|PROMISE|DEPART(URE|S)?\b|CHECK[ -]?OUT|SINCE|ENDS?\b|PRINTED|LAST\b|PROD\b)/;

const TIME_PATTERN = /\b\d{1,2}:\d\d\b/;

/** A till prints the time beside the day of the sale, and never beside a coupon's or a policy's. */
type DateRole = 'arrival' | 'transaction' | 'timestamp' | 'unlabelled' | 'unrelated';

function getDateOrder(text: string, locale: string): DateOrder {
  if (US_ADDRESS_PATTERN.test(text)) return 'monthFirst';
  if (CANADIAN_PATTERN.test(text) || /-CA\b/.test(locale)) return 'unknown';
  return /-US\b/.test(locale) ? 'monthFirst' : 'dayFirst';
}

function classifyDateLabel(label: string, line: string): DateRole {
  if (ARRIVAL_PATTERN.test(label)) return 'arrival';
  if (TRANSACTION_PATTERN.test(label)) return 'transaction';
  if (UNRELATED_PATTERN.test(label)) return 'unrelated';
  return TIME_PATTERN.test(line) ? 'timestamp' : 'unlabelled';
}

/** A run of lines that each start with a date takes its labels from as many lines above it. */
function listLabelledDates(lines: string[], order: DateOrder) {
  const datesByLine = lines.map((line) => listPrintedDates(line, order));
  const startsWithDate = (index: number) => datesByLine[index]?.[0]?.label === '';

  function findLabelAbove(index: number): string {
    let start = index;
    let end = index;
    while (startsWithDate(start - 1)) start--;
    while (startsWithDate(end)) end++;
    const label = lines[index - (end - start)] ?? '';
    return /\d/.test(label) ? '' : label;
  }

  return datesByLine.flatMap((dates, index) =>
    dates.map(({ label, interpretations }) => ({
      role: classifyDateLabel(label || findLabelAbove(index), lines[index] ?? ''),
      interpretations,
    })),
  );
}

/** Returns the only day within the bounds that all of `printedDates` can mean, or null. */
function findCommonDate(
  printedDates: { interpretations: CalendarDate[] }[],
  earliestDate: CalendarDate,
  latestDate: CalendarDate,
) {
  const [firstOptions = [], ...otherOptions] = printedDates
    .map(({ interpretations }) =>
      interpretations.filter((date) => date >= earliestDate && date <= latestDate),
    )
    .filter((options) => options.length > 0);
  // A card slip often repeats the date in another order, which settles an ambiguous one.
  const [date = null, ...otherDates] = new Set(
    firstOptions.filter((option) => otherOptions.every((options) => options.includes(option))),
  );
  return otherDates.length === 0 ? date : null;
}

/** Returns the day of the purchase, or of the arrival for a stay, where only one day fits. */
export function findReceiptDate(lines: string[], locale: string, today: CalendarDate) {
  const dates = listLabelledDates(lines, getDateOrder(lines.join('\n'), locale));
  const earliestDate = addMonths(today, -MAX_AGE_MONTHS);
  const hasRole = (role: DateRole) => dates.some((date) => date.role === role);
  const findDate = (roles: DateRole[], latestDate = today) =>
    findCommonDate(
      dates.filter(({ role }) => roles.includes(role)),
      earliestDate,
      latestDate,
    );

  if (hasRole('arrival')) return findDate(['arrival'], addMonths(today, MAX_BOOKING_MONTHS));
  if (hasRole('transaction')) return findDate(['transaction']);
  return findDate(['timestamp', 'unlabelled']) ?? findDate(['timestamp']);
}
