import fs from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';

import { getCoach } from '@/db/repos/coaches';
import { addDays } from '@/lib/dates/calendar-date';
import { ALL_TIME } from '@/lib/dates/date-range';
import type { Coach } from '@/lib/records/coach';
import { ENTRY_TYPES, type LogEntryFields } from '@/lib/records/log-entry';
import type { ReportFilter } from '@/lib/reports/report';
import { createLongTask, TaskCancelledError } from '@/lib/tasks/long-task';
import { buildEntry } from '@test/builders';
import { addCoach, openTestLogbook, type TestContext } from '@test/test-logbook';

import { insertLogEntries } from '../entries/insert-log-entries';
import { exportCsv } from './export-csv';
import { loadReport } from './load-report';

const NO_FILTER: ReportFilter = { range: ALL_TIME, categoryKeys: [] };

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

async function addCoachWithEntries(entries: LogEntryFields[]) {
  const coach = await getCoach(context.db, await addCoach(context));
  const records = entries.map((fields) => ({
    ...fields,
    id: context.services.crypto.createId(),
    coachId: coach.id,
    isFromPreviousOwner: false,
  }));
  await insertLogEntries(context.db, coach, records);
  return coach;
}

function exportFile(coach: Coach, filter: ReportFilter, task = createLongTask()) {
  return exportCsv(context, coach, { ...filter, hasDetails: false }, task);
}

async function exportRows(coach: Coach, filter: ReportFilter) {
  const { path } = await exportFile(coach, filter);
  const text = fs.readFileSync(new URL(context.services.files.getUri(path)), 'utf8');
  type Row = Record<'category' | 'cost' | 'currency' | 'notes', string>;
  return Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
}

it('names the file after the coach and the range', async () => {
  const range = { from: '2026-03-01', to: '2026-03-31' };
  const { path } = await exportFile(await addCoachWithEntries([]), { range, categoryKeys: [] });
  expect(path).toMatch(/\/Juniper log 2026-03-01 to 2026-03-31\.csv$/);
});

it('writes each entry once and in order across batches', async () => {
  const notes = Array.from({ length: 1_200 }, (_, index) => `Entry ${index}`);
  const coach = await addCoachWithEntries(
    notes.map((text, index) =>
      buildEntry('expense', { notes: text, date: index < 700 ? '2026-03-01' : '2026-03-02' }),
    ),
  );

  expect((await exportRows(coach, NO_FILTER)).map((row) => row.notes)).toEqual(notes);
});

it('leaves no file after a cancellation', async () => {
  const coach = await addCoachWithEntries([buildEntry('expense')]);
  const task = createLongTask({ signal: AbortSignal.abort() });

  await expect(exportFile(coach, NO_FILTER, task)).rejects.toThrow(TaskCancelledError);

  expect(await context.services.files.list('exports')).toEqual([]);
});

it('has a cost column that adds up to the category totals for any range and filter', async () => {
  const date = fc.nat(90).map((dayCount) => addDays('2026-12-01', -dayCount));
  const entry = fc.record({
    type: fc.constantFrom(...ENTRY_TYPES),
    date,
    category: fc.constantFrom('Fuel', 'FUEL', 'Tolls', 'Café, bar'),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    costMinor: fc.nat(),
  });
  const filter = fc.record({
    range: fc.record({ from: fc.option(date), to: fc.option(date) }),
    categoryKeys: fc.subarray(['fuel', 'tolls', 'café, bar']),
  });
  const entries = fc.array(entry, { maxLength: 40, size: 'max' });

  const property = fc.asyncProperty(entries, filter, async (fieldsList, reportFilter) => {
    const coach = await addCoachWithEntries(
      fieldsList.map((fields) => buildEntry(fields.type, fields)),
    );

    const csvTotals = new Map<string, number>();
    for (const { category, currency, cost } of await exportRows(coach, reportFilter)) {
      const key = `${category.toLowerCase()} ${currency}`;
      csvTotals.set(key, (csvTotals.get(key) ?? 0) + Number(cost.replace('.', '')));
    }

    const { spendings } = await loadReport(context.db, coach, reportFilter);
    const reportTotals = spendings
      .flatMap(({ categories }) => categories)
      .map(
        ({ categoryKey, currency, costMinor }) =>
          [`${categoryKey} ${currency}`, costMinor] as const,
      );
    expect(new Map(reportTotals)).toEqual(csvTotals);
  });
  await fc.assert(property, { seed: 4 });
});
