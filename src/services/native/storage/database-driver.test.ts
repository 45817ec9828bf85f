import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDriver } from './database-driver';

const mockSqlite = { getAllAsync: jest.fn(), runAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockSqlite) }));

it('opens a new connection that does not finalize FTS5 statements on close', async () => {
  await databaseDriver.openMain();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'coachmile.db',
    { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true },
    'file:///mock/document/SQLite',
  );
});

it('opens a stored file by its percent-encoded name and directory', async () => {
  await databaseDriver.openFile('staging/restore 1/a#b.db');
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'a%23b.db',
    expect.anything(),
    'file:///mock/document/staging/restore%201',
  );
});

it('binds parameters as one array', async () => {
  const connection = await databaseDriver.openMain();
  await connection.query('SELECT ?1, ?2, ?1', ['a', null]);
  expect(mockSqlite.getAllAsync).toHaveBeenLastCalledWith('SELECT ?1, ?2, ?1', ['a', null]);
});

it('gives VACUUM INTO a plain path', async () => {
  const connection = await databaseDriver.openMain();
  await connection.writeSnapshot('staging/copy 1.db');
  expect(mockSqlite.runAsync).toHaveBeenLastCalledWith('VACUUM INTO ?', [
    '/mock/document/staging/copy 1.db',
  ]);
});

it("creates a snapshot's directory", async () => {
  const connection = await databaseDriver.openMain();
  await connection.writeSnapshot('snapshots/copy.db');
  expect(new Directory(Paths.document, 'snapshots').exists).toBe(true);
});
