import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const TODAY = '2027-01-10';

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
