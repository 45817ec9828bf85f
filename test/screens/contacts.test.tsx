import { screen } from '@testing-library/react-native';

import { buildPhotoBytes } from '@test/fakes/fake-images';
import { addContact } from '@test/personal-records';
import { renderApp } from '@test/render-app';
import { openTestLogbook, type TestContext } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

const CARD_TEXT = 'Canyon Diesel, Inc.\nDana Whitfield\nCell 928-555-0187';

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

const openRoute = (url: string) => renderApp({ services: context.services, url });

async function scanCard(text: string) {
  const { camera, device } = context.services;
  camera.photoUris.push(device.writeTemporaryFile(buildPhotoBytes(text)));
  await pressButton('Scan card');
  await pressButton('Take photo');
  await pressButton('Use photo');
}

it('acceptance 9: opens the manual form with a permission notice when the camera is denied', async () => {
  context.services.camera.permission = 'denied';
  context.services.camera.promptResult = 'denied';
  await openRoute('/contacts');
  await pressButton('Scan card');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('marks the proposed fields until they are edited', async () => {
  await openRoute('/contacts');
  await scanCard(CARD_TEXT);
  await typeInto('Company', 'Canyon Diesel');

  const markedInputs = screen.getAllByHintText('From the card');
  expect(markedInputs.map(({ props }) => props.value)).toEqual(['Dana Whitfield', '928-555-0187']);
});

it('saves a scanned contact with its photo', async () => {
  await openRoute('/contacts');
  await scanCard(CARD_TEXT);
  await pressButton('Save');
  await pressButton('Dana Whitfield, Canyon Diesel, Inc.');

  expect(screen.getByRole('button', { name: 'View card photo' })).toBeOnTheScreen();
});

it('opens the empty form with the photo when no text is recognized', async () => {
  await openRoute('/contacts');
  await scanCard('');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'View card photo' })).toBeOnTheScreen();
});

it('fills only the blank fields from a library photo', async () => {
  const { device } = context.services;
  const uri = device.writeTemporaryFile(buildPhotoBytes(CARD_TEXT));
  device.photoPickerResults.push([{ uri, name: null, mime: null }]);
  await openRoute('/contacts/new');
  await typeInto('Name', 'Dana at the diesel shop');
  await pressButton('Choose photo');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana at the diesel shop');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('928-555-0187');
});

it('calls, texts, emails and opens the website', async () => {
  const fields = { phone: '(480) 555-0142', email: 'marcus@example.com', website: 'example.com' };
  await openRoute(`/contacts/${await addContact(context, fields)}`);
  for (const name of ['Call', 'Text', 'Email', 'Website']) await pressButton(name);

  expect(context.services.device.openedUrls).toEqual([
    'tel:4805550142',
    'sms:4805550142',
    'mailto:marcus@example.com',
    'https://example.com',
  ]);
});

it('says so when no app can place the call', async () => {
  context.services.links.openUrl = () => Promise.reject(new Error('No handler for url'));
  await openRoute(`/contacts/${await addContact(context, { phone: '480-555-0142' })}`);
  await pressButton('Call');

  expect(screen.getByText("This device couldn't start the call.")).toBeOnTheScreen();
});

it('filters the list by the search text', async () => {
  await addContact(context, { name: 'Ana Ruiz' });
  await addContact(context, { name: 'Bob Novak' });
  await openRoute('/contacts');
  await typeInto('Search contacts', 'nov');

  expect(screen.getByRole('button', { name: 'Bob Novak' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ana Ruiz' })).toBeNull();
});
