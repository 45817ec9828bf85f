import { FUELLY_FUEL_CSV } from '../test/csv-fixtures';
import { createCsvFile, createLongCsvFile } from './support/csv-files';
import { expect, test } from './support/fixtures';

test('imports a Fuelly export and lists it in the log', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/import-history' });

  await app.pickFiles(
    page.getByRole('button', { name: 'Choose a CSV file' }),
    createCsvFile('fuelups.csv', FUELLY_FUEL_CSV),
  );
  await page.getByRole('button', { name: 'Preview import' }).click();
  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await page.getByRole('button', { name: 'View the log' }).click();
  await page.getByPlaceholder('Filter by text').fill('Ridge Windy');

  await expect(page.getByRole('button', { name: /^Ridge Fuel.*\$193\.00/ })).toBeVisible();
});

test('shows progress for 100,000 rows and renders only the visible ones', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/import-history' });

  await app.pickFiles(
    page.getByRole('button', { name: 'Choose a CSV file' }),
    createLongCsvFile(100_000, 'unknown'),
  );

  await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
  await expect(page.getByText('Line 3', { exact: true })).toBeVisible({ timeout: 60_000 });
  expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(100);
});
