import { queryRow, type SqlExecutor } from '../../database';

/** Counts the entries in `currency` whose `costMinor` is not a multiple of `divisor`. */
export async function countIndivisibleCosts(
  db: SqlExecutor,
  currency: string,
  divisor: number,
): Promise<number> {
  const row = await queryRow<{ entryCount: number }>(
    db,
    'SELECT count(*) AS entryCount FROM log_entries WHERE currency = ? AND costMinor % ? <> 0',
    [currency, divisor],
  );
  return row?.entryCount ?? 0;
}
