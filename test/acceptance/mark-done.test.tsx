import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { addCoach, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { pressButton } from '@test/user-actions';

it('acceptance 4: marking an Overdue item done, in 3 taps from the Dashboard, makes it OK', async () => {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { odometer: 15_200 });
  await addServiceItem(context, coachId, { intervalMonths: 12 });
  await renderApp({ services: context.services });

  await pressButton(/^Engine oil, Overdue/);
  await pressButton('Mark done');
  await pressButton('Save');

  expect(screen.getByText('OK')).toBeOnTheScreen();
  expect(screen.getByText('At 20,200 mi')).toBeOnTheScreen();
  expect(screen.getByText('On Jan 10, 2028')).toBeOnTheScreen();
});
