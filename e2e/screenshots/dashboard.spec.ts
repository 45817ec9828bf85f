import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

const MILLISECONDS_PER_DAY = 86_400_000;

test('first run', async ({ app, page }) => {
  await app.open();
  await expect(getButton(page, 'Add your coach')).toBeVisible();
  await app.captureScreen('welcome');

  await getButton(page, 'Add your coach').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await app.captureScreen('coach-new');

  await getField(page, 'Odometer').fill('12abc');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await app.captureScreen('coach-errors');

  await getField(page, 'Name').fill('Silver Bullet');
  await getField(page, 'Odometer').fill('11,500');
  await page.getByRole('switch', { name: "It's towed" }).click();
  await page.getByRole('switch', { name: 'It has a generator' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Start from a typical schedule')).toBeVisible();
  await app.captureScreen('dashboard-empty-towable');

  await getButton(page, 'Add miles towed').click();
  await getField(page, 'Miles to add').fill('600');
  await app.captureScreen('reading-add-towed');
});

test('long name and large readings', async ({ app, page }) => {
  await app.open({ path: '/coaches/new' });
  await getField(page, 'Name').fill(
    'The Wandering Juniper of the Western Plains '.repeat(3).slice(0, 120),
  );
  await getField(page, 'Odometer').fill('1234567.8');
  await getButton(page, 'Save').click();
  await expect(page.getByText('No reading yet')).toBeVisible();
  await app.captureScreen('dashboard-long-values');

  await getButton(page, 'Reading history').click();
  await page.getByRole('radio', { name: 'Generator hours' }).click();
  await expect(page.getByText('No readings yet')).toBeVisible();
  await app.captureScreen('readings-empty');
});

test('dashboard and readings', async ({ app, page }) => {
  await app.open({ hasSampleData: true });
  await expect(page.getByText('Next due')).toBeVisible();
  await app.captureScreen('dashboard');

  await getButton(page, /switch coach/).click();
  await expect(getButton(page, 'Add a coach')).toBeVisible();
  await app.captureScreen('coach-switcher');
  await getButton(page, 'Close').click();

  await getButton(page, 'Update reading, Odometer').click();
  await getField(page, 'Odometer').fill('482,600');
  await app.captureScreen('reading-update');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Is this right?')).toBeVisible();
  await app.captureScreen('reading-jump');
  await getButton(page, 'Cancel').click();

  await getField(page, 'Odometer').fill('47,900');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Is this a correction?')).toBeVisible();
  await app.captureScreen('reading-correction');
  await getButton(page, 'Confirm correction').click();

  await getButton(page, 'Reading history').click();
  await expect(page.getByText('Current', { exact: true })).toBeVisible();
  await app.captureScreen('readings');
  await getButton(page, /^Delete 47,900 mi/).click();
  await expect(page.getByText('Delete this correction?')).toBeVisible();
  await app.captureScreen('readings-delete');

  await app.relaunch('/replace-meter?meter=genHours&value=0');
  await expect(getField(page, 'New meter today')).toBeVisible();
  await app.captureScreen('meter-replaced');
});

test('dashboard states', async ({ app, page }) => {
  await app.open({ hasSampleData: true, permissions: { notifications: 'blocked' } });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.captureScreen('dashboard-notifications-denied');

  await app.setPermission('notifications', 'granted');
  await app.setDeviceState({ clockOffsetMs: 40 * MILLISECONDS_PER_DAY });
  await app.relaunch();
  await expect(page.getByText('Time for a new reading')).toBeVisible();
  await app.captureScreen('dashboard-stale-reading');

  await app.failDatabase(/sum\(costMinor\)/);
  await app.relaunch();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('dashboard-error');

  await app.hangDatabase(/sum\(costMinor\)/);
  await app.relaunch();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.captureScreen('dashboard-loading');
});

test('more, coaches and settings', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/more' });
  await expect(getButton(page, /^Wallet/)).toBeVisible();
  await app.captureScreen('more');

  await getButton(page, /^Settings/).click();
  await expect(getButton(page, /^Currency/)).toBeVisible();
  await app.captureScreen('settings');
  await getButton(page, /^Currency/).click();
  await expect(page.getByRole('radio', { name: 'Euro (EUR)' })).toBeVisible();
  await app.captureScreen('settings-currency');
  await page.getByRole('radio', { name: 'Japanese yen (JPY)' }).click();
  await expect(getButton(page, 'Keep them in USD')).toBeVisible();
  await app.captureScreen('settings-currency-question');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^About/).click();
  await expect(page.getByText('What stays on this phone')).toBeVisible();
  await app.captureScreen('about');

  await app.relaunch('/coaches');
  await expect(getButton(page, /^Juniper/)).toBeVisible();
  await app.captureScreen('coaches');
  await getButton(page, /^Juniper/).click();
  await expect(getField(page, 'Name')).toBeVisible();
  await app.captureScreen('coach-edit');
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await expect(getButton(page, 'Convert the numbers')).toBeVisible();
  await app.captureScreen('coach-unit-question');
});

test('a last-done reading above a correction', async ({ app, page }) => {
  await app.open({ path: '/coaches/new' });
  await getField(page, 'Name').fill('Juniper');
  await getField(page, 'Odometer').fill('48,260');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add one item').click();
  await getField(page, 'Name').fill('Engine oil and filter');
  await getField(page, 'Distance').fill('5,000');
  await getField(page, 'Odometer then').fill('48,000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Update reading, Odometer').click();
  await getField(page, 'Odometer').fill('47,900');
  await getButton(page, 'Save').click();
  await getButton(page, 'Confirm correction').click();
  await expect(page.getByText('Check odometer')).toBeVisible();
  await app.captureScreen('dashboard-corrected-baseline');

  await getButton(page, /^Engine oil and filter/).click();
  await expect(getButton(page, 'Fix the reading')).toBeVisible();
  await app.captureScreen('service-detail-corrected');
});
