/** Builds archives whose checksums are correct and whose contents are not. */
import { createHash } from 'node:crypto';

import Sqlite from 'better-sqlite3';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { TransferData, TransferManifest } from '@/lib/transfer/transfer-format';

type Members = Record<string, Uint8Array>;

const UNLISTED_NAMES = ['header.json', 'manifest.json'];

export function readJsonMember<Value>(members: Members, name: string): Value {
  return JSON.parse(strFromU8(members[name] ?? new Uint8Array())) as Value;
}

export function editJsonMember<Value>(
  members: Members,
  name: string,
  edit: (value: Value) => void,
) {
  const value = readJsonMember<Value>(members, name);
  edit(value);
  members[name] = strToU8(JSON.stringify(value));
}

/** Applies `edit` to the unpacked members, and lists the result in the manifest. */
export function editArchive(bytes: Uint8Array, edit: (members: Members) => void): Uint8Array {
  const members = unzipSync(bytes);
  edit(members);
  editJsonMember<TransferManifest>(members, 'manifest.json', (manifest) => {
    manifest.members = Object.entries(members)
      .filter(([name]) => !UNLISTED_NAMES.includes(name))
      .map(([name, content]) => ({
        name,
        sizeBytes: content.length,
        sha256: createHash('sha256').update(content).digest('hex'),
      }));
  });
  return zipSync(members, { level: 1 });
}

export function editTransferData(bytes: Uint8Array, edit: (data: TransferData) => void) {
  return editArchive(bytes, (members) => editJsonMember(members, 'data.json', edit));
}

/** Runs `sql` on the database in an unencrypted backup, with foreign keys off. */
export function editBackupDatabase(bytes: Uint8Array, sql: string): Uint8Array {
  return editArchive(bytes, (members) => {
    const sqlite = new Sqlite(Buffer.from(members['database.sqlite'] ?? []));
    sqlite.exec(`PRAGMA foreign_keys = OFF; ${sql}`);
    members['database.sqlite'] = new Uint8Array(sqlite.serialize());
    sqlite.close();
  });
}

/** Returns the names and contents of all members as one string, to search for leaked text. */
export function unpackToText(bytes: Uint8Array): string {
  return Object.entries(unzipSync(bytes))
    .map(([name, content]) => name + strFromU8(content, true))
    .join('\n');
}
