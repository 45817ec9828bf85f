/** Reads the cells that hold a word: flags, units, fuel kinds and entry types. */
import type { EntryType, FuelKind } from '../../records/log-entry';
import type { DistanceUnit, VolumeUnit } from '../../units';

/** The app stores UK gallons as liters. */
export type ImportVolumeUnit = VolumeUnit | 'ukGal';

type WordPatterns<Value> = [Value, RegExp][];

const MAX_CACHE_SIZE = 200;

/** Returns lower-case words without accents, separated by single spaces. */
export function toWords(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s\x21-\x2f\x3a-\x40\x5b-\x60\x7b-\xbf\u2000-\u20cf]+/g, ' ')
    .trim();
}

/** Returns a function that gives the value of the first pattern that a cell's words match. */
function createWordFinder<Value>(patterns: WordPatterns<Value>) {
  // A column repeats a few words in every row, and each is looked up several times.
  const cache = new Map<string, Value | undefined>();
  return (text: string | undefined): Value | undefined => {
    if (!text) return undefined;
    if (!cache.has(text)) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      const words = toWords(text);
      cache.set(text, patterns.find(([, pattern]) => pattern.test(words))?.[0]);
    }
    return cache.get(text);
  };
}

/** Drivvo translates Yes and No. */
const FLAG_PATTERNS: WordPatterns<boolean> = [
  [
    true,
    /^(1|1 0|true|t|y|yes|x|✓|✔|si|sim|oui|ja|da|tak|ano|igen|evet|kylla|ya|wahr|vrai|да|так|ναι|はい|是)$/,
  ],
  [
    false,
    /^(0|0 0|false|f|n|no|nao|non|nein|nee|nej|nei|ne|nie|nem|nu|hayır|ei|tidak|falsch|faux|нет|не|ні|οχι|いいえ|否)$/,
  ],
];

const DISTANCE_UNIT_PATTERNS: WordPatterns<DistanceUnit> = [
  ['km', /\b(kms?|kilomet(er|re)s?)\b|(^| )км( |$)/],
  ['mi', /\b(mi|miles?)\b/],
];

const VOLUME_UNIT_PATTERNS: WordPatterns<ImportVolumeUnit> = [
  ['ukGal', /\b(uk|imp|imperial) ?gal|\bgal(lon)?s? (uk|imp)/],
  ['gal', /\bgal(lon)?s?\b/],
  ['L', /\b(l|ltrs?|lit(er|re|ro)s?)\b|(^| )л( |$)/],
];

const FUEL_KIND_PATTERNS: WordPatterns<FuelKind> = [
  ['propane', /\b(propane|lpg|lp|gpl|glp|autogas)\b/],
  ['diesel', /\b(diesel|dizel|gasoleo|gasoil|gasolio|gazole)\b|дизель/],
  ['gas', /\b(gas|gasolin[ea]|petrol|unleaded|regular|premium|midgrade|benzina?|essence)\b|бензин/],
];

const ENTRY_TYPE_PATTERNS: WordPatterns<EntryType> = [
  [
    'expense',
    /^expenses?$|\b(def|adblue|insurance|registration|tolls?|parking|membership|storage)\b/,
  ],
  ['maintenance', /^((rv )?services?|parts|tires?|tyres?)$|\b(maintenance|repairs?|oil change)\b/],
  [
    'fuel',
    /^((rv )?fuel( up| stop)?|refuel(l?ing)?|fill ?up|(fuel )?(gas|gasoline|petrol|diesel|propane|lpg)( fuel)?)$/,
  ],
  ['campground', /^(camp|camping|camp ?(ground|site)s?( fees?)?|rv parks?|lodging|stay)$/],
  ['restaurant', /^(restaurants?|dining( out)?|meals?|eating out|breakfast|lunch|dinner)$/],
];

export const findFlag = createWordFinder(FLAG_PATTERNS);
export const findDistanceUnit = createWordFinder(DISTANCE_UNIT_PATTERNS);
export const findVolumeUnit = createWordFinder(VOLUME_UNIT_PATTERNS);
export const findFuelKind = createWordFinder(FUEL_KIND_PATTERNS);
export const findEntryType = createWordFinder(ENTRY_TYPE_PATTERNS);
