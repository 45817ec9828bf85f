import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

it('acceptance 5: a fuel entry of 40 units at 4.25 costs 170.00', async () => {
  const context = await openTestLogbook();
  await addCoach(context);
  await renderApp({ services: context.services, url: '/log' });

  await pressButton('Add entry');
  await pressButton('Fuel');
  await typeInto('Volume', '40');
  await typeInto('Price per gallon', '4.25');
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('170.00');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Gas, Fuel, Jan 10, 40 gal, $170.00' }),
  ).toBeOnTheScreen();
});
