import { buildEntry } from '@test/builders';
import { addCoach, addEntry, openTestLogbook, type TestContext } from '@test/test-logbook';

import { loadReadingPage } from './load-reading-page';
import { updateReading } from './update-reading';

let context: TestContext;
let selection: { coachId: string; meter: 'odometer' };

beforeEach(async () => {
  context = await openTestLogbook();
  selection = { coachId: await addCoach(context), meter: 'odometer' };
});

it('continues on the next page within one date', async () => {
  for (let value = 10_001; value <= 10_051; value++) {
    await updateReading(context, { ...selection, value });
  }

  const firstPage = await loadReadingPage(context.db, selection, null);
  const secondPage = await loadReadingPage(context.db, selection, firstPage.nextCursor);

  expect(secondPage).toMatchObject({
    readings: [{ value: 10_001 }, { value: 10_000 }],
    nextCursor: null,
  });
});

it('lists a backdated reading by its date, with the headline of its entry', async () => {
  const fields = buildEntry('expense', { date: '2026-05-01', title: 'Tolls', odometer: 9_000 });
  await addEntry(context, selection.coachId, fields);

  const { readings } = await loadReadingPage(context.db, selection, null);

  expect(readings).toMatchObject([
    { value: 10_000, entry: null, isCurrent: true },
    { value: 9_000, entry: { headline: 'Tolls' }, isCurrent: false },
  ]);
});
