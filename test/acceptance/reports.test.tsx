import { screen } from '@testing-library/react-native';

import { buildEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import { readLastSharedText } from '@test/shared-text';
import { addCoach, addEntry, openTestLogbook } from '@test/test-logbook';
import { pressButton } from '@test/user-actions';

/** Opens Reports on March 2026, with three expenses in that month and one in April. */
async function openMarchReport() {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  for (const fields of [
    { date: '2026-03-01', category: 'Tolls', costMinor: 1_000 },
    { date: '2026-03-15', category: 'Supplies', costMinor: 7_500 },
    { date: '2026-03-31', category: 'Tolls', costMinor: 1_500 },
    { date: '2026-04-01', category: 'Tolls', costMinor: 90_000 },
  ]) {
    await addEntry(context, coachId, buildEntry('expense', fields));
  }
  await renderApp({ services: context.services, url: '/reports' });
  await pressButton('Dates');
  await pressButton('Previous year');
  await pressButton('March 2026');
  return context.services;
}

it('acceptance 6: shows only the March totals, per category', async () => {
  await openMarchReport();

  expect(screen.getByText('$100.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Supplies, 1 entry, $75.00, 75%' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tolls, 2 entries, $25.00, 25%' })).toBeOnTheScreen();
});

it('acceptance 7: exports a header and the three March rows', async () => {
  const services = await openMarchReport();

  await pressButton('Export CSV');

  expect(readLastSharedText(services)).toBe(
    '\uFEFFdate,type,category,place,odometer,genHours,cost,currency,notes\r\n' +
      '2026-03-01,expense,Tolls,,,,10.00,USD,\r\n' +
      '2026-03-15,expense,Supplies,,,,75.00,USD,\r\n' +
      '2026-03-31,expense,Tolls,,,,15.00,USD,\r\n',
  );
});
