import { findLogEntry } from '@/db/repos/entries/log-entries';
import { buildEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { removeStaleFiles } from '../attachments/remove-stale-files';
import { deleteLogEntry } from './delete-log-entry';
import { saveLogEntry } from './save-log-entry';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

it('refuses maintenance in the future', async () => {
  await expect(
    addEntry(context, coachId, buildEntry('maintenance', { date: '2027-01-11' })),
  ).rejects.toThrow('is after today');
});

it('accepts a stay that is booked ahead', async () => {
  const id = await addEntry(context, coachId, buildEntry('campground', { date: '2027-06-01' }));
  expect((await findLogEntry(context.db, id))?.date).toBe('2027-06-01');
});

it('uses the existing spelling of a category', async () => {
  await addEntry(context, coachId, buildEntry('expense', { category: 'Péage' }));
  const id = await addEntry(context, coachId, buildEntry('expense', { category: 'PÉAGE' }));
  expect((await findLogEntry(context.db, id))?.category).toBe('Péage');
});

describe('an entry with a receipt', () => {
  let id: string;
  let filePath: string;
  const listFiles = () => context.services.files.list('attachments');
  const saveWithoutReceipt = () =>
    saveLogEntry(context, { id, coachId, fields: buildEntry('expense'), attachments: [] });

  beforeEach(async () => {
    const receipt = await writeAttachmentDraft(context);
    filePath = receipt.filePath;
    id = await addEntry(context, coachId, buildEntry('expense'), [receipt]);
  });

  it('loses the file when it is saved without the receipt', async () => {
    await saveWithoutReceipt();
    expect(await listFiles()).toEqual([]);
  });

  it('keeps the file when that save fails', async () => {
    await context.db.execute(
      "CREATE TRIGGER inject_failure AFTER DELETE ON attachments BEGIN SELECT RAISE(ABORT, 'Injected failure'); END",
    );
    await expect(saveWithoutReceipt()).rejects.toMatchObject({ message: 'Injected failure' });
    expect(await listFiles()).toEqual([filePath]);
  });

  it('loses the file when it is deleted', async () => {
    await deleteLogEntry(context, id);
    expect(await listFiles()).toEqual([]);
  });

  it('keeps the file when a launch removes unreferenced ones', async () => {
    await writeAttachmentDraft(context);
    await removeStaleFiles(context);
    expect(await listFiles()).toEqual([filePath]);
  });
});

it('removes the exports of earlier launches', async () => {
  await context.services.files.writeBytes('exports/report.csv', new Uint8Array(1));
  await removeStaleFiles(context);
  expect(await context.services.files.list('exports')).toEqual([]);
});
