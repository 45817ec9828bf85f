/** Runs SQLite on the origin private file system. dev/services/database.ts is the client. */

import initializeSqlite from './vendor/sqlite3.mjs';

const POOL_DIRECTORY = 'sqlite';
const MAIN_FILE_NAME = '/coachmile.db';
const HANDLE_TIMEOUT_MS = 10_000;

const connections = new Map();
let sqlite = null;
let pool = null;

/** Rejects while another worker holds a file under `directory`. */
async function checkHandlesAreFree(directory) {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await checkHandlesAreFree(entry);
    else (await entry.createSyncAccessHandle()).close();
  }
}

/**
 * After a reload the previous worker holds its handles for a moment. The wait must precede
 * `installOpfsSAHPoolVfs`, which deletes the pool's directory when it fails.
 */
async function waitForFreeHandles() {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const deadline = Date.now() + HANDLE_TIMEOUT_MS;
  for (;;) {
    try {
      return await checkHandlesAreFree(directory);
    } catch (error) {
      if (Date.now() > deadline) throw new Error(`Another tab holds the database: ${error}`);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

async function installPool() {
  [sqlite] = await Promise.all([initializeSqlite(), waitForFreeHandles()]);
  pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY, initialCapacity: 8 });
  // Removes the snapshots and imported copies that a reload interrupted.
  const staleNames = pool.getFileNames().filter((name) => !name.startsWith(MAIN_FILE_NAME));
  staleNames.forEach((name) => pool.unlink(name));
}

/** `closeDb` closes `db`, and its result is the result of the `close` command. */
function registerConnection(db, closeDb) {
  const connectionId = crypto.randomUUID();
  connections.set(connectionId, { db, closeDb });
  return connectionId;
}

function getConnection(connectionId) {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error(`Connection connectionId=${connectionId} is closed`);
  return connection;
}

function openPoolFile(fileName) {
  const db = new pool.OpfsSAHPoolDb(fileName);
  // The pool has no WAL. These settings reduce a commit's file calls and still survive a reload.
  db.exec('PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = OFF');
  return db;
}

function extractFile(fileName) {
  const bytes = pool.exportFile(fileName);
  pool.unlink(fileName);
  return bytes;
}

const createFileName = () => `/${crypto.randomUUID()}.db`;

const commands = {
  erase: () => pool.wipeFiles(),
  openMain() {
    const db = openPoolFile(MAIN_FILE_NAME);
    return registerConnection(db, () => void db.close());
  },
  /** Opens an empty database in memory, which replaces the main database when it closes. */
  openDraft() {
    const db = new sqlite.oo1.DB(':memory:');
    return registerConnection(db, () => {
      pool.importDb(MAIN_FILE_NAME, sqlite.capi.sqlite3_js_db_export(db));
      db.close();
    });
  },
  /** Opens a copy of `bytes`. Closing it returns the final bytes. */
  openCopy({ bytes }) {
    const fileName = createFileName();
    if (bytes.length > 0) pool.importDb(fileName, bytes);
    const db = new pool.OpfsSAHPoolDb(fileName);
    return registerConnection(db, () => {
      db.close();
      return extractFile(fileName);
    });
  },
  execute({ connectionId, sql }) {
    getConnection(connectionId).db.exec(sql);
  },
  query: ({ connectionId, sql, parameters }) =>
    getConnection(connectionId).db.selectObjects(sql, parameters.length ? parameters : undefined),
  createSnapshot({ connectionId }) {
    const fileName = createFileName();
    getConnection(connectionId).db.exec({ sql: 'VACUUM INTO ?', bind: [fileName] });
    return extractFile(fileName);
  },
  close({ connectionId }) {
    const { closeDb } = getConnection(connectionId);
    connections.delete(connectionId);
    return closeDb();
  },
};

self.onmessage = async ({ data: { requestId, command, payload } }) => {
  try {
    if (!pool) await installPool();
    self.postMessage({ requestId, result: await commands[command](payload) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
