import { unzipSync } from 'fflate';

import { MIGRATIONS } from '@/db/migrations';
import { listAllAttachments } from '@/db/repos/archive/backup';
import { PasswordError } from '@/lib/backup/backup-password';
import { RECORD_TABLES } from '@/lib/backup/record-tables';
import { createLongTask } from '@/lib/tasks/long-task';
import { getBackupStatus } from '@/operations/backup/backup-status';
import { createBackup } from '@/operations/backup/create-backup';
import { inspectBackup } from '@/operations/backup/inspect-backup';
import { deleteCoach } from '@/operations/coaches/delete-coach';
import { deleteLogEntry } from '@/operations/entries/delete-log-entry';
import { insertLogEntries } from '@/operations/entries/insert-log-entries';
import { updateReading } from '@/operations/readings/update-reading';

import { buildCompletion, buildFuelEntry } from '../builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadSchedule,
  openTestLogbook,
  type TestContext,
} from '../test-logbook';
import { createBackupBytes, readStoredFile, restoreBytes } from './archive-actions';
import { unpackToText } from './edit-archive';
import {
  countSearchMatches,
  dumpLogbook,
  listLeftoverFiles,
  openFilledLogbook,
} from './logbook-fixture';

const PASSWORD = 'correct horse';

/** Ordinary tables that triggers fill from the record tables. */
const DERIVED_TABLES = ['entry_counts'];

async function readDatabaseFiles({ services }: TestContext): Promise<string> {
  const paths = await services.files.list('SQLite');
  const contents = await Promise.all(paths.map((path) => readStoredFile(services, path)));
  return Buffer.concat(contents).toString('latin1');
}

describe('creating a backup', () => {
  it('shows no text in a password-protected file', async () => {
    const { context } = await openFilledLogbook('SECRET');

    const text = unpackToText(await createBackupBytes(context, PASSWORD));

    expect(text).not.toMatch(/SECRET|4111222233334444|SQLite format|sha256/);
  });

  it('uses a new salt for each backup', async () => {
    const { context } = await openFilledLogbook('owner');

    const first = unzipSync(await createBackupBytes(context, PASSWORD));
    const second = unzipSync(await createBackupBytes(context, PASSWORD));

    expect(first['header.json']).not.toEqual(second['header.json']);
  });

  it('leaves no unencrypted snapshot behind', async () => {
    const { context } = await openFilledLogbook('owner');

    await createBackupBytes(context);

    expect(await listLeftoverFiles(context)).toEqual([]);
  });

  it("writes nothing without the phone's unlock when the wallet holds a card", async () => {
    const { context } = await openFilledLogbook('owner');
    context.services.device.isUnlockAccepted = false;

    await expect(createBackupBytes(context)).rejects.toMatchObject({
      userTitle: 'Unlock to back up',
    });
    expect(await context.services.files.list('exports')).toEqual([]);
  });

  it('asks for no unlock without a card', async () => {
    const context = await openTestLogbook();
    await addCoach(context);

    await createBackupBytes(context);

    expect(context.services.device.unlockPrompts).toEqual([]);
  });

  it('names a missing attachment when the backup is created and when it is opened', async () => {
    const { context, invoice } = await openFilledLogbook('owner');
    await context.services.files.remove(invoice.filePath);

    const archive = await createBackup(context, null, createLongTask());
    const uri = context.services.files.getUri(archive.path);
    const backup = await inspectBackup(context, { uri, password: null }, createLongTask());

    expect(archive.missingFileNames).toEqual(['owner-invoice.jpg']);
    expect(backup.missingFileNames).toEqual(['owner-invoice.jpg']);
  });
});

describe('restoring a backup', () => {
  it('covers every table that triggers do not derive', async () => {
    const { db } = await openTestLogbook();

    const tables = await db.query<{ name: string }>(
      "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );

    const recordTableNames = tables
      .map(({ name }) => name)
      .filter((name) => !DERIVED_TABLES.includes(name));
    expect(recordTableNames.sort()).toEqual(Object.keys(RECORD_TABLES).sort());
  });

  it('replaces every record and file, and removes the old files', async () => {
    const source = await openFilledLogbook('new');
    const { context } = await openFilledLogbook('old');

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await dumpLogbook(context)).toEqual(await dumpLogbook(source.context));
    expect(await listLeftoverFiles(context)).toEqual([]);
  });

  it('copies tables that are longer than one batch', async () => {
    const source = await openFilledLogbook('new');
    const { coach, items } = await loadSchedule(source.context, source.coachId);
    const entries = Array.from({ length: 600 }, (_, index) => ({
      ...buildCompletion(items[0]?.item.id ?? '', { odometer: index }),
      id: source.context.services.crypto.createId(),
      coachId: coach.id,
      isFromPreviousOwner: false,
    }));
    await source.context.db.runTransaction((tx) => insertLogEntries(tx, coach, entries));
    const context = await openTestLogbook();

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await dumpLogbook(context)).toEqual(await dumpLogbook(source.context));
  });

  it.each([
    ['newer-invoice', 1],
    ['older-invoice', 0],
  ])('rebuilds the search index, so "%s" finds %i attachments', async (text, matchCount) => {
    const source = await openFilledLogbook('newer');
    const { context } = await openFilledLogbook('older');

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await countSearchMatches(context, text)).toBe(matchCount);
  });

  it('leaves no text of the old records in the database files', async () => {
    const source = await openFilledLogbook('new');
    const { context } = await openFilledLogbook('zzsecret');

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await readDatabaseFiles(context)).not.toContain('zzsecret');
  });

  it('still erases deleted text from the search index afterwards', async () => {
    const source = await openFilledLogbook('zzsecret');
    await source.context.db.execute('DELETE FROM wallet_items; DELETE FROM contacts');
    const { context } = await openFilledLogbook('old');
    await restoreBytes(context, await createBackupBytes(source.context));

    await deleteCoach(context, source.coachId);

    expect(await readDatabaseFiles(context)).not.toContain('zzsecret');
  });

  it.each([
    "UPDATE contacts SET phone = 'ask at the office'",
    'UPDATE service_items SET lastDoneOdometer = -0.5',
    'UPDATE log_entries SET fuelVolume = 40.0001 WHERE fuelVolume IS NOT NULL',
  ])('keeps a stored value that its form would refuse, after %s', async (sql) => {
    const source = await openFilledLogbook('new');
    await source.context.db.execute(sql);
    const context = await openTestLogbook();

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await dumpLogbook(context)).toEqual(await dumpLogbook(source.context));
  });

  it('repairs an attachment that was damaged on this phone', async () => {
    const { context, invoice } = await openFilledLogbook('owner');
    const content = await readStoredFile(context.services, invoice.filePath);
    const bytes = await createBackupBytes(context);
    await context.services.files.writeBytes(invoice.filePath, new Uint8Array(content.length));

    await restoreBytes(context, bytes);

    const [attachment] = await listAllAttachments(context.db);
    expect(await readStoredFile(context.services, attachment?.filePath ?? '')).toEqual(content);
  });

  it('lets a later correction lower a baseline that was typed after a deleted reading', async () => {
    const source = await openTestLogbook();
    const coachId = await addCoach(source, { odometer: 20_000 });
    const entryId = await addEntry(
      source,
      coachId,
      buildFuelEntry({ odometer: 20_100, genHours: 110 }),
    );
    await addServiceItem(source, coachId, { lastDoneOdometer: 20_000 });
    await deleteLogEntry(source, entryId);
    const context = await openTestLogbook();

    await restoreBytes(context, await createBackupBytes(source));
    await updateReading(context, { coachId, meter: 'odometer', value: 2_000 });

    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(7_000);
  });

  it('migrates the snapshot of an older schema', async () => {
    const source = await openFilledLogbook('owner');
    const bytes = await createBackupBytes(source.context);
    // Stands for a later release, which appends a migration.
    const migrations = MIGRATIONS as string[];
    migrations.push("ALTER TABLE coaches ADD COLUMN color TEXT DEFAULT 'teal'");
    try {
      const context = await openTestLogbook();

      await restoreBytes(context, bytes);

      expect(await context.db.query('SELECT name, color FROM coaches')).toEqual([
        { name: 'owner', color: 'teal' },
      ]);
    } finally {
      migrations.pop();
    }
  });

  it.each([null, 'incorrect horse'])('changes nothing with password=%s', async (password) => {
    const bytes = await createBackupBytes((await openFilledLogbook('new')).context, PASSWORD);
    const { context } = await openFilledLogbook('old');
    const dump = await dumpLogbook(context);

    await expect(restoreBytes(context, bytes, password)).rejects.toThrow(PasswordError);
    expect(await dumpLogbook(context)).toEqual(dump);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const bytes = await createBackupBytes(
      (await openFilledLogbook('new')).context,
      'caf\u00e9 au lait',
    );

    const result = restoreBytes(await openTestLogbook(), bytes, 'cafe\u0301 au lait');

    await expect(result).resolves.toBeUndefined();
  });

  it("takes the backup's date as that of the last backup", async () => {
    const source = await openFilledLogbook('new');
    source.context.services.device.now = new Date(2026, 10, 2, 12);
    const context = await openTestLogbook();

    await restoreBytes(context, await createBackupBytes(source.context));

    expect((await getBackupStatus(context)).lastBackupDate).toBe('2026-11-02');
  });
});
