import { expect, test } from '../support/fixtures';

test('search', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/search' });
  const searchBox = page.getByRole('searchbox');
  await expect(page.getByText('Find anything')).toBeVisible();
  await app.captureScreen('search-start');

  await searchBox.fill('inverter');
  await expect(page.getByRole('heading', { name: 'Entries' })).toBeVisible();
  await app.captureScreen('search-results');

  await searchBox.fill('harbor');
  await expect(page.getByRole('button', { name: /^Harbor/ }).first()).toBeVisible();
  await app.captureScreen('search-many-results');

  await searchBox.fill('warranty');
  await expect(page.getByRole('button', { name: /^Extended warranty/ })).toBeVisible();
  await app.captureScreen('search-documents');

  await searchBox.fill('kayak');
  await expect(page.getByText('No results')).toBeVisible();
  await app.captureScreen('search-no-results');

  await app.failDatabase(/MATCH/);
  await searchBox.fill('awning');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreen('search-error');
});
