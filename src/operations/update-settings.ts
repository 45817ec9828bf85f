import { MAX_COST_MINOR } from '@/constants/limits';
import type { SqlExecutor } from '@/db/database';
import { getHighestCostMinor, relabelEntryCurrency } from '@/db/repos/entries/log-entries';
import { getSettings, upsertSettings } from '@/db/repos/settings';
import { getCurrencyExponent } from '@/lib/money';
import type { Settings } from '@/lib/records/settings';
import { UserFacingError } from '@/lib/user-facing-error';

import type { OperationContext } from './context';

async function relabelEntries(tx: SqlExecutor, fromCurrency: string, toCurrency: string) {
  const exponentChange = getCurrencyExponent(toCurrency) - getCurrencyExponent(fromCurrency);
  await relabelEntryCurrency(tx, { fromCurrency, toCurrency, exponentChange });

  const highestCostMinor = await getHighestCostMinor(tx, toCurrency);
  if (highestCostMinor > MAX_COST_MINOR) {
    throw new UserFacingError(
      `Relabelled costMinor=${highestCostMinor} exceeds MAX_COST_MINOR=${MAX_COST_MINOR}`,
      `One entry's cost is too large to relabel as ${toCurrency}. Nothing was changed.`,
    );
  }
}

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
    if (shouldRelabelEntries) await relabelEntries(tx, previous.currency, next.currency);
  });
}
