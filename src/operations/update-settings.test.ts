import { findLogEntry } from '@/db/repos/entries/log-entries';
import { getSettings } from '@/db/repos/settings';
import { buildFuelEntry } from '@test/builders';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';
import { createTestServices } from '@test/test-services';

import { updateSettings } from './update-settings';

it("starts with the defaults of the phone's region", async () => {
  const region = { locale: 'en-CA', countryCode: 'CA', currency: 'CAD' };
  const context = await openTestLogbook({ ...createTestServices(), region });
  expect(await getSettings(context.db)).toMatchObject({ currency: 'CAD', defaultUnit: 'km' });
});

it.each([
  ['USD', 'CAD', true, { currency: 'CAD', costMinor: 17_000 }],
  ['USD', 'JPY', true, { currency: 'JPY', costMinor: 170 }],
  ['USD', 'KWD', true, { currency: 'KWD', costMinor: 170_000 }],
  ['USD', 'JPY', false, { currency: 'USD', costMinor: 17_000 }],
  ['EUR', 'JPY', true, { currency: 'EUR', costMinor: 17_000 }],
])(
  'leaves 170.00 %s, after a change from USD to %s with shouldRelabelEntries=%s, as %j',
  async (entryCurrency, currency, shouldRelabelEntries, expected) => {
    const context = await openTestLogbook();
    const entryId = await addEntry(
      context,
      await addCoach(context),
      buildFuelEntry({ currency: entryCurrency }),
    );
    await updateSettings(context, { currency }, { shouldRelabelEntries });
    expect(await findLogEntry(context.db, entryId)).toMatchObject(expected);
  },
);

it('refuses a relabelling that takes a cost past the limit', async () => {
  const context = await openTestLogbook();
  await addEntry(context, await addCoach(context), buildFuelEntry({ costMinor: 99_999_999_999 }));
  await expect(
    updateSettings(context, { currency: 'KWD' }, { shouldRelabelEntries: true }),
  ).rejects.toThrow('exceeds MAX_COST_MINOR');
});
