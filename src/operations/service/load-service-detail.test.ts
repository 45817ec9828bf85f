import { listBaselineReadings } from '@/lib/service/service-detail';
import { buildCompletion, buildEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { replaceMeter } from '../readings/replace-meter';
import { updateReading } from '../readings/update-reading';
import { loadServiceDetail } from './load-service-detail';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { odometer: null, genHours: null });
});

async function loadDetail(itemId: string, historyLimit = 10) {
  const detail = await loadServiceDetail(context, itemId, historyLimit);
  if (!detail) throw new Error(`Service item id=${itemId} has no detail`);
  return detail;
}

function addOdometerReading(date: string, odometer: number) {
  return addEntry(context, coachId, buildEntry('expense', { date, odometer }));
}

/** Adds an item that was done at 1,200 h, on a meter that was replaced at 1,240 h and shows 60 h. */
async function addItemOnReplacedMeter() {
  await addEntry(
    context,
    coachId,
    buildEntry('maintenance', { date: '2026-12-01', genHours: 1_200 }),
  );
  const itemId = await addServiceItem(context, coachId, {
    intervalDistance: null,
    intervalGenHours: 150,
    lastDoneDate: '2026-12-01',
    lastDoneGenHours: 1_200,
  });
  await replaceMeter(context, {
    coachId,
    meter: 'genHours',
    date: '2026-12-20',
    oldMeterValue: 1_240,
    newMeterValue: 0,
    value: 60,
  });
  return itemId;
}

describe('forecast', () => {
  let itemId: string;

  // The item is due at 15,000, and the readings give 1,500 mi in 30 days with 500 left.
  beforeEach(async () => {
    itemId = await addServiceItem(context, coachId);
    await addOdometerReading('2026-12-08', 13_000);
    await addOdometerReading('2027-01-07', 14_500);
  });

  async function loadForecast() {
    return (await loadDetail(itemId)).forecasts.odometer;
  }

  it('counts from the latest reading', async () => {
    expect(await loadForecast()).toBe('2027-01-17');
  });

  it('ignores a reading from 181 days ago', async () => {
    await addOdometerReading('2026-07-13', 12_720);

    expect(await loadForecast()).toBe('2027-01-17');
  });

  it('includes a reading from 180 days ago', async () => {
    await addOdometerReading('2026-07-14', 12_730);

    expect(await loadForecast()).toBe('2027-02-26');
  });

  it('ignores a future-dated reading', async () => {
    await addOdometerReading('2027-02-01', 14_900);

    expect(await loadForecast()).toBe('2027-01-17');
  });

  it('ignores an entry below the current reading', async () => {
    await addOdometerReading('2027-01-09', 1_460);

    expect(await loadForecast()).toBe('2027-01-17');
  });

  it('ignores a corrected reading', async () => {
    await addOdometerReading('2026-12-01', 130_000);
    await updateReading(context, { coachId, meter: 'odometer', value: 14_650 });

    expect(await loadForecast()).toBe('2027-01-17');
  });

  it('is absent once the trigger is overdue', async () => {
    await addOdometerReading('2027-01-09', 15_000);

    expect(await loadForecast()).toBeUndefined();
  });

  it('carries usage across a replaced meter', async () => {
    const hoursItemId = await addItemOnReplacedMeter();

    expect((await loadDetail(hoursItemId)).forecasts.genHours).toBe('2027-01-30');
  });
});

describe('history', () => {
  it('lists the latest completions first, up to the limit', async () => {
    const itemId = await addServiceItem(context, coachId);
    await addEntry(context, coachId, buildCompletion(itemId, { date: '2026-06-10' }));
    await addEntry(context, coachId, buildCompletion(itemId, { date: '2026-09-01' }));
    await addEntry(context, coachId, buildCompletion(itemId, { date: '2026-03-01' }));

    expect(await loadDetail(itemId, 2)).toMatchObject({
      history: [{ date: '2026-09-01' }, { date: '2026-06-10' }],
      completionCount: 3,
    });
  });
});

describe('baseline', () => {
  it.each([
    { date: '2026-06-10', odometer: 15_200, isBaselineEstimated: false, isInUse: true },
    { date: '2026-01-05', odometer: 10_000, isBaselineEstimated: false, isInUse: true },
    { date: '2026-01-05', odometer: 9_900, isBaselineEstimated: false, isInUse: false },
    { date: '2025-11-01', odometer: 8_000, isBaselineEstimated: false, isInUse: false },
    { date: '2025-11-01', odometer: 8_000, isBaselineEstimated: true, isInUse: true },
  ])(
    'uses an entry of $date at $odometer: $isInUse (estimated: $isBaselineEstimated)',
    async ({ date, odometer, isBaselineEstimated, isInUse }) => {
      const itemId = await addServiceItem(context, coachId, { isBaselineEstimated });
      await addEntry(context, coachId, buildCompletion(itemId, { date, odometer }));

      expect((await loadDetail(itemId)).baselineEntry !== null).toBe(isInUse);
    },
  );

  it('is given as the usage since then after a meter replacement', async () => {
    const detail = await loadDetail(await addItemOnReplacedMeter());

    expect(listBaselineReadings(detail, 'en-US')).toEqual(['100 h ago']);
  });
});
