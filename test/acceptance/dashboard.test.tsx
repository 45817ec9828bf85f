import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { addCoach, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

async function updateReading(meterLabel: string, text: string) {
  await pressButton(`Update reading, ${meterLabel}`);
  await typeInto(meterLabel, text);
  await pressButton('Save');
}

it('acceptance 1: a fresh install shows "Add your coach" and no lists', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add your coach' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('acceptance 2: a 5,000 mi item is Due Soon at 14,600 and Overdue at 15,000', async () => {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { odometer: 10_000 });
  await addServiceItem(context, coachId, { intervalDistance: 5_000, lastDoneOdometer: 10_000 });
  await renderApp({ services: context.services });

  await updateReading('Odometer', '14,600');
  expect(screen.getByRole('button', { name: /^Engine oil, Due Soon/ })).toBeOnTheScreen();

  await updateReading('Odometer', '15,000');
  expect(screen.getByRole('button', { name: /^Engine oil, Overdue/ })).toBeOnTheScreen();
});

it('acceptance 3: hours make an item Overdue before its months are due', async () => {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { genHours: 100 });
  await addServiceItem(context, coachId, {
    name: 'Generator oil',
    intervalDistance: null,
    intervalMonths: 12,
    intervalGenHours: 250,
    lastDoneDate: '2026-11-10',
    lastDoneGenHours: 100,
  });
  await renderApp({ services: context.services });

  await updateReading('Generator hours', '360');

  expect(screen.getByRole('button', { name: /^Generator oil, Overdue/ })).toBeOnTheScreen();
});
