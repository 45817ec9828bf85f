import { findCurrentReading } from '@/db/repos/readings/readings';
import { listBaselineWarnings } from '@/lib/service/baseline-warnings';
import { buildCoach, buildFuelEntry, TODAY } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { saveCoach } from '../coaches/save-coach';
import { deleteLogEntry } from '../entries/delete-log-entry';
import { saveLogEntry } from '../entries/save-log-entry';
import { deleteReading } from '../readings/delete-reading';
import { replaceMeter } from '../readings/replace-meter';
import { updateReading } from '../readings/update-reading';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { odometer: 42_000 });
});

const addItemAt = (lastDoneOdometer: number, isBaselineEstimated = true) =>
  addServiceItem(context, coachId, { lastDoneDate: TODAY, lastDoneOdometer, isBaselineEstimated });
const setOdometer = (value: number) =>
  updateReading(context, { coachId, meter: 'odometer', value });
const loadNextDistance = async () => (await loadFirstItem(context, coachId)).nextDistance;

async function deleteCurrentReading() {
  const current = await findCurrentReading(context.db, coachId, 'odometer');
  await deleteReading(context, current!.sequence);
}

describe('a 5,000 mi item estimated from a fill that was mistyped as 425,000', () => {
  let entryId: string;

  beforeEach(async () => {
    entryId = await addEntry(context, coachId, buildFuelEntry({ odometer: 425_000 }));
    await addItemAt(425_000);
  });

  it('counts from the edited fill', async () => {
    const fields = buildFuelEntry({ odometer: 42_500 });
    await saveLogEntry(context, { id: entryId, coachId, fields, attachments: [] });
    expect(await loadNextDistance()).toBe(47_500);
  });

  it('counts from the earlier reading once the fill is deleted', async () => {
    await deleteLogEntry(context, entryId);
    expect(await loadNextDistance()).toBe(47_000);
  });

  it("counts from the trailer's distance once the coach is a towable", async () => {
    await saveCoach(context, { id: coachId, fields: buildCoach({ isTowable: true }) });
    expect(await loadNextDistance()).toBe(47_000);
  });

  it('returns to 425,000 when a correction is deleted', async () => {
    await setOdometer(42_500);
    await deleteCurrentReading();
    expect(await loadNextDistance()).toBe(430_000);
  });
});

it('counts from the next reading after the only one was deleted', async () => {
  await addItemAt(42_000);
  await deleteCurrentReading();
  await setOdometer(4_200);
  expect(await loadNextDistance()).toBe(9_200);
});

it('lowers an estimate on a replacement meter', async () => {
  await replaceMeter(context, {
    coachId,
    meter: 'odometer',
    date: TODAY,
    oldMeterValue: 42_000,
    newMeterValue: 0,
    value: 100,
  });
  await setOdometer(1_000);
  await addItemAt(1_000);
  await deleteCurrentReading();
  expect(await loadNextDistance()).toBe(5_100);
});

it('never lowers an estimate below 0', async () => {
  coachId = await addCoach(context, { odometer: 0 });
  await addItemAt(0);
  await replaceMeter(context, {
    coachId,
    meter: 'odometer',
    date: TODAY,
    oldMeterValue: 0,
    newMeterValue: 500,
    value: 500,
  });
  await setOdometer(0);
  await setOdometer(600);
  await deleteCurrentReading();
  expect((await loadFirstItem(context, coachId)).item.lastDoneOdometer).toBe(0);
});

describe('a typed baseline of 43,000 when the reading returns to 42,000', () => {
  beforeEach(async () => {
    await setOdometer(44_000);
    await addItemAt(43_000, false);
    await deleteCurrentReading();
  });

  it('keeps its value', async () => {
    expect(await loadNextDistance()).toBe(48_000);
  });

  it('is flagged', async () => {
    const warnings = listBaselineWarnings(await loadFirstItem(context, coachId));
    expect(warnings).toMatchObject([{ title: 'Check odometer' }]);
  });
});
