import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('the wallet and its items', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/wallet', today: '2027-01-10' });
  await expect(page.getByText('23 days left')).toBeVisible();
  await app.captureScreen('wallet-list');

  await getButton(page, /^Trail Ridge/).click();
  await getButton(page, 'Show number').click();
  await app.captureScreen('wallet-membership');
  await getButton(page, 'Back').click();

  await getButton(page, /^Roadside assistance/).click();
  await expect(getButton(page, 'Show number')).toBeVisible();
  await app.captureScreen('wallet-emergency');
  await getButton(page, 'Back').click();

  await getButton(page, /^Fuel discount card/).click();
  await expect(getButton(page, 'Show details')).toBeVisible();
  await app.captureScreen('wallet-card-locked');
  await getButton(page, 'Show details').click();
  await app.captureScreen('wallet-card-revealed');
  await getButton(page, 'View front photo').click();
  await app.captureScreen('wallet-photo');
  await getButton(page, 'Close photo').click();

  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Card number')).toBeVisible();
  await app.captureScreen('wallet-edit');
  await getButton(page, 'Change back photo').click();
  await app.captureScreen('wallet-photo-options');

  await app.relaunch(new URL(page.url()).pathname);
  await expect(page.getByText('This card is locked')).toBeVisible();
  await app.captureScreen('wallet-edit-locked');
});

test('a new wallet and its states', async ({ app, page }) => {
  await app.open({ path: '/wallet', today: '2027-01-10', permissions: { camera: 'blocked' } });
  await expect(page.getByText('Your wallet is empty')).toBeVisible();
  await app.captureScreen('wallet-empty');

  await getButton(page, 'Add to wallet').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await app.captureScreen('wallet-new');
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await app.captureScreen('wallet-new-invalid');
  await getButton(page, 'Add front photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await app.captureScreen('wallet-camera-denied');

  await page.getByRole('radio', { name: 'Membership' }).click();
  await getField(page, 'Name').fill(
    'Pacific Northwest Family Motor Coach and Travel Trailer Owners Association, Lifetime Charter Member of the Coast Chapter',
  );
  await getField(page, 'Member number').fill('4821');
  await app.pickDate(getButton(page, /^Expires/), '2026-12-31');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Expired')).toBeVisible();
  await app.captureScreen('wallet-expired');

  await app.relaunch('/wallet/deleted');
  await expect(getButton(page, 'Open wallet')).toBeVisible();
  await app.captureScreen('wallet-missing');

  await app.failDatabase(/FROM wallet_items ORDER BY/);
  await getButton(page, 'Open wallet').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('wallet-error');

  await app.hangDatabase(/FROM wallet_items ORDER BY/);
  await app.relaunch('/wallet');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureScreen('wallet-loading');
});
