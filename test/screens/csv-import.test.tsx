import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listLogEntries } from '@/db/repos/entries/log-entries';
import { useSelectedCoachStore } from '@/stores/selected-coach';
import { DRIVVO_CSV, FUELIO_CSV, LUBELOGGER_SERVICE_CSV } from '@test/csv-fixtures';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook, type TestContext } from '@test/test-logbook';
import { flushUpdates, pressButton, pressControl } from '@test/user-actions';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context);
});

const listEntries = () => listLogEntries(context.db, { coachId });
const openScreen = () => renderApp({ services: context.services, url: '/import-history' });

async function chooseFile(contents: string) {
  const { device } = context.services;
  const uri = device.writeTemporaryFile(contents);
  device.filePickerResults.push([{ uri, name: 'history.csv', mime: null }]);
  await pressButton('Choose a CSV file');
}

async function openFile(contents: string) {
  await openScreen();
  await chooseFile(contents);
}

it('previews a known format without writing anything', async () => {
  await openFile(FUELIO_CSV);

  expect(await screen.findByText('$690.02 in total')).toBeOnTheScreen();
  expect(await listEntries()).toEqual([]);
});

it('lists a row that is left out with its line and reason', async () => {
  await openFile(FUELIO_CSV);

  expect(await screen.findByText('Line 17')).toBeOnTheScreen();
  expect(screen.getByText("Income isn't spending.")).toBeOnTheScreen();
});

it('points out a large jump of the odometer', async () => {
  await openFile(FUELIO_CSV);

  expect(
    await screen.findByText(/^Line 7 raises the odometer from 10,000 mi to 30,710 mi/),
  ).toBeOnTheScreen();
});

it('imports the dates in the order that the owner picks', async () => {
  await openFile(LUBELOGGER_SERVICE_CSV);

  await pressControl('radio', 'Jan 9, 2026');
  await pressButton('Preview import');
  await pressButton('Import 2 entries');

  expect((await listEntries()).map(({ date }) => date)).toEqual(['2026-01-09', '2026-02-09']);
});

it('keeps the answers after going back from the preview', async () => {
  await openFile(LUBELOGGER_SERVICE_CSV);
  await pressControl('radio', 'Kilometers');
  await pressButton('Preview import');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Kilometers' })).toBeChecked();
});

it('goes back one step on the system back gesture', async () => {
  await renderApp({ services: context.services, url: '/log' });
  await pressButton('Import from another app');
  await chooseFile(LUBELOGGER_SERVICE_CSV);
  await pressButton('Preview import');

  act(() => router.back());
  await flushUpdates();

  expect(screen.getByText('About this file')).toBeOnTheScreen();
});

it('keeps its coach when another one is selected meanwhile', async () => {
  const otherCoachId = await addCoach(context, { name: 'Willow' });
  await openScreen();

  act(() => useSelectedCoachStore.setState({ selectedCoachId: otherCoachId }));
  await chooseFile(DRIVVO_CSV);
  await pressButton('Import 5 entries');

  expect(await listEntries()).toHaveLength(5);
});

it('imports a column that the owner matches', async () => {
  await openFile('Date,Category,Damage\n2026-03-04,Tolls,14.50\n');

  await pressButton('Damage, Not imported');
  await pressControl('radio', 'Cost');
  await pressButton('Continue');
  await pressButton('Import 1 entry');

  expect(await listEntries()).toMatchObject([{ costMinor: 1_450 }]);
});

it('imports into the coach that the owner picks', async () => {
  coachId = await addCoach(context, { name: 'Willow' });
  await openScreen();

  await pressButton(/^Coach, /);
  await pressControl('radio', /Willow/);
  await chooseFile(DRIVVO_CSV);
  await pressButton('Import 5 entries');

  expect(await listEntries()).toHaveLength(5);
});

it('undoes the import from the result', async () => {
  await openFile(DRIVVO_CSV);
  await pressButton('Import 5 entries');

  await pressButton('Undo import');
  await pressButton('Remove entries');

  expect(await screen.findByText('5 entries removed')).toBeOnTheScreen();
  expect(await listEntries()).toEqual([]);
});

it('names the cause when it refuses a file', async () => {
  await openFile('PK\x03\x04');

  expect(await screen.findByText(/^This is a spreadsheet workbook/)).toBeOnTheScreen();
});
