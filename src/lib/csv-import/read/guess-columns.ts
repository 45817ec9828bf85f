/** Prefills the column matching of a spreadsheet from usual header names. */
import { toWords } from '../cells/words';
import type { ColumnMapping, ImportField } from '../types';

/**
 * Patterns for the words of a header, in order of precedence. A field takes the first free column
 * that its earliest pattern matches, so `Total` is the cost before `Amount` or `Price` can be.
 */
const HEADER_PATTERNS: [ImportField, RegExp][] = [
  ['date', /^(date|datum|fecha|data)$/],
  [
    'fuelUnitPrice',
    /\b(unit (price|cost)|ppg|(price|cost) (per )?(unit|gal|gallon|l|lit[re]{2}))$/,
  ],
  ['cost', /^(total (cost|price|amount|paid|spent)|cost total)\b/],
  ['cost', /^total( [a-z]{3})?$(?<! gal)/],
  ['cost', /^(fuel )?costs?( [a-z]{3})?$/],
  ['cost', /^(amount|amount paid|paid|spent)( [a-z]{3})?$(?<! gal)/],
  ['odometer', /\b(odometer|odo)\b(?! unit)/],
  ['odometer', /^mileage( (mi|miles|km))?$/],
  ['genHours', /^(gen|generator|genset) ?(hours|hrs|h)\b/],
  [
    'fuelVolume',
    /^((fuel|total|us|uk|imperial|imp) )?(gal|gals|gallons?|lit[re]{2}s?|volume)\b(?! unit)/,
  ],
  ['fuelVolume', /^(fuel|amount|quantity|qty) (us |uk )?(gal|gallons|l|lit[re]{2}s)$/],
  ['type', /^(entry |record )?type$/],
  ['category', /^(expense )?category$|^expense type$/],
  ['title', /^(title|description|item|what|service|(service|work) (done|performed))$/],
  ['serviceItems', /^service items?$/],
  [
    'place',
    /^(vendor|payee|paid to|merchant|place|station|gas station|store|shop|business)( name)?$/,
  ],
  ['place', /^(campground|restaurant|park)( name)?$/],
  ['location', /^(location|city|town|where|address|city state)$/],
  ['notes', /^(notes?|comments?|memo|remarks?|details)$/],
  ['nights', /^((number|no) of )?nights$/],
  ['rating', /^(rating|stars)$/],
  ['fuelKind', /^fuel (kind|type)$/],
  ['isPartialFill', /^(is )?partial( fill| fill up| tank)?$/],
  ['isFullFill', /^(is )?(full|filled)( tank| fill| fill up| up)?$/],
  ['hasMissedFill', /^(has )?missed( fill| fill up)?$/],
  ['currency', /^currency$/],
  ['distanceUnit', /^(distance|odometer) units?$/],
  ['volumeUnit', /^(fuel |volume |fuel volume )units?$/],
  ['vehicle', /^(vehicle|coach|rv|car)( name)?$/],
  ['date', /^(?!.*\b(due|next|added|created|updated|end|out)\b).*\b(date|day|when|arrival)\b/],
  ['cost', /^price( [a-z]{3})?$/],
  ['fuelUnitPrice', /^(fuel )?price$|^(per )?(gal|gallon)$/],
  ['odometer', /^(miles|mi|km|kilomet[re]{2}s)$/],
  ['fuelVolume', /^(quantity|qty)$/],
];

const ECONOMY_PATTERN = /\b(mpg|per (mile|mi|km|night)|trip|100 ?km)\b/;

/** `$/gal` would otherwise read as a volume, since its only word is `gal`. */
function toHeaderWords(name: string): string {
  return toWords(name.replace(/^\s*[$€£]\s*(\/|per\b)/i, 'price '));
}

export function guessColumns(header: string[]): ColumnMapping {
  const freeNames = header
    .map(toHeaderWords)
    .map((name) => (ECONOMY_PATTERN.test(name) ? '' : name));
  const columns: ColumnMapping = {};
  for (const [field, pattern] of HEADER_PATTERNS) {
    const index = field in columns ? -1 : freeNames.findIndex((name) => pattern.test(name));
    if (index === -1) continue;
    columns[field] = index;
    freeNames[index] = '';
  }
  return columns;
}

export function countKnownHeaders(cells: string[]): number {
  return Object.keys(guessColumns(cells)).length;
}
