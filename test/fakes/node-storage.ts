/** Real SQLite and real files under one directory, which stands for the phone's storage. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import Sqlite from 'better-sqlite3';

import type { DatabaseDriver, FileStorage, SqlConnection, SqlValue } from '@/services/types';

function prepareTarget(rootDirectory: string, storagePath: string): string {
  const target = path.join(rootDirectory, storagePath);
  fs.mkdirSync(path.dirname(target), { recursive: true });
  return target;
}

export function createNodeDatabaseDriver(rootDirectory: string): DatabaseDriver {
  async function openFile(storagePath: string): Promise<SqlConnection> {
    const sqlite = new Sqlite(prepareTarget(rootDirectory, storagePath));
    // expo-sqlite opens with foreign keys off, and better-sqlite3 with them on.
    sqlite.pragma('foreign_keys = OFF');
    return {
      execute: async (sql) => void sqlite.exec(sql),
      query: async <Row>(sql: string, parameters: SqlValue[]) => {
        const statement = sqlite.prepare(sql);
        // better-sqlite3 binds `?1` by name only.
        const bindings = /\?\d/.test(sql)
          ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
          : parameters;
        if (statement.reader) return statement.all(bindings) as Row[];
        statement.run(bindings);
        return [];
      },
      writeSnapshot: async (snapshotPath) =>
        void sqlite.prepare('VACUUM INTO ?').run(prepareTarget(rootDirectory, snapshotPath)),
      close: async () => void sqlite.close(),
    };
  }
  return { openMain: () => openFile('SQLite/coachmile.db'), openFile };
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (storagePath: string) => path.join(rootDirectory, storagePath);
  return {
    getUri: (storagePath) => pathToFileURL(resolvePath(storagePath)).href,
    getSize: async (uri) =>
      fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    openReader: async (uri) => {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      return {
        sizeBytes: fs.fstatSync(descriptor).size,
        read: async (offset, length) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    writeBytes: async (storagePath, bytes) =>
      fs.writeFileSync(prepareTarget(rootDirectory, storagePath), bytes),
    openWriter: async (storagePath) => {
      const descriptor = fs.openSync(prepareTarget(rootDirectory, storagePath), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    copy: async (sourceUri, storagePath) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareTarget(rootDirectory, storagePath)),
    remove: async (storagePath) =>
      fs.rmSync(resolvePath(storagePath), { recursive: true, force: true }),
    removeTemporaryFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    list: async (directory) =>
      fs.existsSync(resolvePath(directory))
        ? fs.readdirSync(resolvePath(directory)).map((name) => `${directory}/${name}`)
        : [],
    getAvailableBytes: async () => null,
  };
}
