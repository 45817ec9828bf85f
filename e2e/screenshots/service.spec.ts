import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { listReminderTitles } from '../support/reminders';

const TODAY = '2027-01-10';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('service list, detail and edit form', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/service', today: TODAY });
  await expect(findButton(page, /^Engine oil and filter/)).toBeVisible();
  await app.captureScreen('service-list');

  await findButton(page, /^Generator oil and filter/).click();
  await expect(findButton(page, 'Mark done')).toBeVisible();
  await app.captureScreen('service-detail-overdue');

  await findButton(page, 'Back').click();
  await findButton(page, /^Engine oil and filter/).click();
  await expect(page.getByText(/at your recent pace/)).toBeVisible();
  await app.captureScreen('service-detail');

  await findButton(page, 'Edit item').click();
  await expect(page.getByText(/^Counting from your/)).toBeVisible();
  await app.captureScreen('service-edit');

  await findButton(page, 'Delete item').scrollIntoViewIfNeeded();
  await app.captureScreen('service-edit-end');
});

test('new service item', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/service', today: TODAY });
  await findButton(page, 'Add service item').click();
  await expect(findButton(page, /^Add one item/)).toBeVisible();
  await app.captureScreen('service-add-sheet');

  await findButton(page, /^Add one item/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grease the chassis and driveline');
  await page.getByRole('textbox', { name: 'Distance', exact: true }).fill('6,000');
  await page.getByRole('textbox', { name: 'Months' }).fill('5');
  await page.getByRole('textbox', { name: 'Generator hours' }).fill('200');
  await page.getByRole('textbox', { name: 'Odometer then' }).fill('480,000');
  await findButton(page, 'Save').click();
  await expect(page.getByText(/^Can't be above/)).toBeVisible();
  await app.captureScreen('service-new-errors');

  await page.getByRole('switch', { name: /^Not sure/ }).click();
  await app.captureScreen('service-new-estimate');

  await findButton(page, 'Save').click();
  await expect
    .poll(() => listReminderTitles(app))
    .toContain('Grease the chassis and driveline is due soon');
  await app.tapNotification('Grease');
  await expect(findButton(page, 'Enter when it was last done')).toBeVisible();
  await expect(page.getByText('Service item added')).toBeHidden({ timeout: 10_000 });
  await app.captureScreen('service-detail-estimated');

  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await findButton(page, 'Update reading, Odometer').click();
  await page.getByRole('dialog').getByRole('textbox').fill('48,100');
  await findButton(page, 'Save').click();
  await findButton(page, 'Confirm correction').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tapNotification('Grease');
  await expect(findButton(page, 'Fix the reading')).toBeVisible();
  await app.captureScreen('service-detail-corrected');
});

test('empty list and starter schedule', async ({ app, page }) => {
  await app.open({ today: TODAY });
  await findButton(page, 'Add your coach').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Juniper');
  await page.getByRole('textbox', { name: 'Odometer' }).fill('48,260');
  await page.getByRole('textbox', { name: 'Generator hours' }).fill('412.6');
  await page.getByRole('textbox', { name: 'Year' }).fill('2021');
  await findButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Service' }).click();
  await expect(page.getByText('No service items yet')).toBeVisible();
  await app.captureScreen('service-list-empty');

  await findButton(page, 'Start from a typical schedule').click();
  await expect(page.getByText('Check your manuals')).toBeVisible();
  await app.captureScreen('service-starter');

  await page.getByRole('radio', { name: 'Diesel motorhome' }).click();
  await page.getByRole('radio', { name: 'Diesel', exact: true }).click();
  await app.captureScreen('service-starter-chosen');

  await findButton(page, /^Tires made on/).scrollIntoViewIfNeeded();
  await app.captureScreen('service-starter-dates');

  await findButton(page, 'Add 21 items').click();
  await expect(page.getByText('Juniper · 21 items')).toBeVisible();
  await app.captureScreen('service-list-estimated');
});

test('service loading, error and missing states', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/service-items/deleted', today: TODAY });
  await expect(page.getByText('This item is no longer on your schedule')).toBeVisible();
  await app.captureScreen('service-detail-missing');

  await app.failDatabase(/FROM service_items/);
  await findButton(page, 'See all service items').click();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('service-list-error');

  await app.hangDatabase(/FROM service_items WHERE id/);
  await app.relaunch('/service-items/deleted');
  await expect(page.getByRole('heading', { name: 'Service item' })).toBeVisible();
  await app.captureScreen('service-detail-loading');
});
