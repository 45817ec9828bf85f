import type { ServiceItem } from '@/lib/records/service-item';
import type { LatestCompletion } from '@/lib/service/baseline';
import type { ServiceStatus } from '@/lib/service-status';
import type { Meter } from '@/lib/units';

import { queryRow, type SqlExecutor } from '../../database';
import { insertRows, type RowOf } from '../../rows';

const COLUMNS = [
  'id',
  'coachId',
  'name',
  'notes',
  'intervalDistance',
  'intervalMonths',
  'intervalGenHours',
  'soonDistance',
  'soonDays',
  'soonGenHours',
  'lastDoneDate',
  'lastDoneOdometer',
  'lastDoneGenHours',
  'isBaselineEstimated',
  'odometerSequence',
  'genHoursSequence',
  'notifiedStatus',
] as const;

function toServiceItem(row: RowOf<ServiceItem>): ServiceItem {
  return { ...row, isBaselineEstimated: row.isBaselineEstimated === 1 };
}

export async function findServiceItem(db: SqlExecutor, id: string): Promise<ServiceItem | null> {
  const row = await queryRow<RowOf<ServiceItem>>(db, 'SELECT * FROM service_items WHERE id = ?', [
    id,
  ]);
  return row && toServiceItem(row);
}

export async function listServiceItems(db: SqlExecutor, coachId: string): Promise<ServiceItem[]> {
  const rows = await db.query<RowOf<ServiceItem>>('SELECT * FROM service_items WHERE coachId = ?', [
    coachId,
  ]);
  return rows.map(toServiceItem);
}

function selectLatestReading(meter: Meter, intervalColumn: keyof ServiceItem): string {
  return `CASE WHEN item.${intervalColumn} IS NOT NULL THEN (
    SELECT json_object('date', completed.date, 'lifetimeValue', reading.lifetimeValue)
    FROM completed_items AS completed
    CROSS JOIN readings AS reading ON reading.entryId = completed.entryId
    WHERE completed.serviceItemId = item.id AND reading.meter = '${meter}' AND NOT reading.isCorrected
    ORDER BY completed.date DESC, reading.lifetimeValue DESC LIMIT 1
  ) END`;
}

/** Lists a coach's items by name, each with what its linked entries say about its baseline. */
export async function listServiceItemsWithCompletions(
  db: SqlExecutor,
  coachId: string,
): Promise<{ item: ServiceItem; completion: LatestCompletion }[]> {
  const rows = await db.query<RowOf<ServiceItem> & { completionJson: string }>(
    `SELECT item.*, json_object(
       'date', (SELECT max(date) FROM completed_items WHERE serviceItemId = item.id),
       'odometer', json(${selectLatestReading('odometer', 'intervalDistance')}),
       'genHours', json(${selectLatestReading('genHours', 'intervalGenHours')})
     ) AS completionJson
     FROM service_items AS item WHERE coachId = ? ORDER BY name COLLATE NOCASE, id`,
    [coachId],
  );
  return rows.map(({ completionJson, ...row }) => ({
    item: toServiceItem(row),
    completion: JSON.parse(completionJson) as LatestCompletion,
  }));
}

export function upsertServiceItems(db: SqlExecutor, items: ServiceItem[]): Promise<void> {
  return insertRows(db, 'service_items', COLUMNS, items, 'id');
}

export async function renameCompletedItems(
  db: SqlExecutor,
  { id, name }: ServiceItem,
): Promise<void> {
  await db.query('UPDATE completed_items SET name = ?2 WHERE serviceItemId = ?1 AND name <> ?2', [
    id,
    name,
  ]);
}

export async function setNotifiedStatus(
  db: SqlExecutor,
  id: string,
  status: ServiceStatus,
): Promise<void> {
  await db.query('UPDATE service_items SET notifiedStatus = ? WHERE id = ?', [status, id]);
}

/** Entries keep the item's name and lose the link. */
export async function deleteServiceItem(db: SqlExecutor, id: string): Promise<void> {
  await db.query('DELETE FROM service_items WHERE id = ?', [id]);
}
