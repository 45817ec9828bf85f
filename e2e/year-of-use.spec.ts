import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import type { PreviewApp } from './support/preview-app';

async function relaunchOn(app: PreviewApp, date: string) {
  await app.setDeviceState({ clockOffsetMs: new Date(`${date}T12:00`).getTime() - Date.now() });
  await app.relaunch('/');
}

async function submitForm(page: Page, values: Record<string, string>, confirmLabel?: string) {
  for (const [name, text] of Object.entries(values)) await getField(page, name).fill(text);
  await getButton(page, 'Save').click();
  if (confirmLabel) await getButton(page, confirmLabel).click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function openEntryForm(page: Page, type: string) {
  await getButton(page, 'Add entry').click();
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
}

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('two coaches stay right through a year of use', async ({ app, page, secondApp }) => {
  test.slow();
  const fill = { Volume: '50', 'Price per gallon': '4' };

  await test.step('January: a motorhome with an estimated oil change', async () => {
    await app.open({ today: '2026-01-12' });
    await getButton(page, 'Add your coach').click();
    await submitForm(page, { Name: 'Juniper', Odometer: '42,000', 'Generator hours': '100' });
    await openEntryForm(page, 'Fuel');
    await submitForm(page, { ...fill, Odometer: '42,000' });
    await getButton(page, 'Add one item').click();
    await page.getByRole('switch', { name: 'Not sure, start counting today' }).click();
    await submitForm(page, { Name: 'Engine oil', Distance: '5,000', Months: '12' });

    await expect(getButton(page, /^Engine oil, OK, 5,000 mi left.*Estimated/)).toBeVisible();
  });

  await test.step('March: a mistyped odometer is fixed from the reading history', async () => {
    await relaunchOn(app, '2026-03-20');
    await openEntryForm(page, 'Fuel');
    await submitForm(page, { ...fill, Odometer: '425,000' }, "Yes, it's right");
    await getButton(page, 'Reading history').click();
    await getButton(page, /^425,000 mi/).click();
    await submitForm(page, { Odometer: '42,500' }, 'Confirm correction');
    await getButton(page, 'Back').click();

    await expect(page.getByLabel('Odometer, 42,500 mi')).toBeVisible();
  });

  await test.step('March: old receipts arrive out of order', async () => {
    await getButton(page, /^Engine oil/).click();
    for (const [date, odometer] of [
      ['2025-11-03', '40,100'],
      ['2025-04-18', '35,300'],
    ] as const) {
      await getButton(page, 'Mark done').click();
      await app.pickDate(getButton(page, /^Date/), date);
      await submitForm(page, { Odometer: odometer, Cost: '180' });
    }

    await expect(page.getByText('At 45,100 mi')).toBeVisible();
    await expect(page.getByText('On Nov 3, 2026')).toBeVisible();
  });

  await test.step("April: last month's report", async () => {
    await relaunchOn(app, '2026-04-02');
    await openTab(page, 'Reports');
    await getButton(page, 'Last month').click();

    await expect(page.getByText('$200.00').first()).toBeVisible();
    await expect(page.getByText('10.0 mpg').first()).toBeVisible();
  });

  await test.step('July: a trailer in kilometers, which its tow vehicle does not move', async () => {
    await relaunchOn(app, '2026-07-05');
    await getButton(page, 'Juniper, switch coach').click();
    await getButton(page, 'Add a coach').click();
    await page.getByRole('switch', { name: "It's towed" }).click();
    await page.getByRole('switch', { name: 'It has a generator' }).click();
    await page.getByRole('radio', { name: 'Kilometers' }).click();
    await submitForm(page, { Name: 'Pup', 'Kilometers towed': '11,500' });
    await getButton(page, 'Add one item').click();
    await submitForm(page, { Name: 'Repack', Distance: '12,000', 'Kilometers towed then': '0' });
    await openEntryForm(page, 'Fuel');
    await submitForm(page, { Volume: '90', Cost: '150', 'Tow vehicle odometer': '130,000' });
    await getButton(page, 'Add kilometers towed').click();
    await submitForm(page, { 'Kilometers to add': '600' });

    await expect(getButton(page, /^Repack, Overdue, 100 km over/)).toBeVisible();
  });

  await relaunchOn(app, '2026-12-15');
  await openTab(page, 'More');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Back up/).click();
  const backup = await app.readSharedFile(getButton(page, 'Create backup'));

  await test.step('December: the motorhome is sold with its service history', async () => {
    await app.relaunch('/transfer');
    await getButton(page, 'Coach, Pup').click();
    await page.getByRole('radio', { name: 'Juniper' }).click();
    const transfer = await app.readSharedFile(getButton(page, /^Create transfer file \(2 of 4/));

    const buyerPage = secondApp.page;
    await secondApp.open({ today: '2026-12-15' });
    await secondApp.pickFiles(getButton(buyerPage, 'Import a coach'), transfer);
    await getButton(buyerPage, 'Import as a new coach').click();

    await expect(buyerPage.getByLabel('Odometer, 42,500 mi')).toBeVisible();
    await expect(getButton(buyerPage, /^Engine oil, Overdue, 42 days over/)).toBeVisible();
  });

  await test.step('December: a restore brings the deleted motorhome back', async () => {
    await app.relaunch('/coaches');
    await getButton(page, 'Juniper').click();
    await getButton(page, 'Delete coach').click();
    await getButton(page, 'Delete').click();
    await openTab(page, 'More');
    await getButton(page, /^Settings/).click();
    await app.pickFiles(getButton(page, /^Restore a backup/), backup);
    await getButton(page, 'Restore this backup').click();
    await getButton(page, 'Replace').click();
    await getButton(page, /switch coach$/).click();
    await page.getByRole('radio', { name: 'Juniper' }).click();
    await openTab(page, 'Log');

    await expect(page.getByText('Juniper · 4 entries')).toBeVisible();
  });
});
