import { expect, test } from '../support/fixtures';

test('unknown link and start-up failure', async ({ app, page }) => {
  await app.open({ path: '/unknown' });
  await expect(page.getByText("This page isn't here")).toBeVisible();
  await app.captureScreen('shell-not-found');

  await app.failDatabase(/PRAGMA/);
  await app.relaunch('/');
  await expect(page.getByText("Your logbook didn't open")).toBeVisible();
  await app.captureScreen('shell-startup-error');
});
