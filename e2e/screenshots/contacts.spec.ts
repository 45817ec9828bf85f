import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const CARD_LINES = [
  'Canyon Diesel Service',
  'Dana Whitfield',
  'Service Advisor',
  'Cell: (928) 555-0187',
  'dana@example.com',
];
const RECOGNITION_TIMEOUT = { timeout: 45_000 };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('contacts and their states', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/contacts', today: '2027-01-10' });
  await expect(page.getByText('Bev Underwood')).toBeVisible();
  await app.captureScreen('contacts-list');

  await page.getByRole('searchbox').fill('ferry');
  await expect(page.getByText('No matching contacts')).toBeVisible();
  await app.captureScreen('contacts-no-results');

  await page.getByRole('searchbox').fill('marcus');
  await getButton(page, /^Marcus Webb/).click();
  await expect(getButton(page, 'Call')).toBeVisible();
  await app.captureScreen('contacts-detail');
  await getButton(page, 'Edit contact').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await app.captureScreen('contacts-edit');

  await app.relaunch('/contacts/deleted');
  await expect(getButton(page, 'Open contacts')).toBeVisible();
  await app.captureScreen('contacts-missing');

  await app.failDatabase(/sortName, sequence FROM contacts/);
  await getButton(page, 'Open contacts').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('contacts-error');

  await app.hangDatabase(/sortName, sequence FROM contacts/);
  await app.relaunch('/contacts');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureScreen('contacts-loading');
});

test('scanning a card', async ({ app, page }) => {
  await app.open({ path: '/contacts', permissions: { camera: 'blocked' } });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await app.captureScreen('contacts-empty');

  await getButton(page, 'Scan card').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await app.captureScreen('contacts-camera-denied');

  await app.pickFiles(getButton(page, 'Choose photo'), await app.createPhoto([], 'card'));
  await expect(page.getByText("The card couldn't be read")).toBeVisible(RECOGNITION_TIMEOUT);
  await app.captureScreen('contacts-scan-unreadable');

  await app.setPermission('camera', 'granted');
  await app.relaunch('/contacts');
  await app.setCameraPhotos(await app.createPhoto(CARD_LINES, 'card'));
  await getButton(page, 'Scan card').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await app.captureScreen('contacts-scan-camera');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(page.getByText('Check the marked fields')).toBeVisible(RECOGNITION_TIMEOUT);
  await app.captureScreen('contacts-scan-proposed');
});
