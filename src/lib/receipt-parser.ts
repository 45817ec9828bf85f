import { MAX_COST_MINOR } from '@/constants/limits';

import type { CalendarDate } from './dates/calendar-date';
import { getCurrencyExponent } from './money';
import { listLabelledAmounts } from './receipts/labelled-amounts';
import { findReceiptDate } from './receipts/receipt-date';
import { findReceiptFuel } from './receipts/receipt-fuel';
import { normalizeReceiptLines } from './receipts/receipt-lines';
import { findReceiptTotal } from './receipts/receipt-total';
import { findReceiptVendor } from './receipts/receipt-vendor';
import type { FuelKind } from './records/log-entry';
import type { VolumeUnit } from './units';

export interface ReceiptValues {
  date: CalendarDate | null;
  costMinor: number | null;
  vendor: string | null;
  fuelVolume: number | null;
  fuelVolumeUnit: VolumeUnit | null;
  fuelUnitPriceMilli: number | null;
  fuelKind: FuelKind | null;
}

export type ReceiptField = keyof ReceiptValues;

export interface ReceiptOptions {
  locale: string;
  currency: string;
  today: CalendarDate;
}

/** Reads the recognized text of a receipt. A value that the text leaves in doubt is null. */
export function parseReceipt(
  text: string,
  { locale, currency, today }: ReceiptOptions,
): ReceiptValues {
  const lines = normalizeReceiptLines(text);
  const amounts = listLabelledAmounts(lines, getCurrencyExponent(currency)).filter(
    ({ amountMinor }) => Math.abs(amountMinor) <= MAX_COST_MINOR,
  );
  const fuel = findReceiptFuel(lines, currency);
  // Any photo has a first line, but only a receipt has amounts.
  const isReceipt = amounts.length > 0;
  return {
    date: findReceiptDate(lines, locale, today),
    costMinor: findReceiptTotal({
      lines,
      amounts,
      currency,
      fuelCostMinor: fuel?.costMinor ?? null,
    }),
    vendor: isReceipt ? findReceiptVendor(text) : null,
    fuelVolume: fuel?.fuelVolume ?? null,
    fuelVolumeUnit: fuel?.fuelVolumeUnit ?? null,
    fuelUnitPriceMilli: fuel?.fuelUnitPriceMilli ?? null,
    fuelKind: fuel?.fuelKind ?? null,
  };
}
