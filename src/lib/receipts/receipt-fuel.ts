import { calculateFuelCostMinor } from '../fuel-cost';
import { toMinorUnits } from '../money';
import type { FuelKind } from '../records/log-entry';
import type { VolumeUnit } from '../units';

export interface ReceiptFuel {
  fuelVolume: number;
  fuelVolumeUnit: VolumeUnit;
  fuelUnitPriceMilli: number | null;
  fuelKind: FuelKind | null;
  /** The printed amount that equals volume × unit price. */
  costMinor: number | null;
}

interface PrintedNumber {
  value: number;
  decimalCount: number;
  /** What the text beside the number calls it. */
  role: 'volume' | 'price' | null;
}

/** Bounds the search over pairs. A pump receipt prints about ten decimal numbers. */
const MAX_NUMBER_COUNT = 60;

const FUEL_KIND_PATTERNS: [FuelKind, RegExp][] = [
  ['propane', /\b(PROPANE|LPG?)\b/],
  ['diesel', /\b(DIESEL(?! EXHAUST)|DSL|ULSD)\b/],
  ['gas', /\b(UNLEADED|UNLD?|REGULAR|PREMIUM|MIDGRADE|GASOLINE|ORDINAIRE|ESSENCE)\b/],
];
const GALLON_PATTERN = /(?<![A-Z])(GALLONS?|GALS?)\b|\d ?G\b|\/ ?G\b/;
const LITER_PATTERN = /(?<![A-Z])(LIT(RE|ER)S?|LTRS?)\b|\d ?L\b|\/ ?L\b|\(L\)/;
const NUMBER_PATTERN = /(?<![\d.,])(\d{1,4})[.,](\d{1,3})(?![\d%]|[.,]\d)/g;

function findRole(before: string, after: string): PrintedNumber['role'] {
  if (/^ ?\$? ?\//.test(after) || /([@$]|PRICE|PRIX|PPG|\/ ?[GL][A-Z]*)[ :]*$/.test(before))
    return 'price';
  const hasUnitAfter = /^ ?(G|GALS?|GALLONS|L|LIT(RE|ER)S)\b/.test(after);
  // `1 GAL` is the size of a container, and labels nothing.
  const hasLabelBefore = /\b(GALLONS|GALS|(?<!\d )GAL|LIT(RE|ER)S|VOLUME|QTY)[ :]*$/.test(before);
  return hasUnitAfter || hasLabelBefore ? 'volume' : null;
}

function listNumbers(lines: string[]): PrintedNumber[] {
  return lines.flatMap((line) =>
    [...line.matchAll(NUMBER_PATTERN)].map(({ 0: text, 1: integer, 2: fraction = '', index }) => {
      const after = line.slice(index + text.length);
      const value = Number(`${integer}.${fraction}`);
      // Canadian pumps may print the price as 159.9 ¢/L.
      if (/^ ?[¢C] ?\/ ?L/.test(after))
        return { value: value / 100, decimalCount: 3, role: 'price' };
      return { value, decimalCount: fraction.length, role: findRole(line.slice(0, index), after) };
    }),
  );
}

const toMilli = ({ value }: PrintedNumber) => Math.round(value * 1000);

/** Multiplication cannot tell the factors apart. Labels can, and so can a price's final 9. */
function isVolumeAndPrice(volume: PrintedNumber, price: PrintedNumber): boolean {
  if (volume.role === 'price' || price.role === 'volume') return false;
  if (volume.role === 'volume' || price.role === 'price') return true;
  if (Math.min(volume.value, price.value) < 10 && Math.max(volume.value, price.value) >= 10) {
    return price.value < volume.value;
  }
  return toMilli(price) % 10 === 9 && toMilli(volume) % 10 !== 9;
}

/** Pumps print thousandths. A shop's unlabelled quantity such as `2.000` counts bottles instead. */
function hasPumpPrecision({ value, decimalCount, role }: PrintedNumber): boolean {
  return decimalCount === 3 && (role !== null || !Number.isInteger(value));
}

/** Lists the pairs whose product is also printed. Pumps may round where the app rounds half up. */
function listPurchases(numbers: PrintedNumber[], currency: string, isPropane: boolean) {
  const amountsMinor = numbers
    .filter(({ decimalCount }) => decimalCount === 2)
    .map(({ value }) => toMinorUnits(value, currency));
  return numbers.flatMap((volume) =>
    numbers.flatMap((price) => {
      const isFuel = isPropane || hasPumpPrecision(volume) || hasPumpPrecision(price);
      if (volume === price || !isFuel || !isVolumeAndPrice(volume, price)) return [];
      const purchase = { fuelVolume: volume.value, fuelUnitPriceMilli: toMilli(price) };
      const product = calculateFuelCostMinor({ ...purchase, currency });
      const costMinor = amountsMinor.find((amountMinor) => Math.abs(amountMinor - product) <= 1);
      return costMinor && volume.value !== 1 ? { ...purchase, costMinor } : [];
    }),
  );
}

/** Without a printed price, a volume counts only if it is labelled and is the sole such figure. */
function findUnpricedPurchase(numbers: PrintedNumber[]) {
  const [volume, ...others] = numbers.filter(({ decimalCount }) => decimalCount === 3);
  if (volume?.role !== 'volume' || others.length > 0 || volume.value === 0) return undefined;
  return { fuelVolume: volume.value, fuelUnitPriceMilli: null, costMinor: null };
}

export function findReceiptFuel(lines: string[], currency: string): ReceiptFuel | null {
  const text = lines.join('\n');
  const kinds = FUEL_KIND_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([kind]) => kind,
  );
  const isInGallons = GALLON_PATTERN.test(text);
  if (isInGallons === LITER_PATTERN.test(text)) return null;
  if (kinds.length === 0 && (!/\b(PUMP|FUEL)/.test(text) || /\bDEF\b|EXHAUST/.test(text)))
    return null;

  const numbers = listNumbers(lines).slice(0, MAX_NUMBER_COUNT);
  // The largest purchase is the fuel. A smaller one is exhaust fluid or a discount per unit.
  const purchases = listPurchases(numbers, currency, kinds.includes('propane'));
  const purchase =
    purchases.sort((first, second) => second.costMinor - first.costMinor)[0] ??
    findUnpricedPurchase(numbers);
  if (!purchase) return null;
  const fuelKind = kinds.length === 1 ? (kinds[0] ?? null) : null;
  return { ...purchase, fuelKind, fuelVolumeUnit: isInGallons ? 'gal' : 'L' };
}
