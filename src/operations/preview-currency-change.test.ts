import { buildEntry } from '@test/builders';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';

import { previewCurrencyChange } from './preview-currency-change';

it.each([
  ['CAD', 0],
  ['KWD', 0],
  ['JPY', 1],
])('relabelling 170.00 and 47.09 USD as %s rounds %i of them', async (currency, expected) => {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  await addEntry(context, coachId, buildEntry('expense', { costMinor: 17_000 }));
  await addEntry(context, coachId, buildEntry('expense', { costMinor: 4_709 }));

  expect(await previewCurrencyChange(context, currency)).toMatchObject({
    entryCount: 2,
    roundedEntryCount: expected,
  });
});
