import { strToU8, unzipSync, zipSync } from 'fflate';

import type { TransferManifest } from '@/lib/transfer/transfer-format';

import type { TestContext } from '../test-logbook';
import {
  createBackupBytes,
  createTransferBytes,
  importBytes,
  restoreBytes,
} from './archive-actions';
import { editArchive, editBackupDatabase, editJsonMember, editTransferData } from './edit-archive';
import { dumpLogbook, listLeftoverFiles, openFilledLogbook } from './logbook-fixture';

const UNREADABLE = "This file can't be read";

let transfer: Uint8Array;
let backup: Uint8Array;
let phone: TestContext;

beforeAll(async () => {
  const source = await openFilledLogbook('new');
  transfer = await createTransferBytes(source.context, source.coachId);
  backup = await createBackupBytes(source.context);
  phone = (await openFilledLogbook('old')).context;
});

async function expectRefusal(
  open: typeof importBytes | typeof restoreBytes,
  bytes: Uint8Array,
  userTitle = UNREADABLE,
) {
  const dump = await dumpLogbook(phone);
  await expect(open(phone, bytes)).rejects.toMatchObject({ userTitle });
  expect(await dumpLogbook(phone)).toEqual(dump);
  expect(await listLeftoverFiles(phone)).toEqual([]);
}

function editManifest(edit: (manifest: TransferManifest) => void) {
  const members = unzipSync(transfer);
  editJsonMember(members, 'manifest.json', edit);
  return zipSync(members);
}

/** Applies `changes` to the first record of one of the lists in `data.json`. */
function editFirstRecord(list: 'serviceItems' | 'entries' | 'attachments', changes: object) {
  return editTransferData(transfer, (data) => Object.assign(data[list][0] ?? {}, changes));
}

/** Replaces `data.json` with 8 MB of zeros, and keeps its size in the central directory. */
function buildZipBomb(): Uint8Array {
  const members = unzipSync(transfer);
  const declaredSize = members['data.json']?.length ?? 0;
  const bytes = Buffer.from(zipSync({ ...members, 'data.json': new Uint8Array(8_000_000) }));
  bytes.writeUInt32LE(declaredSize, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

describe.each([
  ['import', importBytes],
  ['restore', restoreBytes],
])('%s', (_name, open) => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a renamed text file', strToU8('Pick up propane and a sewer hose on the way.')],
    ['an empty zip', zipSync({})],
    ['an unrelated zip', zipSync({ 'manifest.json': strToU8('{"name":"extension"}') })],
  ])('refuses %s', (_description, bytes) => expectRefusal(open, bytes));
});

describe('import', () => {
  it('accepts a transfer that another tool has unpacked and zipped again', async () => {
    const { context } = await openFilledLogbook('other');

    await expect(
      importBytes(
        context,
        editArchive(transfer, () => undefined),
      ),
    ).resolves.toBeDefined();
  });

  it('says that a backup is a backup', () =>
    expectRefusal(importBytes, backup, 'This is a backup'));

  it.each<[string, () => Uint8Array]>([
    [
      'an unknown version',
      () => editManifest((manifest) => Object.assign(manifest, { formatVersion: 2 })),
    ],
    ['incorrect counts', () => editManifest((manifest) => manifest.counts.serviceItems++)],
    [
      'a manifest for another coach',
      () => editManifest((manifest) => (manifest.coach.name = 'Other')),
    ],
    [
      'a member that the manifest does not list',
      () => zipSync({ ...unzipSync(transfer), 'a.txt': strToU8('a') }),
    ],
    [
      'a listed member named ../',
      () => editArchive(transfer, (members) => (members['../a.jpg'] = strToU8('a'))),
    ],
    [
      'an attachment named ../',
      () => editFirstRecord('attachments', { memberName: '../SQLite/coachmile.db' }),
    ],
    [
      'a missing attachment',
      () => editArchive(transfer, (members) => delete members['attachments/1.jpg']),
    ],
    [
      'a changed attachment',
      () => zipSync({ ...unzipSync(transfer), 'attachments/1.jpg': strToU8('a') }),
    ],
    ['a member that expands past its declared size', buildZipBomb],
    ['a negative cost', () => editFirstRecord('entries', { costMinor: -1 })],
    ['an impossible date', () => editFirstRecord('entries', { date: '2026-02-30' })],
    ['a repeated id', () => editFirstRecord('entries', { id: 'entry-2' })],
    [
      'an unknown meter event',
      () => editFirstRecord('entries', { priorEventCounts: { odometer: 1, genHours: 0 } }),
    ],
    ['a link to an unknown item', () => editFirstRecord('serviceItems', { id: 'item-9' })],
    [
      'an item without an interval',
      () => editFirstRecord('serviceItems', { intervalDistance: null, intervalMonths: null }),
    ],
    [
      'an attachment of an unknown entry',
      () => editFirstRecord('attachments', { entryId: 'entry-9' }),
    ],
    ['an attachment of another type', () => editFirstRecord('attachments', { mime: 'text/html' })],
  ])('refuses %s', (_description, buildBytes) => expectRefusal(importBytes, buildBytes()));

  it.each([
    ['data.json', 101 * 2 ** 20, 'The records in a transfer can be 100 MB at most.'],
    ['attachments/1.jpg', 21 * 2 ** 20, 'An attachment can be 20 MB at most.'],
    ['attachments/1.jpg', 2 ** 32, 'A transfer or backup can be 4 GB at most.'],
  ])('names the limit when %s declares %i bytes', async (name, sizeBytes, userMessage) => {
    const bytes = editManifest(({ members }) =>
      Object.assign(members.find((member) => member.name === name) ?? {}, { sizeBytes }),
    );

    await expect(importBytes(phone, bytes)).rejects.toMatchObject({ userMessage });
  });

  it('names the limit on the number of members', async () => {
    const members = Array.from({ length: 60_001 }, (_, index) => [`m${index}`, new Uint8Array()]);

    const result = importBytes(phone, zipSync(Object.fromEntries(members), { level: 0 }));

    await expect(result).rejects.toMatchObject({
      userMessage: 'A transfer or backup can hold 60,000 files at most.',
    });
  });
});

describe('restore', () => {
  it('says that a transfer is a transfer', () =>
    expectRefusal(restoreBytes, transfer, 'This is a transfer file'));

  it('refuses a newer schema', () =>
    expectRefusal(
      restoreBytes,
      editBackupDatabase(backup, 'PRAGMA user_version = 99'),
      'Update Coachmile first',
    ));

  it('refuses a logbook without records', () => {
    const sql =
      'PRAGMA foreign_keys = ON; DELETE FROM coaches; DELETE FROM wallet_items; DELETE FROM contacts';
    return expectRefusal(restoreBytes, editBackupDatabase(backup, sql), 'This backup is empty');
  });

  it.each([
    ['an empty database file', new Uint8Array()],
    ['a database file that is text', strToU8('x'.repeat(4096))],
  ])('refuses %s', (_description, content) =>
    expectRefusal(
      restoreBytes,
      editArchive(backup, (members) => (members['database.sqlite'] = content)),
    ),
  );

  it('refuses a database with damaged pages', () =>
    expectRefusal(
      restoreBytes,
      editArchive(backup, (members) => members['database.sqlite']?.fill(0xff, 8192, 40960)),
    ));

  it('refuses a member named ../', () =>
    expectRefusal(
      restoreBytes,
      editArchive(backup, (members) => (members['../a.jpg'] = strToU8('a'))),
    ));

  it.each([
    ['an unknown version', { formatVersion: 2 }],
    [
      'a key derivation that would exhaust memory',
      {
        encryption: {
          cipher: 'AES-256-GCM',
          kdf: 'scrypt',
          N: 2 ** 30,
          r: 8,
          p: 1,
          salt: '0'.repeat(32),
        },
      },
    ],
  ])('refuses a header with %s', (_description, changes) => {
    const bytes = editArchive(backup, (members) =>
      editJsonMember<object>(members, 'header.json', (header) => Object.assign(header, changes)),
    );
    return expectRefusal(restoreBytes, bytes);
  });

  it.each([
    ['schema version 0', 'PRAGMA user_version = 0'],
    ['a missing table', 'DROP TABLE readings'],
    ['a missing column', 'ALTER TABLE coaches DROP COLUMN vin'],
    ['no settings', 'DELETE FROM settings'],
    ['a broken foreign key', "UPDATE readings SET coachId = 'unknown'"],
    [
      'an attachment without a parent',
      "UPDATE attachments SET parentId = 'unknown' WHERE parentType = 'wallet'",
    ],
    [
      'a path outside the attachments',
      "UPDATE attachments SET filePath = 'attachments/../SQLite/coachmile.db' WHERE sequence = 1",
    ],
    ['an impossible date', "UPDATE log_entries SET date = '2026-02-30' WHERE type = 'expense'"],
    [
      'an item without an interval',
      'UPDATE service_items SET intervalDistance = NULL, intervalMonths = NULL',
    ],
    ['an invalid currency', "UPDATE settings SET currency = 'dollars'"],
  ])('refuses a database with %s', (_description, sql) =>
    expectRefusal(restoreBytes, editBackupDatabase(backup, sql)),
  );
});
