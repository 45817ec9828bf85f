import { expect, test } from './support/fixtures';
import { listReminderTitles } from './support/reminders';

test('replaces an estimate with a real baseline', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/service-items/new', today: '2027-01-10' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Wax the roof');
  await page.getByRole('textbox', { name: 'Months' }).fill('6');
  await page.getByRole('switch', { name: 'Not sure, start counting today' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Service item added')).toBeVisible();
  await expect.poll(() => listReminderTitles(app)).toContain('Wax the roof is due soon');
  await app.tapNotification('Wax the roof');

  await page.getByRole('button', { name: 'Enter when it was last done' }).click();
  await app.pickDate(page.getByRole('button', { name: /^Date last done/ }), '2026-08-31');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('On Feb 28, 2027')).toBeVisible();
  await expect(page.getByText('Entered by you')).toBeVisible();
});

test('keeps the entries of a deleted item in the log', async ({ app, page }) => {
  await app.open({ hasSampleData: true });
  await page.getByRole('button', { name: /^Generator oil and filter/ }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Edit item' }).click();
  await page.getByRole('button', { name: 'Delete item' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Juniper · 13 items')).toBeVisible();

  await page.getByRole('tab', { name: 'Log' }).click();

  await expect(
    page.getByRole('button', { name: /^Generator oil and filter, Maint/ }),
  ).toBeVisible();
});
