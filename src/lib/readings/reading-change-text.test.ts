import { buildCoach } from '@test/builders';

import { describeReadingChange } from './reading-change-text';

const decrease = {
  meter: 'odometer',
  kind: 'decrease',
  previousValue: 425_000,
  nextValue: 42_500,
} as const;

it.each([
  [decrease, 'Odometer will go down from 425,000 mi to 42,500 mi.'],
  [
    { ...decrease, entryCount: 1, itemCount: 2 },
    'Odometer will go down from 425,000 mi to 42,500 mi. 1 entry with a higher reading will be marked for you to check. 2 service items will count from a lower reading.',
  ],
  [{ ...decrease, nextValue: null }, 'Odometer will go from 425,000 mi to having no reading.'],
  [
    { meter: 'genHours', kind: 'jump', previousValue: 100.4, nextValue: 1_200.1 } as const,
    'Generator hours will go up by 1,099.7 h, from 100.4 h to 1,200.1 h.',
  ],
])('describes the change %j', (change, expected) => {
  expect(describeReadingChange(change, buildCoach(), 'en-US')).toBe(expected);
});

it('names the towed distance of a towable', () => {
  const coach = buildCoach({ isTowable: true, unit: 'km' });

  expect(describeReadingChange(decrease, coach, 'en-US')).toBe(
    'Kilometers towed will go down from 425,000 km to 42,500 km.',
  );
});
