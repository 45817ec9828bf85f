import type { ReceiptValues } from '@/lib/receipt-parser';

/** A model-written imitation of recognized text, with model-labelled values. */
export interface ReceiptSample {
  name: string;
  /** The phone's region. The default is the United States. */
  region?: { locale: string; currency: string };
  /** What a person reads on the receipt. Absent fuel values are null. */
  expected: Pick<ReceiptValues, 'date' | 'costMinor' | 'vendor'> &
    Partial<Pick<ReceiptValues, 'fuelVolume' | 'fuelUnitPriceMilli'>>;
  text: string;
}

export const CANADA = { locale: 'en-CA', currency: 'CAD' };
