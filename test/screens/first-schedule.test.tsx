import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-services';
import { pressButton, pressControl, typeInto } from '@test/user-actions';

it('sets up a coach with 16 service items in 8 taps from first run', async () => {
  const services = createTestServices();
  services.notifier.permission = 'undetermined';
  await renderApp({ services });

  await pressButton('Add your coach');
  await typeInto('Name', 'Juniper');
  await typeInto('Odometer', '48,260');
  await typeInto('Generator hours', '412.6');
  await pressButton('Save');
  await pressButton('Start from a typical schedule');
  await pressControl('radio', 'Gas motorhome');
  await pressControl('radio', 'Gas');
  await pressButton('Add 16 items');
  // The eighth tap answers the system's permission prompt.
  await pressButton('Turn on reminders');

  expect(screen.getByRole('button', { name: '16 OK' })).toBeOnTheScreen();
});
