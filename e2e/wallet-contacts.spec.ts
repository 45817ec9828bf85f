import { expect, test } from './support/fixtures';

const CARD_LINES = [
  'Canyon Diesel Service',
  'Dana Whitfield',
  'Service Advisor',
  'Fax: (928) 555-0111',
  'Cell: (928) 555-0187',
  'dana@example.com',
  'www.example.com',
];

test('scans a card image and saves the contact', async ({ app, page }) => {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await app.open({ path: '/contacts' });
  await app.setCameraPhotos(await app.createPhoto(CARD_LINES, 'card'));
  await page.getByRole('button', { name: 'Scan card' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();

  await expect(getField('Name')).toHaveValue('Dana Whitfield', { timeout: 45_000 });
  await expect(getField('Company')).toHaveValue('Canyon Diesel Service');
  await expect(getField('Phone')).toHaveValue('(928) 555-0187');
  await expect(getField('Email')).toHaveValue('dana@example.com');
  await expect(getField('Website')).toHaveValue('www.example.com');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Dana Whitfield/ }).click();
  await expect(page.getByRole('button', { name: 'View card photo' })).toBeVisible();
});

test('opens a card from Search and shows it only after the unlock', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/search', unlockPolicy: 'ask' });
  await page.getByRole('searchbox').fill('discount');
  await page.getByRole('button', { name: /Fuel discount card/ }).click();
  await page.getByRole('button', { name: 'Show details' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText(/7083|PIN/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Show details' }).click();
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByText('7083 0555 1234 7765')).toBeVisible();
});

test('opens a membership from its expiry reminder', async ({ app, page }) => {
  const title = 'Trail Ridge Camping Club expires today';
  await app.open({ hasSampleData: true });
  await expect
    .poll(async () => JSON.stringify((await app.getDeviceState()).scheduledNotifications))
    .toContain(title);
  await app.tapNotification(title);

  await expect(page.getByText('•••• 4821')).toBeVisible();
});
