import type { DistanceUnit } from '@/lib/units';
import { buildCoach } from '@test/builders';
import { addCoach, addServiceItem, loadFirstItem, openTestLogbook } from '@test/test-logbook';

import { saveCoach } from './save-coach';

/** Converts a coach whose item is due 5,000 after `lastDoneOdometer`, with a threshold of 500. */
async function convertItem(unit: DistanceUnit, lastDoneOdometer: number, odometer: number) {
  const context = await openTestLogbook();
  const id = await addCoach(context, { unit, odometer });
  await addServiceItem(context, id, { lastDoneOdometer });
  const fields = buildCoach({ unit: unit === 'mi' ? 'km' : 'mi' });
  await saveCoach(context, { id, fields, shouldConvertDistances: true });
  return loadFirstItem(context, id);
}

// Rounding alone changes the status in each of these rows.
it.each([
  ['km', 10_002, 15_002, 'overdue'],
  ['km', 10_002, 14_502, 'dueSoon'],
  ['km', 10_011, 14_510.9, 'ok'],
] as const)(
  'converting from %s keeps an item done at %d, at %d, %s',
  async (unit, lastDoneOdometer, odometer, expected) => {
    expect((await convertItem(unit, lastDoneOdometer, odometer)).status).toBe(expected);
  },
);

it('only rounds the interval and threshold of an item that is not on a boundary', async () => {
  expect((await convertItem('mi', 10_000, 14_600)).item).toMatchObject({
    intervalDistance: 8_046.7,
    soonDistance: 804.7,
  });
});
