import { countIndivisibleCosts } from '@/db/repos/entries/currency-relabel';
import { countEntriesInCurrency } from '@/db/repos/entries/log-entries';
import { getSettings } from '@/db/repos/settings';
import { getCurrencyExponent } from '@/lib/money';
import type { CurrencyChange } from '@/lib/settings/currency-change';

import type { OperationContext } from './context';

/** Resolves to what relabelling the entries as `toCurrency` would affect. Changes nothing. */
export async function previewCurrencyChange(
  { db }: OperationContext,
  toCurrency: string,
): Promise<CurrencyChange> {
  const { currency: fromCurrency } = await getSettings(db);
  const lostDecimalCount = getCurrencyExponent(fromCurrency) - getCurrencyExponent(toCurrency);
  return {
    fromCurrency,
    toCurrency,
    entryCount: await countEntriesInCurrency(db, fromCurrency),
    roundedEntryCount:
      lostDecimalCount > 0
        ? await countIndivisibleCosts(db, fromCurrency, 10 ** lostDecimalCount)
        : 0,
  };
}
