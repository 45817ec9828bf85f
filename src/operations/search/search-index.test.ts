import fs from 'node:fs';
import path from 'node:path';

import { insertAttachments } from '@/db/repos/attachments/attachments';
import { updateRecognizedText } from '@/db/repos/attachments/recognized-text';
import { upsertLogEntries } from '@/db/repos/entries/log-entries';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { addCoachDocument, deleteCoachDocument } from '../attachments/coach-documents';
import { deleteCoach } from '../coaches/delete-coach';
import { deleteLogEntry } from '../entries/delete-log-entry';
import { saveLogEntry } from '../entries/save-log-entry';
import { searchLogbook } from './search-logbook';

const FIELDS = buildEntry('maintenance', {
  notes: 'Xylophone',
  completedItems: [{ serviceItemId: null, name: 'Quasar' }],
});

let context: TestContext;
let coachId: string;
let entryId: string;
let receipt: AttachmentDraft;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
  receipt = await writeAttachmentDraft(context, { ocrText: 'Zeppelin' });
  entryId = await addEntry(context, coachId, FIELDS, [receipt]);
});

function editEntry(changes: Partial<LogEntryFields>, attachments = [receipt]) {
  return saveLogEntry(context, {
    id: entryId,
    coachId,
    fields: { ...FIELDS, ...changes },
    attachments,
  });
}

async function listResultIds(text: string) {
  return (await searchLogbook(context, text)).flatMap(({ results }) => results.map(({ id }) => id));
}

function listIndexRows() {
  return context.db.query(
    'SELECT rowid FROM entry_search UNION ALL SELECT rowid FROM attachment_search',
  );
}

/** Reads the database file and its write-ahead log. */
function readDatabaseText(): string {
  const directory = path.join(context.services.device.rootDirectory, 'SQLite');
  return fs
    .readdirSync(directory)
    .map((name) => fs.readFileSync(path.join(directory, name), 'latin1'))
    .join('');
}

describe('edits', () => {
  it('finds the new text', async () => {
    await editEntry({ notes: 'Awning' });
    expect(await listResultIds('awning')).toEqual([entryId]);
  });

  it('drops the old text', async () => {
    await editEntry({ notes: 'Awning' });
    expect(await listResultIds('xylophone')).toEqual([]);
  });

  it('drops an unlinked service item', async () => {
    await editEntry({ completedItems: [] });
    expect(await listResultIds('quasar')).toEqual([]);
  });

  it('leaves no text of a removed receipt in the database file', async () => {
    await saveLogEntry(context, { id: entryId, coachId, fields: FIELDS, attachments: [] });
    expect(readDatabaseText().match(/zeppelin/gi)).toBeNull();
  });

  it('moves the entry and its attachment to a changed date', async () => {
    await editEntry({ date: '2026-03-01' });
    expect(await listIndexRows()).toEqual([
      { rowid: 20260301_00000001 },
      { rowid: 20260301_00000001 },
    ]);
  });

  it('finds a renamed attachment', async () => {
    await editEntry({}, [{ ...receipt, fileName: 'Warranty.jpg' }]);
    expect(await listResultIds('warranty')).toEqual([receipt.id]);
  });

  it('drops a removed attachment', async () => {
    await editEntry({}, []);
    expect(await listResultIds('zeppelin')).toEqual([]);
  });

  it('finds text that is recognized after the save', async () => {
    await updateRecognizedText(context.db, receipt.id, 'Inverter');
    expect(await listResultIds('inverter')).toEqual([receipt.id]);
  });

  it('indexes an attachment that is inserted before its entry', async () => {
    const draft = await writeAttachmentDraft(context, { ocrText: 'Inverter' });
    await insertAttachments(context.db, [{ ...draft, parentType: 'entry', parentId: 'late' }]);
    await context.db.runTransaction((tx) =>
      upsertLogEntries(tx, [{ ...FIELDS, id: 'late', coachId, isFromPreviousOwner: false }]),
    );
    expect(await listResultIds('inverter')).toEqual([draft.id]);
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    const draft = await writeAttachmentDraft(context);
    // The repeated id fails the last statement, after the edit and the removal of `receipt`.
    await expect(editEntry({ notes: 'Awning' }, [draft, draft])).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_UNIQUE',
    });
  });

  it('keeps the old file', async () => {
    expect(await context.services.files.list('attachments')).toContain(receipt.filePath);
  });

  it.each(['xylophone', 'zeppelin'])('still finds %s', async (text) => {
    expect(await listResultIds(text)).toHaveLength(1);
  });
});

describe.each([
  ['an entry', () => deleteLogEntry(context, entryId)],
  ['a coach', () => deleteCoach(context, coachId)],
])('deleting %s', (_, deleteRecord) => {
  it('leaves no index row', async () => {
    await deleteRecord();
    expect(await listIndexRows()).toEqual([]);
  });

  it('leaves no file', async () => {
    await deleteRecord();
    expect(await context.services.files.list('attachments')).toEqual([]);
  });

  it('leaves none of its text in the database file', async () => {
    await addEntry(context, await addCoach(context), buildEntry('expense', { notes: 'Awning' }));
    await deleteRecord();
    expect(readDatabaseText().match(/xylophone|quasar|zeppelin/gi)).toBeNull();
  });

  it('keeps the records of another coach searchable', async () => {
    const id = await addEntry(context, await addCoach(context), FIELDS);
    await deleteRecord();
    expect(await listResultIds('xylophone')).toEqual([id]);
  });
});

it('still erases deleted text after a coach was deleted', async () => {
  await deleteCoach(context, await addCoach(context));
  await deleteLogEntry(context, entryId);
  expect(readDatabaseText().match(/xylophone|quasar|zeppelin/gi)).toBeNull();
});

describe('coach documents', () => {
  let manual: AttachmentDraft;

  beforeEach(async () => {
    manual = await writeAttachmentDraft(context, {
      mime: 'application/pdf',
      fileName: 'owners_manual.pdf',
      ocrText: null,
    });
    await addCoachDocument(context, coachId, manual);
  });

  it('finds a PDF by a word of its name', async () => {
    expect(await listResultIds('manual')).toEqual([manual.id]);
  });

  it('removes the file of a deleted document', async () => {
    await deleteCoachDocument(context, manual.id);
    expect(await context.services.files.list('attachments')).toEqual([receipt.filePath]);
  });

  it('drops the documents of a deleted coach', async () => {
    await deleteCoach(context, coachId);
    expect(await listIndexRows()).toEqual([]);
  });
});
