import { buildCompletion } from '@test/builders';

import { listRequiredMeters } from './required-readings';

const completion = buildCompletion('oil', { odometer: null });

it.each([
  ['a new entry', null],
  ['a stored entry whose reading was cleared', buildCompletion('oil', { odometer: 12_000 })],
  ['a stored entry whose date changed', { ...completion, date: '2026-03-01' }],
  ['a stored entry that gains an item', buildCompletion('tires', { odometer: null })],
])('requires the reading of %s', (_, storedEntry) => {
  expect(listRequiredMeters(['odometer'], completion, storedEntry)).toEqual(['odometer']);
});

it('requires no reading that an imported completion never had', () => {
  expect(
    listRequiredMeters(['odometer'], { ...completion, notes: 'Synthetic' }, completion),
  ).toEqual([]);
});
