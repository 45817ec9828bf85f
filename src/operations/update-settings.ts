import { relabelEntryCurrency } from '@/db/repos/log-entries';
import { getSettings, upsertSettings } from '@/db/repos/settings';
import { getCurrencyExponent } from '@/lib/money';
import type { Settings } from '@/lib/records/settings';

import type { OperationContext } from './context';

/** With `shouldRelabelEntries`, entries in the previous currency keep their amount under the new one. */
export function updateSettings(
  { db }: OperationContext,
  changes: Partial<Settings>,
  { shouldRelabelEntries = false } = {},
): Promise<void> {
  return db.runTransaction(async (tx) => {
    const previous = await getSettings(tx);
    const next = { ...previous, ...changes };
    await upsertSettings(tx, next);
    if (shouldRelabelEntries) {
      await relabelEntryCurrency(tx, {
        fromCurrency: previous.currency,
        toCurrency: next.currency,
        exponentChange: getCurrencyExponent(next.currency) - getCurrencyExponent(previous.currency),
      });
    }
  });
}
