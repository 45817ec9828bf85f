import { getCoach } from '@/db/repos/coaches';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildEntry, TODAY } from '@test/builders';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';

import { loadDashboard } from './load-dashboard';

async function loadMonthSpend(entries: Partial<LogEntryFields>[]) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  for (const fields of entries) await addEntry(context, coachId, buildEntry('expense', fields));
  return (await loadDashboard(context.db, await getCoach(context.db, coachId), TODAY)).monthSpend;
}

it('sums the spend from the first of the month to today', async () => {
  const monthSpend = await loadMonthSpend([
    { date: '2026-12-31', costMinor: 1 },
    { date: '2027-01-01', costMinor: 20 },
    { date: '2027-01-10', costMinor: 300 },
    { date: '2027-01-11', costMinor: 4_000 },
  ]);

  expect(monthSpend).toMatchObject({ entryCount: 2, totals: [{ costMinor: 320 }] });
});

it('keeps one total for each currency', async () => {
  const monthSpend = await loadMonthSpend([
    { costMinor: 100 },
    { costMinor: 200 },
    { costMinor: 8_000, currency: 'CAD' },
  ]);

  expect(monthSpend.totals).toMatchObject([
    { currency: 'USD', costMinor: 300 },
    { currency: 'CAD', costMinor: 8_000 },
  ]);
});
