/** Runs SQLite on the origin private file system. dev/services/database.ts is the client. */
// eslint-disable-next-line import/no-unresolved -- Copied from node_modules when the preview starts.
import initializeSqlite from './vendor/sqlite3.mjs';

const POOL_DIRECTORY = 'sqlite';
const MAIN_FILE_NAME = '/coachmile.db';
const HANDLE_TIMEOUT_MS = 10_000;

const connections = new Map();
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
  const [sqlite] = await Promise.all([initializeSqlite(), waitForFreeHandles()]);
  pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY, initialCapacity: 8 });
  // Removes the snapshots and imported copies that a reload interrupted.
  const staleNames = pool.getFileNames().filter((name) => !name.startsWith(MAIN_FILE_NAME));
  staleNames.forEach((name) => pool.unlink(name));
}

function openConnection(fileName) {
  const connectionId = crypto.randomUUID();
  const db = new pool.OpfsSAHPoolDb(fileName);
  connections.set(connectionId, { db, fileName });
  return connectionId;
}

function getConnection(connectionId) {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error(`Connection connectionId=${connectionId} is closed`);
  return connection;
}

const createFileName = () => `/${crypto.randomUUID()}.db`;

function extractFile(fileName) {
  const bytes = pool.exportFile(fileName);
  pool.unlink(fileName);
  return bytes;
}

const commands = {
  erase: () => pool.wipeFiles(),
  openMain: () => openConnection(MAIN_FILE_NAME),
  openCopy({ bytes }) {
    const fileName = createFileName();
    if (bytes.length > 0) pool.importDb(fileName, bytes);
    return openConnection(fileName);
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
  /** Returns the final bytes of a copy, and null for the main database. */
  close({ connectionId }) {
    const { db, fileName } = getConnection(connectionId);
    db.close();
    connections.delete(connectionId);
    return fileName === MAIN_FILE_NAME ? null : extractFile(fileName);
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
