import { buildCoach, buildFuelEntry } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadReading,
  loadSchedule,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { previewCoachEdit, saveCoach } from './save-coach';

let context: TestContext;
let id: string;

beforeEach(async () => {
  context = await openTestLogbook();
  id = await addCoach(context, { odometer: 49_000 });
  await addEntry(context, id, buildFuelEntry({ odometer: 50_000 }));
});

const conversion = { fields: buildCoach({ unit: 'km' }), shouldConvertDistances: true };

describe('previewCoachEdit', () => {
  it('does not report a conversion as a jump', async () => {
    expect(await previewCoachEdit(context, { id, ...conversion })).toEqual([]);
  });

  it('compares a typed reading with the converted one', async () => {
    const changes = await previewCoachEdit(context, {
      id,
      ...conversion,
      readings: { odometer: 80_000 },
    });

    expect(changes).toMatchObject([
      { kind: 'decrease', previousValue: 80_467.2, nextValue: 80_000, entryCount: 1 },
    ]);
  });

  it('reports the decrease when fuel entries stop counting for a towable', async () => {
    const changes = await previewCoachEdit(context, {
      id,
      fields: buildCoach({ isTowable: true }),
    });

    expect(changes).toMatchObject([{ kind: 'decrease', previousValue: 50_000, nextValue: 49_000 }]);
  });

  it('changes nothing', async () => {
    const previousSchedule = await loadSchedule(context, id);

    await previewCoachEdit(context, { id, ...conversion, readings: { odometer: 1, genHours: 1 } });

    expect(await loadSchedule(context, id)).toEqual(previousSchedule);
  });
});

describe('saveCoach', () => {
  it('refuses a conversion that takes a reading past the limit', async () => {
    await addEntry(context, id, buildFuelEntry({ odometer: 9_999_999 }));

    await expect(saveCoach(context, { id, ...conversion })).rejects.toThrow('exceeds MAX_READING');
    expect(await loadReading(context, id)).toBe(9_999_999);
  });

  it('refuses a conversion that takes an interval past the limit', async () => {
    await addServiceItem(context, id, { intervalDistance: 9_000_000 });

    await expect(saveCoach(context, { id, ...conversion })).rejects.toThrow('exceeds MAX_READING');
  });
});
