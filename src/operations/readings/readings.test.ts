import { findLogEntry } from '@/db/repos/entries/log-entries';
import { listMeterEvents } from '@/db/repos/readings/readings';
import type { LogEntryFields } from '@/lib/records/log-entry';
import { buildCompletion, buildFuelEntry, buildServiceItem } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { deleteLogEntry, previewLogEntryDeletion } from '../entries/delete-log-entry';
import { previewLogEntry, saveLogEntry } from '../entries/save-log-entry';
import { saveServiceItem } from '../service/save-service-item';
import { deleteReading } from './delete-reading';
import { previewReadingUpdate, updateReading } from './update-reading';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { odometer: 42_000 });
});

const setOdometer = (value: number) =>
  updateReading(context, { coachId, meter: 'odometer', value });
const previewOdometer = (value: number) =>
  previewReadingUpdate(context, { coachId, meter: 'odometer', value });

it('keeps the current reading when an entry has a lower one', async () => {
  await addEntry(context, coachId, buildFuelEntry({ odometer: 41_000 }));
  expect(await loadReading(context, coachId)).toBe(42_000);
});

it.each([
  ['mi', 'odometer', 10_000, undefined],
  ['mi', 'odometer', 10_000.1, 'jump'],
  ['km', 'odometer', 16_000, undefined],
  ['km', 'odometer', 16_000.1, 'jump'],
  ['mi', 'genHours', 1_000, undefined],
  ['mi', 'genHours', 1_000.1, 'jump'],
] as const)(
  'on a coach in %s, classifies %s rising by %d as %s',
  async (unit, meter, value, expected) => {
    const id = await addCoach(context, { unit, odometer: 0, genHours: 0 });
    expect((await previewReadingUpdate(context, { coachId: id, meter, value }))?.kind).toBe(
      expected,
    );
  },
);

describe('after a fill is mistyped as 425,000', () => {
  let entryId: string;
  const buildEdit = (overrides: Partial<LogEntryFields>) => ({
    id: entryId,
    coachId,
    fields: buildFuelEntry(overrides),
    attachments: [],
  });

  beforeEach(async () => {
    entryId = await addEntry(context, coachId, buildFuelEntry({ odometer: 425_000 }));
  });

  it('editing it to 42,500 leaves the reading at 42,500', async () => {
    await saveLogEntry(context, buildEdit({ odometer: 42_500 }));
    expect(await loadReading(context, coachId)).toBe(42_500);
  });

  it('the edit asks for confirmation', async () => {
    const { readingChanges } = await previewLogEntry(context, buildEdit({ odometer: 42_500 }));
    expect(readingChanges).toEqual([
      { meter: 'odometer', kind: 'decrease', previousValue: 425_000, nextValue: 42_500 },
    ]);
  });

  it('deleting it restores the earlier reading', async () => {
    await deleteLogEntry(context, entryId);
    expect(await loadReading(context, coachId)).toBe(42_000);
  });

  it('previewing the deletion changes nothing', async () => {
    await previewLogEntryDeletion(context, { id: entryId });
    expect(await loadReading(context, coachId)).toBe(425_000);
  });

  it('a correction counts the entries and items that it affects', async () => {
    await addServiceItem(context, coachId, { lastDoneOdometer: 425_000 });
    await addServiceItem(context, coachId, { lastDoneOdometer: 40_000 });
    expect(await previewOdometer(42_500)).toMatchObject({
      kind: 'decrease',
      entryCount: 1,
      itemCount: 1,
    });
  });

  describe('and corrected to 42,500', () => {
    beforeEach(() => setOdometer(42_500));

    it('the correction is the current reading', async () => {
      expect(await loadReading(context, coachId)).toBe(42_500);
    });

    it('the entry keeps its value and is flagged', async () => {
      expect(await findLogEntry(context.db, entryId)).toMatchObject({
        odometer: 425_000,
        isOdometerCorrected: true,
      });
    });

    it('a later, higher reading counts', async () => {
      await addEntry(context, coachId, buildFuelEntry({ odometer: 43_000 }));
      expect(await loadReading(context, coachId)).toBe(43_000);
    });

    it('editing only the notes does not bring the value back', async () => {
      await saveLogEntry(context, buildEdit({ odometer: 425_000, notes: 'Pump 4' }));
      expect(await loadReading(context, coachId)).toBe(42_500);
    });

    it('editing the odometer makes it count again', async () => {
      await saveLogEntry(context, buildEdit({ odometer: 42_600 }));
      expect(await loadReading(context, coachId)).toBe(42_600);
    });

    it('deleting the correction brings the value back', async () => {
      const [correction] = await listMeterEvents(context.db, coachId, 'odometer');
      await deleteReading(context, correction!.sequence);
      expect(await loadReading(context, coachId)).toBe(425_000);
    });
  });
});

describe('baselines after a correction to 40,000', () => {
  it('lowers and flags a typed baseline above it', async () => {
    await addServiceItem(context, coachId, { lastDoneOdometer: 42_000 });
    await setOdometer(40_000);
    expect((await loadFirstItem(context, coachId)).baseline).toMatchObject({
      lastDoneOdometer: 40_000,
      correctedMeters: ['odometer'],
    });
  });

  it('keeps the baseline lowered when the item is only renamed', async () => {
    const id = await addServiceItem(context, coachId, { lastDoneOdometer: 42_000 });
    await setOdometer(40_000);
    await saveServiceItem(context, {
      id,
      coachId,
      fields: buildServiceItem({ name: 'Oil', lastDoneOdometer: 42_000 }),
    });
    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(45_000);
  });

  it('leaves a baseline that is typed afterwards', async () => {
    await setOdometer(40_000);
    await setOdometer(44_000);
    await addServiceItem(context, coachId, { lastDoneOdometer: 43_000 });
    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(48_000);
  });

  it('ignores the corrected reading of a linked entry', async () => {
    const itemId = await addServiceItem(context, coachId, { lastDoneOdometer: 38_000 });
    await addEntry(context, coachId, buildCompletion(itemId, { odometer: 42_000 }));
    await setOdometer(40_000);
    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(43_000);
  });
});
