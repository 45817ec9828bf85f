import fc from 'fast-check';

import { getCoach } from '@/db/repos/coaches';
import { listLogEntries } from '@/db/repos/entries/log-entries';
import { addDays } from '@/lib/dates/calendar-date';
import { ALL_TIME } from '@/lib/dates/date-range';
import { getFillEconomy } from '@/lib/fuel/fill-economy';
import { calculateFuelEconomy } from '@/lib/fuel-economy';
import { buildFuelEntry } from '@test/builders';
import { addCoach, addEntry, openTestLogbook, type TestContext } from '@test/test-logbook';

import { insertLogEntries } from '../entries/insert-log-entries';
import { replaceMeter } from '../readings/replace-meter';
import { appendReadings } from '../readings/write-readings';
import { loadDraftEconomy, loadFillEconomies, loadFuelEconomy } from './load-fuel-economy';

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

async function createCoach(overrides: Parameters<typeof addCoach>[1] = {}) {
  return getCoach(context.db, await addCoach(context, { odometer: null, ...overrides }));
}

/** Adds a full fill of 40 gal. */
function addFill(coachId: string, date: string, odometer: number) {
  return addEntry(context, coachId, buildFuelEntry({ date, odometer }));
}

function addCorrection(coachId: string, value: number) {
  return appendReadings(context.db, coachId, [
    {
      coachId,
      meter: 'odometer',
      source: 'correction',
      date: '2026-04-01',
      value,
      replacedValue: null,
      entryId: null,
    },
  ]);
}

describe('loadFuelEconomy', () => {
  it('assigns a segment to the date that closes it', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-02-20', 1_000);
    await addFill(coach.id, '2026-03-05', 1_320);
    await addFill(coach.id, '2026-04-05', 1_720);

    const economy = await loadFuelEconomy(context.db, coach, {
      from: '2026-03-01',
      to: '2026-03-31',
    });

    expect(economy.averageEconomy).toBe(8);
  });

  it('carries a segment across a replaced odometer', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-03-01', 50_000);
    await replaceMeter(context, {
      coachId: coach.id,
      meter: 'odometer',
      date: '2026-03-05',
      oldMeterValue: 50_100,
      newMeterValue: 0,
      value: 0,
    });
    await addFill(coach.id, '2026-03-10', 220);

    expect((await loadFuelEconomy(context.db, coach, ALL_TIME)).averageEconomy).toBe(8);
  });

  it('treats a corrected odometer as no reading', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-03-01', 1_000);
    await addFill(coach.id, '2026-03-05', 13_200);
    await addFill(coach.id, '2026-03-10', 1_640);
    await addCorrection(coach.id, 1_700);

    expect((await loadFuelEconomy(context.db, coach, ALL_TIME)).averageEconomy).toBe(8);
  });

  it("uses the tow vehicle's odometer for a towable", async () => {
    const coach = await createCoach({ isTowable: true, odometer: 500 });
    await addFill(coach.id, '2026-03-01', 90_000);
    await addFill(coach.id, '2026-03-05', 90_480);

    expect((await loadFuelEconomy(context.db, coach, ALL_TIME)).averageEconomy).toBe(12);
  });

  it('measures a coach in kilometres per litre', async () => {
    const coach = await createCoach({ unit: 'km' });
    await addFill(coach.id, '2026-03-01', 0);
    await addFill(coach.id, '2026-03-05', 500);

    expect((await loadFuelEconomy(context.db, coach, ALL_TIME)).averageEconomy).toBeCloseTo(3.3, 2);
  });
});

describe('loadDraftEconomy', () => {
  it('measures a new fill from the last full tank', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-03-01', 1_000);

    const draft = buildFuelEntry({ date: '2026-03-05', odometer: 1_320 });

    expect((await loadDraftEconomy(context.db, coach, draft)).economy).toBe(8);
  });

  it('leaves out the stored version of an edited fill', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-03-01', 1_000);
    const id = await addFill(coach.id, '2026-03-05', 1_320);

    const draft = { ...buildFuelEntry({ date: '2026-03-09', odometer: 1_400 }), id };

    expect((await loadDraftEconomy(context.db, coach, draft)).economy).toBe(10);
  });

  it('has no economy while a corrected odometer is unchanged', async () => {
    const coach = await createCoach();
    await addFill(coach.id, '2026-03-01', 1_000);
    const id = await addFill(coach.id, '2026-03-05', 13_200);
    await addCorrection(coach.id, 1_700);

    const draft = { ...buildFuelEntry({ date: '2026-03-05', odometer: 13_200 }), id };

    expect((await loadDraftEconomy(context.db, coach, draft)).economy).toBeNull();
  });
});

describe('loadFillEconomies', () => {
  const rareFlag = fc.nat(7).map((value) => value === 0);
  /** Few dates and odometers, which makes ties and out-of-order fills common. */
  const fillFields = fc.record({
    date: fc.nat(14).map((index) => addDays('2024-12-20', index * index * 3)),
    odometer: fc.option(fc.nat(20).map((index) => index * 100)),
    fuelVolume: fc.option(fc.integer({ min: 1, max: 90 }), { freq: 12 }),
    fuelKind: fc.constantFrom('diesel', 'diesel', 'diesel', 'gas', 'propane', null),
    isPartialFill: rareFlag,
    hasMissedFill: rareFlag,
  });

  it('equals the whole-history calculation for any page', async () => {
    const history = fc.array(fillFields, { minLength: 10, maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(history, fc.nat(35), async (fills, pageStart) => {
      const coach = await createCoach();
      const records = fills.map((fields) => ({
        ...buildFuelEntry(fields),
        id: context.services.crypto.createId(),
        coachId: coach.id,
        isFromPreviousOwner: false,
      }));
      await insertLogEntries(context.db, coach, records);
      const entries = await listLogEntries(context.db, { coachId: coach.id });
      const page = entries.slice(pageStart, pageStart + 6);

      const economies = await loadFillEconomies(context.db, coach, page);

      const wholeHistory = calculateFuelEconomy(entries, 'gal');
      for (const { id } of page) {
        expect(economies[id] ?? { economy: null, isOdometerOutOfOrder: false }).toEqual(
          getFillEconomy(wholeHistory, id),
        );
      }
    });
    await fc.assert(property, { seed: 4, numRuns: 200 });
  });
});
