import type { Page } from '@playwright/test';

import { createCsvFile } from '../support/csv-files';
import { expect, test } from '../support/fixtures';

const TODAY = '2027-01-10';

const CATEGORIES = (
  'Solar and lithium upgrade,Insurance,Storage,Tires,Memberships,Groceries,Laundry,Tolls,' +
  'Parking,Ferries,Internet,Mail,Pets,Park fees,Propane,Tools,Awning,Cleaning,Maps,Gifts'
).split(',');

/** Twenty categories in dollars, with a first of $1,234,567.89, and one expense in yen. */
const MANY_CATEGORIES_CSV = [
  'date,type,category,place,odometer,genHours,cost,currency,notes',
  ...CATEGORIES.map(
    (category, index) =>
      `2026-0${(index % 4) + 1}-15,expense,${category},,,,${(1_234_567.89 / 1.4 ** index).toFixed(2)},USD,`,
  ),
  '2026-05-01,expense,Gifts,,,,5000,JPY,',
].join('\n');

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('report', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await page.getByRole('button', { name: 'Last year' }).click();
  await expect(page.getByText('Total spent')).toBeVisible();
  await app.captureScreen('reports');

  await scrollToHeading(page, 'Spend by month');
  await app.captureScreen('reports-trends');

  await scrollToHeading(page, 'On the road');
  await app.captureScreen('reports-travel');
});

test('report filters', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await page.getByRole('button', { name: 'Filter by category' }).click();
  await page.getByRole('checkbox', { name: 'Tolls' }).click();
  await app.captureScreen('reports-category-sheet');

  await page.getByRole('button', { name: 'Done' }).click();
  await app.captureScreen('reports-one-category');

  await page.getByRole('button', { name: 'Dates' }).click();
  await expect(page.getByRole('button', { name: 'Apply range' })).toBeVisible();
  await app.captureScreen('reports-date-sheet');

  await page.getByRole('button', { name: 'December 2027' }).click();
  await expect(page.getByText('No matching entries')).toBeVisible();
  await app.captureScreen('reports-no-results');
});

test('empty report, then twenty categories and two currencies', async ({ app, page }) => {
  await app.open({ path: '/coaches/new', today: TODAY });
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Juniper');
  await page.getByRole('textbox', { name: 'Odometer', exact: true }).fill('48,260');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('Nothing to report yet')).toBeVisible();
  await app.captureScreen('reports-empty');

  await app.relaunch('/import-history');
  await app.pickFiles(
    page.getByRole('button', { name: 'Choose a CSV file' }),
    createCsvFile('log.csv', MANY_CATEGORIES_CSV),
  );
  await page.getByRole('button', { name: 'Import 21 entries' }).click();
  await page.getByRole('button', { name: 'View the log' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('Total spent in USD')).toBeVisible();
  await app.captureScreen('reports-many-categories');

  await scrollToHeading(page, 'Spend by month');
  await app.captureScreen('reports-insufficient-data');
});

test('report loading and error', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: TODAY });
  await app.failDatabase(/INDEXED BY category_totals/);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreen('reports-error');

  await app.hangDatabase(/INDEXED BY category_totals/);
  await app.relaunch('/reports');
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await app.captureScreen('reports-loading');
});

test('PDF history', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/pdf-history', today: TODAY });
  await page.getByRole('switch', { name: 'Costs' }).click();
  await app.captureScreen('pdf-history');

  await app.hangDatabase(/FROM log_entries/);
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await app.captureScreen('pdf-history-progress');
});

test('PDF history error', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await expect(page.getByText('Total spent')).toBeVisible();
  await app.failDatabase(/FROM attachments/);
  await page.getByRole('button', { name: 'PDF history' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreen('pdf-history-error');
});
