import { getCoach } from '@/db/repos/coaches';
import { addDays } from '@/lib/dates/calendar-date';
import type { HistoryOptions } from '@/lib/pdf-history/service-history';
import type { AttachmentDraft } from '@/lib/records/attachment';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { createLongTask } from '@/lib/tasks/long-task';
import { buildEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { replaceMeter } from '../readings/replace-meter';
import { exportPdfHistory } from './export-pdf-history';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { vin: '4UZACJDT5MCMX1234', genHours: 1_240 });
});

function addMaintenance(fields: Partial<LogEntryFields>, attachments: AttachmentDraft[] = []) {
  return addEntry(context, coachId, buildEntry('maintenance', fields), attachments);
}

async function exportHtml(overrides: Partial<HistoryOptions> = {}) {
  const options = { hasCosts: false, hasNotes: false, hasReceipts: false, ...overrides };
  await exportPdfHistory(context, await getCoach(context.db, coachId), options, createLongTask());
  return context.services.device.printedHtml.join('');
}

/** Resolves to the text that a reader sees. */
async function exportText(overrides: Partial<HistoryOptions> = {}) {
  const [, body = ''] = (await exportHtml(overrides)).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

it('states the VIN and the current readings', async () => {
  expect(await exportText()).toContain(
    'VIN 4UZACJDT5MCMX1234 Odometer 10,000 mi As of Jan 10, 2027 Generator hours 1,240 h',
  );
});

it('states the status of a service item', async () => {
  await addServiceItem(context, coachId, { lastDoneOdometer: 4_000 });
  expect(await exportText()).toContain('Engine oil Jan 5, 2026 Every 5,000 mi 9,000 mi Overdue');
});

it('does not present an estimated baseline as work done', async () => {
  await addServiceItem(context, coachId, { isBaselineEstimated: true });
  expect(await exportText()).toContain('Engine oil Not recorded Counted from Jan 5, 2026');
});

it('lists maintenance in date order', async () => {
  await addMaintenance({ date: '2026-06-01', title: 'Tires', vendor: 'Mesa', odometer: 9_000 });
  await addMaintenance({ date: '2026-02-01', title: 'Brakes' });
  expect(await exportText()).toContain('Feb 1, 2026 Brakes Jun 1, 2026 Tires Mesa 9,000 mi');
});

it('escapes markup in a vendor name', async () => {
  await addMaintenance({ vendor: '<script>alert(1)</script>' });
  expect(await exportHtml()).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
});

it('omits costs, notes and receipts by default', async () => {
  await addMaintenance({ costMinor: 58_999, notes: 'Private' }, [
    await writeAttachmentDraft(context),
  ]);
  expect(await exportHtml()).not.toMatch(/589\.99|Private|<img/);
});

it('includes notes on request', async () => {
  await addMaintenance({ notes: 'Synthetic 15W-40' });
  expect(await exportText({ hasNotes: true })).toContain('Synthetic 15W-40');
});

it('totals each currency separately', async () => {
  await addMaintenance({ costMinor: 58_999 });
  await addMaintenance({ costMinor: 8_000, currency: 'CAD' });
  expect(await exportText({ hasCosts: true })).toContain('Total $589.99 + CA$80.00');
});

it.each(['campground', 'restaurant', 'fuel', 'expense'] as const)(
  'never includes a %s entry or its receipt',
  async (type) => {
    const fields = buildEntry(type, { placeName: 'Private', notes: 'Private' });
    await addEntry(context, coachId, fields, [await writeAttachmentDraft(context)]);

    const documentHtml = await exportHtml({ hasCosts: true, hasNotes: true, hasReceipts: true });

    expect(documentHtml).not.toMatch(/Private|<img/);
  },
);

it('omits hours for a coach without a generator', async () => {
  coachId = await addCoach(context, { hasGenerator: false });
  await addMaintenance({ genHours: 77 });
  expect(await exportText()).not.toMatch(/Generator|\d h/);
});

describe('with a replaced meter', () => {
  beforeEach(() =>
    replaceMeter(context, {
      coachId,
      meter: 'genHours',
      date: '2027-01-10',
      oldMeterValue: 1_240,
      newMeterValue: 0,
      value: 15,
    }),
  );

  it('states the replacement', async () => {
    expect(await exportText()).toContain(
      'The generator hour meter was replaced on Jan 10, 2027. The old meter read 1,240 h, and the new one started at 0 h.',
    );
  });

  it('states the total of both meters', async () => {
    expect(await exportText()).toContain('1,255 h with earlier meters');
  });

  it('marks a reading of the old meter', async () => {
    await addMaintenance({ date: '2026-11-01', genHours: 1_200 });
    expect(await exportText()).toContain('1,200 h Old meter');
  });
});

describe('with receipts', () => {
  async function addPhotographedEntries(entryCount: number) {
    for (let index = 0; index < entryCount; index++) {
      const date = addDays('2026-01-01', index);
      await addMaintenance({ date }, [await writeAttachmentDraft(context)]);
    }
  }

  it('embeds at most 40 photos', async () => {
    await addPhotographedEntries(42);
    expect((await exportHtml({ hasReceipts: true })).match(/<img/g)).toHaveLength(40);
  });

  it('states the limit, and keeps the latest photos', async () => {
    await addPhotographedEntries(42);
    expect(await exportText({ hasReceipts: true })).toContain(
      'limited to the latest 40 of 42 receipt photos. Jan 3, 2026',
    );
  });

  it('states that a photo could not be read', async () => {
    await addMaintenance({}, [await writeAttachmentDraft(context, { bytes: new Uint8Array(4) })]);
    expect(await exportText({ hasReceipts: true })).toContain('1 photo could not be read.');
  });

  it('counts the PDF receipts that it cannot embed', async () => {
    await addMaintenance({}, [await writeAttachmentDraft(context, { mime: 'application/pdf' })]);
    expect(await exportText({ hasReceipts: true })).toContain('1 PDF receipt, not shown here');
  });
});
