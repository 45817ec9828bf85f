import { findLogEntry } from '@/db/repos/entries/log-entries';
import { updateReading } from '@/operations/readings/update-reading';
import { buildFuelEntry } from '@test/builders';
import { addCoach, addEntry, loadSchedule, openTestLogbook } from '@test/test-logbook';

import { getReadingNote } from './reading-note';

interface Scenario {
  isTowable?: boolean;
  /** The odometer of the fill that is being edited. */
  storedOdometer?: number;
  correctedTo?: number;
}

/** The coach starts at 10,000 mi. */
async function getFuelNote(
  text: string,
  { isTowable = false, storedOdometer, correctedTo }: Scenario = {},
) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { isTowable });
  const entryId =
    storedOdometer &&
    (await addEntry(context, coachId, buildFuelEntry({ odometer: storedOdometer })));
  if (correctedTo) await updateReading(context, { coachId, meter: 'odometer', value: correctedTo });
  const storedEntry = entryId ? await findLogEntry(context.db, entryId) : null;
  const schedule = await loadSchedule(context, coachId);
  return getReadingNote({ meter: 'odometer', text, type: 'fuel', storedEntry }, schedule, 'en-US')
    ?.text;
}

it('says that a lower reading leaves the current one', async () => {
  expect(await getFuelNote('9,999.9')).toBe(
    'Lower than the current reading, which stays at 10,000 mi.',
  );
});

it.each(['', '10,000', '10,400', 'abc'])('says nothing about "%s"', async (text) => {
  expect(await getFuelNote(text)).toBeUndefined();
});

it('says nothing about lowering the entry that set the current reading', async () => {
  expect(await getFuelNote('10,200', { storedOdometer: 10_400 })).toBeUndefined();
});

it("does not compare a tow vehicle's odometer with the trailer's distance", async () => {
  expect(await getFuelNote('500', { isTowable: true })).toMatch(
    /^The tow vehicle's odometer counts/,
  );
});

it('warns about a reading that a correction overrode', async () => {
  expect(await getFuelNote('14,000', { storedOdometer: 14_000, correctedTo: 10_500 })).toMatch(
    /^Check odometer/,
  );
});

it('drops the warning once that reading is changed', async () => {
  expect(
    await getFuelNote('10,500', { storedOdometer: 14_000, correctedTo: 10_500 }),
  ).toBeUndefined();
});
