import { screen } from '@testing-library/react-native';

import { createPickedPhoto } from '@test/picked-files';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

it('acceptance 8: searching a word of a receipt photo lists its entry', async () => {
  const context = await openTestLogbook();
  const { services } = context;
  await addCoach(context);
  services.device.photoPickerResults.push([
    createPickedPhoto(services, 'receipt.jpg', '300A inverter fuse'),
  ]);
  await renderApp({ services, url: '/' });
  await pressButton('Add entry');
  await pressButton('Expense');
  await typeInto('Title', 'Spare parts');
  await pressButton('Photos');
  await pressButton('Save');

  await pressButton('Search');
  await typeInto('Search your logbook', 'inverter');

  expect(
    screen.getByRole('button', { name: 'Spare parts, 300A inverter fuse, Expense · Jan 10, 2027' }),
  ).toBeOnTheScreen();
});
