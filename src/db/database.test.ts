import { createTestServices } from '@test/test-services';

import { createDatabase, type Database } from './database';
import { getSchemaVersion, migrateDatabase } from './migrate';
import { openDatabase } from './open-database';

const CREATE_NUMBERS = 'CREATE TABLE numbers (value INTEGER)';

let db: Database;

beforeEach(async () => {
  db = createDatabase(await createTestServices().database.openMain());
});

describe('transactions', () => {
  const runFailingTransaction = () =>
    db.runTransaction(async (tx) => {
      await tx.execute('INSERT INTO numbers VALUES (1)');
      throw new Error('Injected failure');
    });

  beforeEach(() => db.execute(CREATE_NUMBERS));

  it('rolls back when the work rejects', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('Injected failure');
    expect(await db.query('SELECT value FROM numbers')).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    await Promise.allSettled([
      runFailingTransaction(),
      db.execute('INSERT INTO numbers VALUES (2)'),
    ]);
    expect(await db.query('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
  });
});

describe('migrations', () => {
  it('applies only the migrations that are new', async () => {
    await migrateDatabase(db, [CREATE_NUMBERS]);
    await migrateDatabase(db, [CREATE_NUMBERS, 'INSERT INTO numbers VALUES (1)']);
    expect(await getSchemaVersion(db)).toBe(2);
  });

  it('can repeat a migration that was interrupted', async () => {
    await expect(migrateDatabase(db, [`${CREATE_NUMBERS}; INVALID`])).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });
    await migrateDatabase(db, [CREATE_NUMBERS]);
    expect(await getSchemaVersion(db)).toBe(1);
  });

  it('refuses a newer schema', async () => {
    await db.execute('PRAGMA user_version = 99');
    await expect(migrateDatabase(db)).rejects.toThrow('user_version=99');
  });
});

it.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['secure_delete', 1],
])('opens with PRAGMA %s = %s', async (pragma, expected) => {
  const openedDb = await openDatabase(await createTestServices().database.openMain());
  expect(await openedDb.query(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
});
