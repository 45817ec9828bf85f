import { findLogEntry } from '@/db/repos/entries/log-entries';
import { buildCoach, buildEntry, buildFuelEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  writeAttachmentDraft,
  type TestContext,
} from '@test/test-logbook';

import { deleteCoach } from './delete-coach';
import { saveCoach } from './save-coach';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { odometer: 50_000 });
});

describe('changing the unit to km', () => {
  const changeUnit = (shouldConvertDistances: boolean) =>
    saveCoach(context, { id: coachId, fields: buildCoach({ unit: 'km' }), shouldConvertDistances });

  it.each([
    [true, 80_467.2],
    [false, 50_000],
  ])(
    'with shouldConvertDistances=%s leaves the odometer at %d',
    async (shouldConvert, expected) => {
      await changeUnit(shouldConvert);
      expect(await loadReading(context, coachId)).toBe(expected);
    },
  );

  it('converts intervals, thresholds and baselines', async () => {
    await addServiceItem(context, coachId);
    await changeUnit(true);
    expect((await loadFirstItem(context, coachId)).item).toMatchObject({
      intervalDistance: 8_046.7,
      soonDistance: 804.7,
      lastDoneOdometer: 16_093.4,
    });
  });

  it('converts the odometer of entries and leaves their hours', async () => {
    const entryId = await addEntry(
      context,
      coachId,
      buildEntry('maintenance', { odometer: 1_000, genHours: 50 }),
    );
    await changeUnit(true);
    expect(await findLogEntry(context.db, entryId)).toMatchObject({
      odometer: 1_609.3,
      genHours: 50,
    });
  });
});

describe('a towable', () => {
  const setTowable = (isTowable: boolean) =>
    saveCoach(context, { id: coachId, fields: buildCoach({ isTowable }) });

  it("does not move with the tow vehicle's odometer", async () => {
    await setTowable(true);
    await addEntry(context, coachId, buildFuelEntry({ odometer: 90_000 }));
    expect(await loadReading(context, coachId)).toBe(50_000);
  });

  it('stops counting the fuel entries from before the switch', async () => {
    await addEntry(context, coachId, buildFuelEntry({ odometer: 90_000 }));
    await setTowable(true);
    expect(await loadReading(context, coachId)).toBe(50_000);
  });

  it('counts its fuel entries again when switched back', async () => {
    await setTowable(true);
    await addEntry(context, coachId, buildFuelEntry({ odometer: 90_000 }));
    await setTowable(false);
    expect(await loadReading(context, coachId)).toBe(90_000);
  });
});

describe('deleting a coach', () => {
  beforeEach(async () => {
    await addServiceItem(context, coachId);
    await addEntry(context, coachId, buildFuelEntry({ odometer: 50_100 }), [
      await writeAttachmentDraft(context),
    ]);
  });

  it.each(['service_items', 'log_entries', 'readings', 'attachments'])(
    'empties %s',
    async (table) => {
      await deleteCoach(context, coachId);
      expect(await context.db.query(`SELECT * FROM ${table}`)).toEqual([]);
    },
  );

  it("removes its files and keeps another coach's", async () => {
    const otherReceipt = await writeAttachmentDraft(context);
    await addEntry(context, await addCoach(context), buildFuelEntry(), [otherReceipt]);
    await deleteCoach(context, coachId);
    expect(await context.services.files.list('attachments')).toEqual([otherReceipt.filePath]);
  });
});
