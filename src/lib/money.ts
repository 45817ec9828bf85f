import { CURRENCY_EXPONENTS } from '@/constants/currency-exponents';

import { scaleToInteger } from './decimal';
import { getNumberFormat } from './format/number-format';

export interface Money {
  costMinor: number;
  currency: string;
}

/** Returns the number of decimals of `currency`: 2 for USD, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  return CURRENCY_EXPONENTS[currency] ?? 2;
}

export function toMinorUnits(amount: number, currency: string): number {
  return scaleToInteger(amount, getCurrencyExponent(currency));
}

export function toMajorUnits(costMinor: number, currency: string): number {
  return costMinor / 10 ** getCurrencyExponent(currency);
}

/** `$1,184.62` */
export function formatMoney({ costMinor, currency }: Money, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  }).format(toMajorUnits(costMinor, currency));
}

/** Returns one total for each currency, since amounts in different currencies are never added. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { costMinor, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + costMinor);
  }
  return [...totals].map(([currency, costMinor]) => ({ costMinor, currency }));
}

/** `$1,184.62 + CA$80.00` */
export function formatTotals(totals: Money[], locale: string): string {
  return totals.map((total) => formatMoney(total, locale)).join(' + ');
}
