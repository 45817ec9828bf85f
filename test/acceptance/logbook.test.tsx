import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import { readLastSharedText } from '@test/shared-text';
import { addCoach, addEntry, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { pressButton, typeInto } from '@test/user-actions';

async function updateReading(meterLabel: string, text: string) {
  await pressButton(`Update reading, ${meterLabel}`);
  await typeInto(meterLabel, text);
  await pressButton('Save');
}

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

async function checkDistanceTrigger() {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { odometer: 10_000 });
  await addServiceItem(context, coachId, { intervalDistance: 5_000, lastDoneOdometer: 10_000 });
  await renderApp({ services: context.services });

  await updateReading('Odometer', '14,600');
  expect(screen.getByRole('button', { name: /^Engine oil, Due Soon/ })).toBeOnTheScreen();

  await updateReading('Odometer', '15,000');
  expect(screen.getByRole('button', { name: /^Engine oil, Overdue/ })).toBeOnTheScreen();
}

async function checkCombinedTriggers() {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { genHours: 100 });
  await addServiceItem(context, coachId, {
    name: 'Generator oil',
    intervalDistance: null,
    intervalMonths: 12,
    intervalGenHours: 250,
    lastDoneDate: '2026-11-10',
    lastDoneGenHours: 100,
  });
  await renderApp({ services: context.services });

  await updateReading('Generator hours', '360');

  expect(screen.getByRole('button', { name: /^Generator oil, Overdue/ })).toBeOnTheScreen();
}

async function checkMarkDone() {
  const context = await openTestLogbook();
  const coachId = await addCoach(context, { odometer: 15_200 });
  await addServiceItem(context, coachId, { intervalMonths: 12 });
  await renderApp({ services: context.services });

  await pressButton(/^Engine oil, Overdue/);
  await pressButton('Mark done');
  await pressButton('Save');

  expect(screen.getByText('OK')).toBeOnTheScreen();
  expect(screen.getByText('At 20,200 mi')).toBeOnTheScreen();
  expect(screen.getByText('On Jan 10, 2028')).toBeOnTheScreen();
}

async function checkFuelCost() {
  const context = await openTestLogbook();
  await addCoach(context);
  await renderApp({ services: context.services, url: '/log' });

  await pressButton('Add entry');
  await pressButton('Fuel');
  await typeInto('Volume', '40');
  await typeInto('Price per gallon', '4.25');
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('170.00');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Gas, Fuel, Jan 10, 40 gal, $170.00' }),
  ).toBeOnTheScreen();
}

async function checkReport() {
  await openMarchReport();

  expect(screen.getByText('$100.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Supplies, 1 entry, $75.00, 75%' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tolls, 2 entries, $25.00, 25%' })).toBeOnTheScreen();
}

async function checkCsvExport() {
  const services = await openMarchReport();

  await pressButton('Export CSV');

  expect(readLastSharedText(services)).toBe(
    '\uFEFFdate,type,category,place,odometer,genHours,cost,currency,notes\r\n' +
      '2026-03-01,expense,Tolls,,,,10.00,USD,\r\n' +
      '2026-03-15,expense,Supplies,,,,75.00,USD,\r\n' +
      '2026-03-31,expense,Tolls,,,,15.00,USD,\r\n',
  );
}

const CHECKS = [
  [2, 'a 5,000 mi item is Due Soon at 14,600 and Overdue at 15,000', checkDistanceTrigger],
  [3, 'hours make an item Overdue before its months are due', checkCombinedTriggers],
  [4, 'marking an Overdue item done, in 3 taps from the Dashboard, makes it OK', checkMarkDone],
  [5, 'a fuel entry of 40 units at 4.25 costs 170.00', checkFuelCost],
  [6, 'a March report shows only the March totals, per category', checkReport],
  [7, 'the March CSV has a header and 3 rows', checkCsvExport],
] as const;

it('acceptance 1: a fresh install shows "Add your coach" and no lists', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add your coach' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it.each(CHECKS)('acceptance %d: %s', (_checkNumber, _description, runCheck) => runCheck());

describe('with every network API set to throw', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
  const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);
  const callNetworkApi = jest.fn(() => {
    throw new Error('The network is off');
  });

  beforeAll(() => {
    onlineManager.setOnline(false);
    for (const name of NETWORK_APIS) {
      Object.defineProperty(globalThis, name, { value: callNetworkApi, configurable: true });
    }
  });

  afterAll(() => {
    onlineManager.setOnline(true);
    for (const name of NETWORK_APIS) {
      Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
    }
  });

  it.each(CHECKS)(
    'acceptance 12: check %d passes offline',
    async (_checkNumber, _description, runCheck) => {
      await runCheck();

      expect(callNetworkApi).not.toHaveBeenCalled();
    },
  );
});
