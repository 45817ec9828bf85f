import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

async function addFirstCoach(page: Page) {
  await getButton(page, 'Add your coach').click();
  await getField(page, 'Name').fill('Juniper');
  await getField(page, 'Odometer').fill('10,000');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Juniper, switch coach')).toBeVisible();
}

async function submitOdometer(page: Page, text: string) {
  await getButton(page, 'Update reading, Odometer').click();
  await getField(page, 'Odometer').fill(text);
  await getButton(page, 'Save').click();
}

test('a new owner takes an item from Overdue to done, and finds it after a relaunch', async ({
  app,
  page,
}) => {
  await app.open();
  await addFirstCoach(page);
  await getButton(page, 'Add one item').click();
  await getField(page, 'Name').fill('Engine oil');
  await getField(page, 'Distance').fill('5,000');
  await getField(page, 'Odometer then').fill('10,000');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Engine oil, OK, 5,000 mi left/)).toBeVisible();

  await submitOdometer(page, '15,200');
  await getButton(page, /^Engine oil, Overdue, 200 mi over/).click();
  await getButton(page, 'Mark done').click();
  await getField(page, 'Cost').fill('89.50');
  await getButton(page, 'Save').click();
  await expect(page.getByText('At 20,200 mi')).toBeVisible();
  await app.relaunch('/');

  await expect(page.getByLabel('Odometer, 15,200 mi')).toBeVisible();
  await expect(getButton(page, /^Engine oil, OK, 5,000 mi left/)).toBeVisible();
  await expect(getButton(page, /^Spent in .*, 1 entry, \$89\.50/)).toBeVisible();
});

test('deleting a mistyped reading restores the one before it', async ({ app, page }) => {
  await app.open();
  await addFirstCoach(page);
  await submitOdometer(page, '105,000');
  await getButton(page, "Yes, it's right").click();

  await getButton(page, 'Reading history').click();
  await getButton(page, /^Delete 105,000 mi/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Odometer, 10,000 mi')).toBeVisible();
});

test("the month's spend opens the Log with the same entries", async ({ app, page }) => {
  await app.open({ hasSampleData: true, today: '2027-01-10' });

  await getButton(page, /^Spent in January/).click();

  await expect(page.getByText('Jan 1 to Jan 10, 2027')).toBeVisible();
});

test('deleting the only coach returns to first run', async ({ app, page }) => {
  await app.open();
  await addFirstCoach(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Coaches/).click();
  await getButton(page, 'Juniper').click();
  await getButton(page, 'Delete coach').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Add your coach')).toBeVisible();
});

test('each row of More opens its screen', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/more' });
  const titles = [
    'Wallet',
    'Contacts',
    'Documents',
    'Reading history',
    'Transfer coach',
    'Coaches',
    'Settings',
  ];

  for (const title of titles) {
    await getButton(page, new RegExp(`^${title},`)).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await getButton(page, /^(Back|Close)$/).click();
  }
});
