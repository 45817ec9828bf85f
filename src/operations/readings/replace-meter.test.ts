import { listMeterEvents } from '@/db/repos/readings/readings';
import { buildCompletion, buildEntry, TODAY } from '@test/builders';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { deleteReading } from './delete-reading';
import { replaceMeter } from './replace-meter';
import { updateReading } from './update-reading';

let context: TestContext;
let coachId: string;
let itemId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { genHours: 1_240 });
  itemId = await addServiceItem(context, coachId, {
    intervalDistance: null,
    intervalGenHours: 150,
    lastDoneGenHours: 1_200,
  });
});

const replaceHourMeter = (date: string, value: number) =>
  replaceMeter(context, {
    coachId,
    meter: 'genHours',
    date,
    oldMeterValue: 1_240,
    newMeterValue: 0,
    value,
  });
const loadHours = () => loadReading(context, coachId, 'genHours');

describe('a meter replaced today at 1,240 by one at 0', () => {
  beforeEach(() => replaceHourMeter(TODAY, 0));

  it('makes oil done at 1,200 due at 110', async () => {
    expect((await loadFirstItem(context, coachId)).nextHours).toBe(110);
  });

  it.each(['2026-11-01', TODAY])('is not raised by a 1,200 h receipt dated %s', async (date) => {
    await addEntry(context, coachId, buildEntry('maintenance', { date, genHours: 1_200 }));
    expect(await loadHours()).toBe(0);
  });

  it('carries a completion on the old meter across', async () => {
    await addEntry(
      context,
      coachId,
      buildCompletion(itemId, { date: '2026-12-01', genHours: 1_230 }),
    );
    expect((await loadFirstItem(context, coachId)).nextHours).toBe(140);
  });

  it('counts a completion on the new meter', async () => {
    await addEntry(context, coachId, buildCompletion(itemId, { genHours: 2 }));
    expect((await loadFirstItem(context, coachId)).nextHours).toBe(152);
  });

  it('applies a correction to the new meter only', async () => {
    await updateReading(context, { coachId, meter: 'genHours', value: 50 });
    await updateReading(context, { coachId, meter: 'genHours', value: 5 });
    expect((await loadFirstItem(context, coachId)).leadingTrigger.remaining).toBe(105);
  });

  it('returns to the old meter when the replacement is deleted', async () => {
    const [replacement] = await listMeterEvents(context.db, coachId, 'genHours');
    await deleteReading(context, replacement!.sequence);
    expect(await loadHours()).toBe(1_240);
  });
});

it('shows the value of the new meter after a backdated replacement', async () => {
  await replaceHourMeter('2027-01-02', 6);
  expect(await loadHours()).toBe(6);
});
