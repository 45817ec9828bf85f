import { getCoach } from '@/db/repos/coaches';
import { ALL_TIME } from '@/lib/dates/date-range';
import type { Coach } from '@/lib/records/coach';
import type { EntryType, LogEntryFields } from '@/lib/records/log-entry';
import { calculateDistanceCost, type ReportFilter } from '@/lib/reports/report';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { addCoach, addEntry, openTestLogbook, type TestContext } from '@test/test-logbook';

import { replaceMeter } from '../readings/replace-meter';
import { loadReport } from './load-report';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

let context: TestContext;
let coach: Coach;

beforeEach(async () => {
  context = await openTestLogbook();
  coach = await getCoach(context.db, await addCoach(context, { odometer: null }));
});

function addRecord(type: EntryType, date: string, fields: Partial<LogEntryFields>) {
  return addEntry(context, coach.id, buildEntry(type, { date, ...fields }));
}

function loadFiltered(filter: Partial<ReportFilter> = {}) {
  return loadReport(context.db, coach, { range: ALL_TIME, categoryKeys: [], ...filter });
}

describe('spending', () => {
  it('includes both ends of the range', async () => {
    for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) {
      await addRecord('expense', date, { costMinor: 100 });
    }
    expect((await loadFiltered({ range: MARCH })).spendings).toMatchObject([{ costMinor: 200 }]);
  });

  it('never adds two currencies', async () => {
    await addRecord('expense', '2026-03-01', { costMinor: 100 });
    await addRecord('expense', '2026-03-02', { costMinor: 200 });
    await addRecord('expense', '2026-03-03', { costMinor: 5_000, currency: 'JPY' });

    expect((await loadFiltered()).spendings).toMatchObject([
      {
        currency: 'USD',
        costMinor: 300,
        categories: [{ costMinor: 300 }],
        months: [{ costMinor: 300 }],
      },
      {
        currency: 'JPY',
        costMinor: 5_000,
        categories: [{ costMinor: 5_000 }],
        months: [{ costMinor: 5_000 }],
      },
    ]);
  });

  it('merges a category across letter case and entry types', async () => {
    await addRecord('expense', '2026-03-01', { costMinor: 100, category: 'Tires' });
    await addRecord('maintenance', '2026-03-02', { costMinor: 200, category: 'TIRES' });

    expect((await loadFiltered()).spendings[0]?.categories).toMatchObject([
      { category: 'Tires', costMinor: 300, entryCount: 2 },
    ]);
  });

  it('keeps a month without entries in the series', async () => {
    await addRecord('expense', '2026-01-15', { costMinor: 100 });
    await addRecord('expense', '2026-03-15', { costMinor: 300 });

    const months = (await loadFiltered()).spendings[0]?.months;

    expect(months?.map(({ costMinor }) => costMinor)).toEqual([100, 0, 300]);
  });

  it('leaves a stay without nights out of the cost per night', async () => {
    await addRecord('campground', '2026-03-01', { costMinor: 12_000, nights: 3 });
    await addRecord('campground', '2026-03-05', { costMinor: 90_000 });

    expect((await loadFiltered()).spendings[0]?.stays).toEqual({
      nightCount: 3,
      costMinor: 12_000,
    });
  });

  it('leaves out the entries of another coach', async () => {
    await addEntry(context, await addCoach(context), buildFuelEntry());
    expect((await loadFiltered()).spendings).toEqual([]);
  });
});

describe('travel', () => {
  it('needs two different readings', async () => {
    await addRecord('expense', '2026-03-01', { costMinor: 100, odometer: 1_000 });
    expect((await loadFiltered()).travel).toBeNull();
  });

  it('starts at the last reading before the range', async () => {
    await addRecord('expense', '2026-02-27', { costMinor: 99_900, odometer: 1_000 });
    await addRecord('expense', '2026-03-20', { costMinor: 60_000, odometer: 1_400 });

    const { travel } = await loadFiltered({ range: MARCH });

    expect(calculateDistanceCost(travel, 'USD')).toEqual({ currency: 'USD', costMinor: 150 });
  });

  it('counts the costs since a reading before the range, as it does the distance', async () => {
    await addRecord('expense', '2026-02-02', { odometer: 1_000 });
    await addRecord('expense', '2026-02-15', { costMinor: 130_000 });
    await addRecord('expense', '2026-03-02', { costMinor: 20_000, odometer: 2_500 });
    expect((await loadFiltered({ range: MARCH })).travel).toEqual({
      from: '2026-02-03',
      to: '2026-03-02',
      distance: 1_500,
      costs: [{ currency: 'USD', costMinor: 150_000 }],
    });
  });

  it('ignores a reading from long before the range', async () => {
    await addRecord('expense', '2025-06-01', { odometer: 100 });
    await addRecord('expense', '2026-03-02', { odometer: 9_000 });
    await addRecord('expense', '2026-03-20', { odometer: 9_400 });

    expect((await loadFiltered({ range: MARCH })).travel?.distance).toBe(400);
  });

  it('counts costs only on the dates that the readings cover', async () => {
    await addRecord('expense', '2020-01-01', { costMinor: 500_000 });
    await addRecord('expense', '2026-03-01', { odometer: 1_000 });
    await addRecord('expense', '2026-03-20', { costMinor: 40_000, odometer: 1_400 });
    await addRecord('campground', '2027-06-01', { costMinor: 70_000 });

    expect((await loadFiltered()).travel?.costs).toEqual([{ currency: 'USD', costMinor: 40_000 }]);
  });

  it('carries the distance across a replaced odometer', async () => {
    await addRecord('expense', '2026-03-01', { odometer: 50_000 });
    await replaceMeter(context, {
      coachId: coach.id,
      meter: 'odometer',
      date: '2026-03-05',
      oldMeterValue: 50_100,
      newMeterValue: 0,
      value: 300,
    });

    expect((await loadFiltered()).travel?.distance).toBe(400);
  });

  it("uses a towable's own distance, not the tow vehicle's", async () => {
    coach = await getCoach(
      context.db,
      await addCoach(context, { isTowable: true, odometer: 1_600 }),
    );
    await addRecord('maintenance', '2026-03-01', { odometer: 1_000 });
    await addRecord('fuel', '2026-03-02', { odometer: 90_000 });
    await addRecord('fuel', '2026-03-09', { odometer: 95_000 });

    expect((await loadFiltered()).travel?.distance).toBe(600);
  });
});

describe('a towable in kilometres, with a trip abroad and a replaced hub meter', () => {
  beforeEach(async () => {
    const coachId = await addCoach(context, { unit: 'km', isTowable: true, odometer: null });
    coach = await getCoach(context.db, coachId);
    const litres = { fuelKind: 'gas', fuelVolumeUnit: 'L', currency: 'CAD' } as const;
    const gallons = { fuelKind: 'gas', fuelVolumeUnit: 'gal', currency: 'USD' } as const;
    await addRecord('maintenance', '2026-03-01', { odometer: 8_000, currency: 'CAD' });
    await addRecord('fuel', '2026-03-02', {
      ...litres,
      odometer: 90_000,
      fuelVolume: 80,
      costMinor: 12_000,
    });
    await addRecord('fuel', '2026-03-05', {
      ...litres,
      odometer: 90_400,
      fuelVolume: 100,
      costMinor: 15_000,
    });
    await addRecord('fuel', '2026-03-09', {
      ...gallons,
      odometer: 90_900,
      fuelVolume: 25,
      costMinor: 9_000,
    });
    await replaceMeter(context, {
      coachId,
      meter: 'odometer',
      date: '2026-03-06',
      oldMeterValue: 8_350,
      newMeterValue: 0,
      value: 0,
    });
    await addRecord('maintenance', '2026-03-10', { odometer: 250, currency: 'CAD' });
  });

  it("measures economy on the tow vehicle's odometer, in litres", async () => {
    // 900 km on 100 L and 25 gal (94.635 L).
    expect((await loadFiltered({ range: MARCH })).economy.averageEconomy).toBeCloseTo(4.624, 3);
  });

  it("divides one currency's costs by the distance on both meters", async () => {
    // CA$270.00 over 350 km and 250 km.
    const { travel } = await loadFiltered({ range: MARCH });
    expect(calculateDistanceCost(travel, 'CAD')).toEqual({ currency: 'CAD', costMinor: 45 });
  });
});
