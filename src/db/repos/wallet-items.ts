import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { WalletItem, WalletItemFields } from '@/lib/records/wallet-item';
import type { ExpiringWalletItem } from '@/lib/reminders/expiry-reminders';

import type { SqlExecutor } from '../database';
import { insertRows } from '../rows';
import { queryAttachments } from './attachments/attachments';

const COLUMNS = ['id', 'kind', 'title', 'number', 'expires', 'phone', 'notes'] as const;

type WalletItemRow = Omit<WalletItem, 'photos'>;

async function joinPhotos(db: SqlExecutor, rows: WalletItemRow[]): Promise<WalletItem[]> {
  const photos = await queryAttachments(
    db,
    `WHERE parentType = 'wallet' AND parentId IN (SELECT value FROM json_each(?))
     ORDER BY side = 'back'`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  return rows.map((row) => ({
    ...row,
    photos: photos.filter(({ parentId }) => parentId === row.id),
  }));
}

/** Lists the items in the order in which they were added. */
export async function listWalletItems(db: SqlExecutor): Promise<WalletItem[]> {
  return joinPhotos(db, await db.query('SELECT * FROM wallet_items ORDER BY sequence'));
}

export async function findWalletItem(db: SqlExecutor, id: string): Promise<WalletItem | null> {
  const [item] = await joinPhotos(
    db,
    await db.query('SELECT * FROM wallet_items WHERE id = ?', [id]),
  );
  return item ?? null;
}

export function listExpiringWalletItems(db: SqlExecutor, today: CalendarDate) {
  return db.query<ExpiringWalletItem>(
    'SELECT id, title, expires FROM wallet_items WHERE expires >= ? ORDER BY sequence',
    [today],
  );
}

export function upsertWalletItem(db: SqlExecutor, item: WalletItemFields & { id: string }) {
  return insertRows(db, 'wallet_items', COLUMNS, [item], 'id');
}

export async function deleteWalletItemRow(db: SqlExecutor, id: string): Promise<void> {
  await db.query('DELETE FROM wallet_items WHERE id = ?', [id]);
}
