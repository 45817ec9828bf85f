import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('moves a coach without its fuel to a second phone', async ({ app, page, secondApp }) => {
  await app.open({ hasSampleData: true, path: '/transfer' });
  await getButton(page, 'Select all').click();
  await page.getByRole('switch', { name: 'Fuel' }).click();
  const file = await app.readSharedFile(getButton(page, 'Create transfer file'));

  const buyer = secondApp.page;
  await secondApp.open();
  await secondApp.pickFiles(getButton(buyer, 'Import a coach'), file);
  await expect(buyer.getByText('Campgrounds')).toBeVisible();
  await expect(buyer.getByText('Fuel', { exact: true })).toBeHidden();
  await getButton(buyer, 'Import as a new coach').click();
  await expect(buyer.getByText('Juniper is now in your logbook')).toBeVisible();

  await secondApp.relaunch('/log');
  await expect(buyer.getByText('Previous owner').first()).toBeVisible();
});

test('restores a password-protected backup on a second phone', async ({ app, page, secondApp }) => {
  await app.open({ hasSampleData: true, path: '/backup' });
  await page.getByRole('switch', { name: 'Protect with a password' }).check();
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await page.getByLabel('Repeat password').fill('correct horse');
  const file = await app.readSharedFile(getButton(page, 'Create backup'));

  const newPhone = secondApp.page;
  await secondApp.open();
  await secondApp.pickFiles(getButton(newPhone, 'Restore a backup'), file);
  await newPhone.getByLabel('Password', { exact: true }).fill('correct horse');
  await getButton(newPhone, 'Unlock').click();
  await getButton(newPhone, 'Restore this backup').click();
  await expect(newPhone.getByText('Your logbook is restored')).toBeVisible();

  await secondApp.relaunch('/');
  await expect(newPhone.getByText('Juniper').first()).toBeVisible();
});

test('returns to the Dashboard after an import from Settings', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/transfer' });
  const file = await app.readSharedFile(getButton(page, 'Create transfer file'));
  await app.relaunch('/more');
  await getButton(page, /^Settings/).click();

  await app.pickFiles(getButton(page, /^Import coach/), file);
  await getButton(page, 'Import as a new coach').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
