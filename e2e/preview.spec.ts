import { expect, test } from './support/fixtures';

test('shows the app in a phone frame on a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.frameLocator('iframe').locator('html')).toHaveAttribute('data-launched');
  await expect(page.locator('iframe')).toHaveCSS('width', '390px');
});

test('keeps the sample data across a relaunch', async ({ app, page }) => {
  await app.open({ hasSampleData: true });

  await app.relaunch();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
