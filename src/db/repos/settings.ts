import type { Settings } from '@/lib/records/settings';

import { queryRow, type SqlExecutor } from '../database';
import { insertRows, type RowOf } from '../rows';

/** Resolves to null before the first launch has stored the defaults. */
export async function findSettings(db: SqlExecutor): Promise<Settings | null> {
  const row = await queryRow<RowOf<Settings>>(
    db,
    'SELECT currency, defaultUnit, notificationsEnabled FROM settings',
  );
  return row && { ...row, notificationsEnabled: row.notificationsEnabled === 1 };
}

export async function getSettings(db: SqlExecutor): Promise<Settings> {
  const settings = await findSettings(db);
  if (!settings) throw new Error('Table settings has no row');
  return settings;
}

export function upsertSettings(db: SqlExecutor, settings: Settings): Promise<void> {
  const columns = ['id', 'currency', 'defaultUnit', 'notificationsEnabled'] as const;
  return insertRows(db, 'settings', columns, [{ id: 1, ...settings }], 'id');
}
