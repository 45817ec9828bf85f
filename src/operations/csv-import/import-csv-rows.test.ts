import { listLogEntries } from '@/db/repos/entries/log-entries';
import { formatCsvHeader, formatCsvRows } from '@/lib/reports/csv-format';
import { createLongTask, TaskCancelledError } from '@/lib/tasks/long-task';
import { buildCompletion, buildEntry, buildFuelEntry } from '@test/builders';
import { DRIVVO_CSV, FUELLY_FUEL_CSV, LUBELOGGER_SERVICE_CSV } from '@test/csv-fixtures';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { importCsvRows, undoCsvImport } from './import-csv-rows';
import { analyzeCsvSource, planCsvImport } from './plan-csv-import';
import { readCsvFile } from './read-csv-file';

const FILL_CSV = 'Date,Odometer (mi),Gallons,Cost\n2026-12-01,12000,40,170\n';
const buildTolls = (rowCount: number) =>
  `Date,Category,Cost\n${'2026-12-01,Tolls,2.50\n'.repeat(rowCount)}`;

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

async function planImport(text: string) {
  const task = createLongTask();
  const uri = context.services.device.writeTemporaryFile(text);
  const source = await readCsvFile(context, { uri, name: 'log.csv', mime: null }, task);
  const analysis = await analyzeCsvSource(context, coachId, source, task);
  return planCsvImport(context, coachId, analysis, analysis.prefilledChoices, task);
}

async function importText(text: string) {
  return importCsvRows(context, await planImport(text), createLongTask());
}

const listEntries = () => listLogEntries(context.db, { coachId });

async function exportLog(hasDetails: boolean) {
  const rows = formatCsvRows(await listEntries(), { unit: 'mi', hasGenerator: true }, hasDetails);
  return formatCsvHeader(hasDetails) + rows;
}

describe('duplicates', () => {
  it('adds nothing when a file is imported twice', async () => {
    await importText(DRIVVO_CSV);

    expect(await importText(DRIVVO_CSV)).toEqual([]);
  });

  it('imports two equal tolls on one day', async () => {
    expect(await importText(buildTolls(2))).toHaveLength(2);
  });

  it('skips one row for each equal entry', async () => {
    await importText(buildTolls(2));

    expect(await planImport(buildTolls(3))).toMatchObject({
      duplicateCount: 2,
      summary: { entryCount: 1 },
    });
  });

  it('imports a row that differs in one field', async () => {
    await importText(FILL_CSV);

    expect(await importText(FILL_CSV.replace(',40,', ',41,'))).toHaveLength(1);
  });

  it('ignores the entries of another coach', async () => {
    await importText(FILL_CSV);
    coachId = await addCoach(context, { name: 'Willow' });

    expect(await importText(FILL_CSV)).toHaveLength(1);
  });

  it('adds nothing when one plan is confirmed twice', async () => {
    const plan = await planImport(FILL_CSV);
    await importCsvRows(context, plan, createLongTask());

    expect(await importCsvRows(context, plan, createLongTask())).toEqual([]);
  });

  it('recognizes a row whose title was linked to a service item', async () => {
    await addServiceItem(context, coachId);
    await importText(LUBELOGGER_SERVICE_CSV);

    expect(await importText(LUBELOGGER_SERVICE_CSV)).toEqual([]);
  });

  it.each([true, false])(
    "adds nothing from the log's own export (hasDetails=%s)",
    async (hasDetails) => {
      await addEntry(context, coachId, buildFuelEntry({ odometer: 10_400, notes: 'One\r\nTwo' }));
      await addEntry(context, coachId, buildCompletion(await addServiceItem(context, coachId)));

      expect(await importText(await exportLog(hasDetails))).toEqual([]);
    },
  );
});

describe('readings', () => {
  it('raises the reading of a motorhome', async () => {
    await importText(FILL_CSV);

    expect(await loadReading(context, coachId)).toBe(12_000);
  });

  it('updates the status of a service item', async () => {
    await addServiceItem(context, coachId, { intervalDistance: 2_000 });

    await importText(FILL_CSV);

    expect((await loadFirstItem(context, coachId)).status).toBe('overdue');
  });

  it('previews the increase', async () => {
    expect((await planImport(FILL_CSV)).readingIncreases).toEqual([
      { meter: 'odometer', previousValue: 10_000, nextValue: 12_000, lineNumber: 2, isJump: false },
    ]);
  });

  it('points out a jump with its line', async () => {
    const { readingIncreases } = await planImport(`${FILL_CSV}2026-12-05,125000,40,170\n`);

    expect(readingIncreases).toMatchObject([{ nextValue: 125_000, lineNumber: 3, isJump: true }]);
  });

  it('previews no increase from the fills of a towable', async () => {
    coachId = await addCoach(context, { isTowable: true });

    expect((await planImport(FILL_CSV)).readingIncreases).toEqual([]);
  });
});

describe('service items', () => {
  it('links an item of the same name in any case', async () => {
    const serviceItemId = await addServiceItem(context, coachId, { name: 'ENGINE OIL' });

    await importText(DRIVVO_CSV);

    const entry = (await listEntries()).find(({ type }) => type === 'maintenance');
    expect(entry?.completedItems).toEqual([{ serviceItemId, name: 'ENGINE OIL' }]);
  });

  it('resets the baseline of the item that a title names', async () => {
    await addServiceItem(context, coachId);

    await importText(LUBELOGGER_SERVICE_CSV);

    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(67_000);
  });
});

it("uses the log's spelling of a category", async () => {
  await addEntry(context, coachId, buildEntry('expense', { category: 'TOLLS' }));

  await importText(buildTolls(1));

  expect((await listEntries()).map(({ category }) => category)).toEqual(['TOLLS', 'TOLLS']);
});

it('prefills the fuel that the coach already uses', async () => {
  await addEntry(context, coachId, buildFuelEntry({ fuelKind: 'diesel' }));

  expect((await planImport(FUELLY_FUEL_CSV)).newRows[0]?.fields.fuelKind).toBe('diesel');
});

it('keeps the order within a day of a newest-first file', async () => {
  await importText('Date,Notes\n2026-12-02,Evening\n2026-12-02,Morning\n2026-12-01,Eve\n');

  expect((await listEntries()).map(({ notes }) => notes)).toEqual(['Eve', 'Morning', 'Evening']);
});

it('adds nothing when it is cancelled after the first batches', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.3 && controller.abort();
  const plan = await planImport(buildTolls(2_000));

  const importing = importCsvRows(
    context,
    plan,
    createLongTask({ signal: controller.signal, onProgress }),
  );

  await expect(importing).rejects.toBeInstanceOf(TaskCancelledError);
  expect(await listEntries()).toEqual([]);
});

describe('undo', () => {
  it('keeps the entries from before the import', async () => {
    const earlierIds = await importText(buildTolls(1));
    const entryIds = await importText(buildTolls(3));

    await undoCsvImport(context, coachId, entryIds, createLongTask());

    expect((await listEntries()).map(({ id }) => id)).toEqual(earlierIds);
  });

  it('lowers an estimated baseline that copied the imported reading', async () => {
    const entryIds = await importText(FILL_CSV);
    await addServiceItem(context, coachId, { lastDoneOdometer: 12_000, isBaselineEstimated: true });

    await undoCsvImport(context, coachId, entryIds, createLongTask());

    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(15_000);
  });

  it('restores the reading', async () => {
    await undoCsvImport(context, coachId, await importText(FILL_CSV), createLongTask());

    expect(await loadReading(context, coachId)).toBe(10_000);
  });
});
