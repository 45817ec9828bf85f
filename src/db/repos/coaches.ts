import type { Coach } from '@/lib/records/coach';

import { queryRow, type SqlExecutor } from '../database';
import { insertRows, type RowOf } from '../rows';

const COLUMNS = [
  'id',
  'name',
  'make',
  'model',
  'year',
  'vin',
  'unit',
  'isTowable',
  'hasGenerator',
  'createdAt',
] as const;

function toCoach(row: RowOf<Coach>): Coach {
  return { ...row, isTowable: row.isTowable === 1, hasGenerator: row.hasGenerator === 1 };
}

export async function listCoaches(db: SqlExecutor): Promise<Coach[]> {
  const rows = await db.query<RowOf<Coach>>('SELECT * FROM coaches ORDER BY createdAt, name, id');
  return rows.map(toCoach);
}

export async function getCoach(db: SqlExecutor, id: string): Promise<Coach> {
  const row = await queryRow<RowOf<Coach>>(db, 'SELECT * FROM coaches WHERE id = ?', [id]);
  if (!row) throw new Error(`Coach id=${id} does not exist`);
  return toCoach(row);
}

export function upsertCoach(db: SqlExecutor, coach: Coach): Promise<void> {
  return insertRows(db, 'coaches', COLUMNS, [coach], 'id');
}

/** Foreign keys and triggers delete every record of the coach. */
export async function deleteCoachRow(db: SqlExecutor, id: string): Promise<void> {
  await db.query('DELETE FROM coaches WHERE id = ?', [id]);
}

/** Multiplies every stored distance of the coach by `factor`, keeping one decimal. */
export async function scaleCoachDistances(
  db: SqlExecutor,
  id: string,
  factor: number,
): Promise<void> {
  const scaleColumns = (...columns: string[]) =>
    columns.map((column) => `${column} = round(${column} * ?2, 1)`).join();
  const statements = [
    `UPDATE readings SET ${scaleColumns('value', 'replacedValue', 'lifetimeValue')}
     WHERE coachId = ?1 AND meter <> 'genHours'`,
    `UPDATE log_entries SET ${scaleColumns('odometer')} WHERE coachId = ?1 AND odometer IS NOT NULL`,
    `UPDATE service_items SET ${scaleColumns('intervalDistance', 'soonDistance', 'lastDoneOdometer')}
     WHERE coachId = ?1`,
  ];
  for (const sql of statements) await db.query(sql, [id, factor]);
}

/** Resolves to the largest stored distance of the coach, or to 0. An entry's odometer is a reading. */
export async function getLargestDistance(db: SqlExecutor, id: string): Promise<number> {
  const row = await queryRow<{ distance: number | null }>(
    db,
    `SELECT max(distance) AS distance FROM (
       SELECT max(value, ifnull(replacedValue, 0)) AS distance
       FROM readings WHERE coachId = ?1 AND meter <> 'genHours'
       UNION ALL
       SELECT max(soonDistance, ifnull(intervalDistance, 0), ifnull(lastDoneOdometer, 0))
       FROM service_items WHERE coachId = ?1
     )`,
    [id],
  );
  return row?.distance ?? 0;
}
