import { formatCount } from '../format/number-format';

export interface CurrencyChange {
  fromCurrency: string;
  toCurrency: string;
  /** The entries in `fromCurrency`, across all coaches. */
  entryCount: number;
  /** Those among them whose amount has more decimals than `toCurrency` keeps. */
  roundedEntryCount: number;
}

/** Returns the message of the dialog that asks whether to relabel or keep the entries. */
export function describeCurrencyChange(change: CurrencyChange, locale: string): string {
  const { fromCurrency, toCurrency, entryCount, roundedEntryCount } = change;
  const entries = formatCount(entryCount, locale, 'entry', 'entries');
  const paragraphs = [
    `You have ${entries} in ${fromCurrency}. Kept entries are totalled apart from new ones. Relabelled entries show the same number in ${toCurrency}, with no exchange rate.`,
  ];
  if (roundedEntryCount > 0) {
    const amounts = formatCount(roundedEntryCount, locale, 'amount');
    paragraphs.push(
      `${toCurrency} has fewer decimals, so relabelling rounds ${amounts}. That can't be undone.`,
    );
  }
  return paragraphs.join('\n\n');
}
