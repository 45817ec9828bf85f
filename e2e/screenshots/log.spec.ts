import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const SAMPLE_LOG = { hasSampleData: true, path: '/log', today: '2027-01-10' };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openNewEntry(page: Page, type: string) {
  await getButton(page, 'Add entry').click();
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
  await expect(getButton(page, 'Save')).toBeVisible();
}

test('the Log and its filters', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await expect(page.getByText('Desert Travel Plaza').first()).toBeVisible();
  await app.captureScreen('log-list');

  await getButton(page, 'Fuel').click();
  await getButton(page, 'Filter by date').click();
  await getButton(page, 'Last year').click();
  await expect(page.getByText(/\d+ of \d+ entries/)).toBeVisible();
  await app.captureScreen('log-filtered');

  await page.getByRole('searchbox').fill('ferry');
  await expect(page.getByText('No matching entries')).toBeVisible();
  await app.captureScreen('log-no-results');

  await getButton(page, 'Add entry').click();
  await expect(getButton(page, 'Scan a receipt')).toBeVisible();
  await app.captureScreen('log-entry-types');
});

test('the loading and error states', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await app.failDatabase(/FROM log_entries/);
  await app.relaunch('/log');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('log-error');

  await app.relaunch('/entries/new?type=fuel');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('entry-error');

  await app.hangDatabase(/FROM log_entries/);
  await app.relaunch('/log');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('log-loading');
});

test('a fuel stop', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await openNewEntry(page, 'Fuel');
  await getField(page, 'Volume').fill('42.418');
  await getField(page, 'Price per gallon').fill('3.799');
  await getField(page, 'Odometer').fill('48,620');
  await expect(page.getByText(/mpg since the last full tank/)).toBeVisible();
  await app.captureScreen('entry-fuel');

  await getField(page, 'Notes').focus();
  await app.captureScreen('entry-fuel-end');

  await getField(page, 'Volume').fill('0');
  await getField(page, 'Price per gallon').fill('3.7.9');
  await getField(page, 'Odometer').fill('41,000');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a volume above 0')).toBeVisible();
  await app.captureScreen('entry-fuel-invalid');
});

test('maintenance', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await openNewEntry(page, 'Maintenance');
  await getButton(page, /^Choose service items/).click();
  await page.getByRole('checkbox', { name: 'Generator oil and filter' }).click();
  await page.getByRole('checkbox', { name: 'Engine oil and filter' }).click();
  await app.captureScreen('entry-service-items');

  await getButton(page, 'Done').click();
  await getField(page, 'Odometer').fill('48,300');
  await getField(page, 'Generator hours').fill('415');
  await app.captureScreen('entry-maintenance');
});

test('a stay, a meal and an expense', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await getButton(page, /^Saguaro Flats/)
    .first()
    .click();
  await expect(getField(page, 'Campground name')).toBeVisible();
  await app.captureScreen('entry-campground');

  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('Delete this entry?')).toBeVisible();
  await app.captureScreen('entry-delete');

  await app.relaunch('/entries/new?type=restaurant');
  await expect(getButton(page, 'Casa Lucía')).toBeVisible();
  await app.captureScreen('entry-restaurant');

  await app.relaunch('/entries/new?type=expense');
  await expect(getField(page, 'Cost')).toBeVisible();
  await app.captureScreen('entry-expense');

  await getButton(page, 'Category, Other').click();
  await expect(page.getByRole('radio', { name: 'Tolls' })).toBeVisible();
  await app.captureScreen('entry-category');
});

test('a long name, a large cost and a flagged odometer', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await openNewEntry(page, 'Fuel');
  await getField(page, 'Volume').fill('40');
  await getField(page, 'Cost').fill('1,234,567.89');
  await getField(page, 'Odometer').fill('4,830');
  await getField(page, 'Station').fill(
    'Great Basin Highway Travel Plaza and Truck Wash '.repeat(3).slice(0, 120),
  );
  await getButton(page, 'Save').click();
  await expect(page.getByText('Check odometer', { exact: true })).toBeVisible();
  await app.captureScreen('log-long-content');
});

test('a scanned receipt', async ({ app, page }) => {
  await app.open(SAMPLE_LOG);
  await openNewEntry(page, 'Scan a receipt');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(getButton(page, 'Use these values')).toBeVisible({ timeout: 60_000 });
  await app.captureScreen('entry-scan-proposal');

  await getButton(page, 'Use these values').click();
  await expect(getField(page, 'Volume')).toBeVisible();
  await app.captureScreen('entry-scan-applied');

  await app.relaunch('/entries/deleted');
  await expect(page.getByText('This entry was deleted')).toBeVisible();
  await app.captureScreen('entry-not-found');
});

test("a new trailer's empty log and first fill", async ({ app, page }) => {
  await app.open({ path: '/coaches/new', today: SAMPLE_LOG.today });
  await getField(page, 'Name').fill('Pebble');
  await page.getByRole('switch', { name: "It's towed" }).click();
  await getField(page, 'Miles towed').fill('11,500');
  await getField(page, 'Generator hours').fill('0');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await app.captureScreen('log-empty');

  await openNewEntry(page, 'Fuel');
  await expect(getField(page, 'Tow vehicle odometer')).toBeVisible();
  await app.captureScreen('entry-fuel-trailer');
});

test('Mark done', async ({ app, page }) => {
  await app.open({ ...SAMPLE_LOG, path: '/' });
  await getButton(page, /^Generator oil and filter/).click();
  await getButton(page, 'Mark done').click();
  await expect(getField(page, 'Odometer')).toHaveValue('48,260');
  await app.captureScreen('entry-mark-done');

  await app.pickDate(getButton(page, /^Date, /), '2027-01-04');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter this reading to set the next service')).toBeVisible();
  await app.captureScreen('entry-mark-done-past');
});
