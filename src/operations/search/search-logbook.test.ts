import fc from 'fast-check';

import { insertAttachments } from '@/db/repos/attachments/attachments';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { MATCH_END, MATCH_START } from '@/lib/search/marked-text';
import { buildEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { searchLogbook, type ExtraPageCounts } from './search-logbook';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

const addExpense = (fields: Partial<LogEntryFields>) =>
  addEntry(context, coachId, buildEntry('expense', fields));

async function listResults(text: string, extraPageCounts?: ExtraPageCounts) {
  return (await searchLogbook(context, text, extraPageCounts)).flatMap(({ results }) => results);
}

const listResultIds = async (text: string) => (await listResults(text)).map(({ id }) => id);

describe('matching', () => {
  it.each([
    ['INVERTER', 'inverter'],
    ['lucia', 'Casa Lucía'],
    ['crème', 'Creme brulee'],
    ['inver', 'Inverter replaced'],
    ['fuse inverter', 'Inverter and a new fuse'],
    ['o-ring', 'New O-ring for the pump'],
    ['4.25', 'Diesel at 4.25'],
    ['5"', 'A 5" hose'],
    ['AND', 'Wash and wax'],
    ['bed & breakfast', 'Bed & Breakfast'],
    ['Miner’s', "The Miner's Table"],
  ])('finds %s in %s', async (text, notes) => {
    const id = await addExpense({ notes });
    expect(await listResultIds(text)).toEqual([id]);
  });

  it.each(['verter', 'inverter fuse', 'inverter OR fuse', 'notes:inverter', '%', '*', '"', ' '])(
    'does not find "Inverter replaced" by %s',
    async (text) => {
      await addExpense({ notes: 'Inverter replaced' });
      expect(await listResultIds(text)).toEqual([]);
    },
  );

  it('accepts any typed text', async () => {
    await addExpense({ notes: 'Inverter replaced' });
    const syntax = fc.constantFrom(...'"*^():-+{},\'\\ \0a', 'NEAR', 'NOT');
    const texts = fc.oneof(fc.string({ unit: syntax }), fc.string({ unit: 'binary' }));
    await fc.assert(
      fc.asyncProperty(texts, async (text) => void (await listResults(text))),
      { seed: 1 },
    );
  });

  it.each([
    { title: 'Zephyr' },
    { placeName: 'Zephyr' },
    { vendor: 'Zephyr' },
    { category: 'Zephyr' },
    { locationText: 'Zephyr' },
    { completedItems: [{ serviceItemId: null, name: 'Zephyr' }] },
  ])('finds an entry by %j', async (fields) => {
    const id = await addEntry(context, coachId, buildEntry('maintenance', fields));
    expect(await listResultIds('zephyr')).toEqual([id]);
  });

  it('finds the entries of every coach', async () => {
    const id = await addEntry(
      context,
      await addCoach(context),
      buildEntry('expense', { notes: 'Awning' }),
    );
    expect(await listResultIds('awning')).toEqual([id]);
  });

  it('marks the match in an excerpt of long notes', async () => {
    await addExpense({ notes: `${'word '.repeat(40)}inverter${' word'.repeat(40)}` });
    const [result] = await listResults('inver');
    expect(result).toMatchObject({
      entry: { notes: `…word word word ${MATCH_START}inverter${MATCH_END} word word word word…` },
    });
  });
});

describe('order and paging', () => {
  it('lists entries by date and not by the order of saving', async () => {
    const juneId = await addExpense({ notes: 'Toll', date: '2026-06-01' });
    const decemberId = await addExpense({ notes: 'Toll', date: '2026-12-01' });
    const marchId = await addExpense({ notes: 'Toll', date: '2026-03-01' });
    expect(await listResultIds('toll')).toEqual([decemberId, juneId, marchId]);
  });

  it('lists attachments by the date of their entry', async () => {
    const newer = await writeAttachmentDraft(context, { ocrText: 'fuse' });
    const older = await writeAttachmentDraft(context, { ocrText: 'fuse' });
    await addEntry(context, coachId, buildEntry('expense', { date: '2026-12-01' }), [newer]);
    await addEntry(context, coachId, buildEntry('expense', { date: '2026-03-01' }), [older]);
    expect(await listResultIds('fuse')).toEqual([newer.id, older.id]);
  });

  describe('with 50 matches', () => {
    beforeEach(async () => {
      for (let index = 0; index < 50; index++) await addExpense({ notes: 'Toll' });
    });

    it('counts the matches beyond the first page', async () => {
      const [entries] = await searchLogbook(context, 'toll');
      expect(entries).toMatchObject({ matchCount: 50, results: { length: 5 } });
    });

    it('reaches every match with more pages', async () => {
      expect(await listResults('toll', { entries: 2 })).toHaveLength(50);
    });
  });
});

describe('wallet and contacts', () => {
  beforeEach(async () => {
    await context.db.execute(`
      INSERT INTO wallet_items (id, kind, title, number, phone, notes)
      VALUES ('card', 'card', 'Fuel discount', '70047765', '8005550142', 'PIN 9182');
      INSERT INTO contacts (id, name, company, notes) VALUES ('contact', 'Ana Ruiz', 'Solar Works', '');
    `);
    const photo = await writeAttachmentDraft(context, {
      fileName: 'Front.jpg',
      ocrText: 'VALID THRU',
    });
    await insertAttachments(context.db, [{ ...photo, parentType: 'wallet', parentId: 'card' }]);
  });

  it('finds a contact by company', async () => {
    expect(await listResultIds('solar')).toEqual(['contact']);
  });

  it('finds a wallet item by title', async () => {
    expect(await listResultIds('discount')).toEqual(['card']);
  });

  it.each(['70047765', '8005550142', '9182', 'front', 'valid'])(
    'finds no wallet item by %s',
    async (text) => {
      expect(await listResultIds(text)).toEqual([]);
    },
  );
});
