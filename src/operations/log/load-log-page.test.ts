import { getCoach } from '@/db/repos/coaches';
import type { LogCursor } from '@/db/repos/entries/log-pages';
import { EMPTY_LOG_FILTER, type LogFilter } from '@/lib/log/log-filter';
import { formatLogCounts, toLogItems } from '@/lib/log/log-items';
import { formatTotals } from '@/lib/money';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { importEntries } from '@test/import-entries';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';

import { deleteCoach } from '../coaches/delete-coach';
import { deleteLogEntry } from '../entries/delete-log-entry';
import { saveLogEntry } from '../entries/save-log-entry';
import { loadLogCounts, loadLogPage, type LogPage } from './load-log-page';

async function createLog(entries: LogEntryFields[]) {
  const context = await openTestLogbook();
  const coach = await getCoach(context.db, await addCoach(context));
  await importEntries(context, coach.id, entries);

  async function loadPages(criteria: Partial<LogFilter> = {}) {
    const pages: LogPage[] = [];
    let cursor: LogCursor | null = null;
    do {
      const page: LogPage = await loadLogPage(
        context.db,
        coach,
        { ...EMPTY_LOG_FILTER, ...criteria },
        cursor,
      );
      pages.push(page);
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  }

  return {
    context,
    coachId: coach.id,
    loadPages,
    loadIds: async (criteria?: Partial<LogFilter>) =>
      (await loadPages(criteria)).flatMap((page) => page.entries.map(({ id }) => id)),
    loadHeadings: async (criteria?: Partial<LogFilter>) =>
      toLogItems(await loadPages(criteria)).flatMap((item) =>
        item.kind === 'month' ? `${item.title} ${formatTotals(item.totals, 'en-US')}` : [],
      ),
    loadCountText: async (criteria: Partial<LogFilter> = {}) =>
      formatLogCounts(
        await loadLogCounts(context.db, coach.id, { ...EMPTY_LOG_FILTER, ...criteria }),
        'en-US',
      ),
  };
}

const buildTolls = (entryCount: number) =>
  Array.from({ length: entryCount }, () =>
    buildEntry('expense', { title: 'Toll', costMinor: 100 }),
  );

const MIXED_ENTRIES = [
  buildEntry('expense', { date: '2026-03-01', costMinor: 100, category: 'Tolls' }),
  buildEntry('restaurant', { date: '2026-03-15', costMinor: 2_000, placeName: 'Casa Lucía' }),
  buildEntry('expense', { date: '2026-03-31', costMinor: 30_000, notes: 'New o-ring near Lucia' }),
  buildEntry('expense', { date: '2026-04-01', costMinor: 400_000, category: 'Tolls' }),
];

describe('pages', () => {
  it('lists the newest date first, and within a date the latest saved', async () => {
    const log = await createLog(
      ['2026-05-01', '2026-06-01', '2026-05-01'].map((date) => buildEntry('expense', { date })),
    );
    expect(await log.loadIds()).toEqual(['1', '2', '0']);
  });

  it.each([{}, { text: 'toll' }])(
    'lists each entry of one date once across pages, with filter %j',
    async (criteria) => {
      const ids = await (await createLog(buildTolls(120))).loadIds(criteria);
      expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
    },
  );

  it('ends without an empty page after a full one', async () => {
    expect(await (await createLog(buildTolls(50))).loadPages()).toHaveLength(1);
  });

  it.each([{}, { text: 'toll' }])(
    "leaves out another coach's entries, with filter %j",
    async (criteria) => {
      const log = await createLog(buildTolls(1));
      await addEntry(
        log.context,
        await addCoach(log.context),
        buildEntry('expense', { title: 'Toll' }),
      );
      expect(await log.loadIds(criteria)).toEqual(['0']);
    },
  );

  it.each<[Partial<LogFilter>, string[]]>([
    [{ type: 'restaurant' }, ['1']],
    [{ category: 'TOLLS' }, ['3', '0']],
    [{ range: { from: '2026-03-15', to: '2026-03-31' } }, ['2', '1']],
    [{ text: 'luc' }, ['2', '1']],
    [{ text: 'luc', type: 'expense' }, ['2']],
    [{ text: 'luc', range: { from: '2026-03-15', to: '2026-03-15' } }, ['1']],
    [{ text: 'o-ring' }, ['2']],
    [{ text: '5" AND %' }, []],
  ])('filters by %j', async (criteria, expectedIds) => {
    expect(await (await createLog(MIXED_ENTRIES)).loadIds(criteria)).toEqual(expectedIds);
  });

  it('gives a fill the economy of a segment that opens outside the filter', async () => {
    const log = await createLog([
      buildFuelEntry({ date: '2026-12-20', odometer: 10_000 }),
      buildFuelEntry({ date: '2027-01-05', odometer: 10_400 }),
    ]);
    const [page] = await log.loadPages({ range: { from: '2027-01-01', to: null } });
    expect(page?.economies['1']?.economy).toBe(10);
  });
});

describe('month headings', () => {
  it('totals the whole month on its first page', async () => {
    const [firstPage] = await (await createLog(buildTolls(120))).loadPages();
    expect(firstPage?.monthlyTotals).toEqual([
      { month: '2027-01', currency: 'USD', costMinor: 12_000 },
    ]);
  });

  it('shows one heading for a month that spans pages', async () => {
    expect(await (await createLog(buildTolls(120))).loadHeadings()).toEqual([
      'January 2027 $120.00',
    ]);
  });

  it.each<[Partial<LogFilter>, string[]]>([
    [{}, ['April 2026 $4,000.00', 'March 2026 $321.00']],
    [{ type: 'restaurant' }, ['March 2026 $20.00']],
    [{ text: 'lucia' }, ['March 2026 $320.00']],
    [{ range: { from: '2026-03-02', to: '2026-03-30' } }, ['March 2026 $20.00']],
  ])('totals only the entries that match %j', async (criteria, expectedHeadings) => {
    expect(await (await createLog(MIXED_ENTRIES)).loadHeadings(criteria)).toEqual(expectedHeadings);
  });

  it('never adds amounts in different currencies', async () => {
    const log = await createLog([
      ...buildTolls(2),
      buildEntry('expense', { costMinor: 8_000, currency: 'CAD' }),
    ]);
    expect(await log.loadHeadings()).toEqual(['January 2027 $2.00 + CA$80.00']);
  });
});

describe('the entry count', () => {
  it.each<[Partial<LogFilter>, string]>([
    [{}, '4 entries'],
    [{ type: 'expense' }, '3 of 4 entries'],
    [{ type: 'fuel' }, '0 of 4 entries'],
    [{ category: 'tolls' }, '2 of 4 entries'],
    [{ text: 'casa' }, '1 of 4 entries'],
    [{ range: { from: '2026-04-01', to: null } }, '1 of 4 entries'],
  ])('with filter %j is "%s"', async (criteria, expectedText) => {
    expect(await (await createLog(MIXED_ENTRIES)).loadCountText(criteria)).toBe(expectedText);
  });

  it('stops at 1,000 for a text filter', async () => {
    expect(await (await createLog(buildTolls(1_002))).loadCountText({ text: 'toll' })).toBe(
      '1,000+ of 1,002 entries',
    );
  });

  it('follows a deletion', async () => {
    const log = await createLog(buildTolls(2));
    await deleteLogEntry(log.context, '0');
    expect(await log.loadCountText()).toBe('1 entry');
  });

  it('follows a change of category', async () => {
    const log = await createLog(MIXED_ENTRIES);
    const fields = buildEntry('expense', { category: 'Laundry' });
    await saveLogEntry(log.context, { id: '0', coachId: log.coachId, fields, attachments: [] });
    expect(await log.loadCountText({ category: 'Tolls' })).toBe('1 of 4 entries');
  });

  it('leaves no category name behind a deleted coach', async () => {
    const log = await createLog(MIXED_ENTRIES);
    await deleteCoach(log.context, log.coachId);
    expect(await log.context.db.query('SELECT * FROM entry_counts')).toEqual([]);
  });
});
