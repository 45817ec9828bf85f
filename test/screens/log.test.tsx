import { fireEvent, screen } from '@testing-library/react-native';

import type { LogEntryFields } from '@/lib/records/log-entry';
import { updateReading } from '@/operations/readings/update-reading';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { importEntries } from '@test/import-entries';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook } from '@test/test-logbook';
import { flushUpdates, pressButton, typeInto } from '@test/user-actions';

const ENTRIES = [
  buildEntry('expense', { date: '2026-12-20', title: 'Bridge toll', costMinor: 1_450 }),
  buildEntry('restaurant', { placeName: 'Casa Lucía', costMinor: 4_820 }),
];

async function createLog(entries: LogEntryFields[], options?: { isFromPreviousOwner: boolean }) {
  const context = await openTestLogbook();
  const coachId = await addCoach(context);
  await importEntries(context, coachId, entries, options);
  return {
    context,
    coachId,
    openLog: () => renderApp({ services: context.services, url: '/log' }),
  };
}

async function openLog(entries: LogEntryFields[]) {
  await (await createLog(entries)).openLog();
}

async function requestDeletion(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

it('offers the first entry in an empty log', async () => {
  await openLog([]);
  await pressButton('Add your first entry');
  expect(screen.getByRole('button', { name: 'Scan a receipt' })).toBeOnTheScreen();
});

it('filters by type', async () => {
  await openLog(ENTRIES);
  await pressButton('Expense');
  expect(screen.getByText('Juniper · 1 of 2 entries')).toBeOnTheScreen();
  expect(screen.queryByText('Casa Lucía')).not.toBeOnTheScreen();
});

it('filters by date range', async () => {
  await openLog(ENTRIES);
  await pressButton('Filter by date');
  await pressButton('Last month');
  expect(screen.getByText('Bridge toll')).toBeOnTheScreen();
  expect(screen.queryByText('Casa Lucía')).not.toBeOnTheScreen();
});

it('clears a text filter that matches nothing', async () => {
  await openLog(ENTRIES);
  await typeInto('Filter by text', 'inverter');
  await pressButton('Clear filters');
  expect(screen.getByLabelText('Filter by text')).toHaveDisplayValue('');
  expect(screen.getByText('Casa Lucía')).toBeOnTheScreen();
});

it('deletes a row after a confirmation', async () => {
  await openLog(ENTRIES);
  await requestDeletion(/^Casa Lucía/);
  await pressButton('Delete');
  expect(screen.queryByText('Casa Lucía')).not.toBeOnTheScreen();
});

it('keeps the entry that set the odometer when the correction is declined', async () => {
  await openLog([buildFuelEntry({ odometer: 10_400 })]);
  await requestDeletion(/^Diesel/);
  await pressButton('Delete');
  expect(screen.getByText('Is this a correction?')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByText('Diesel')).toBeOnTheScreen();
});

it("flags a previous owner's entry whose odometer was corrected", async () => {
  const log = await createLog([buildFuelEntry({ odometer: 14_000 })], {
    isFromPreviousOwner: true,
  });
  await updateReading(log.context, { coachId: log.coachId, meter: 'odometer', value: 10_500 });
  await log.openLog();
  expect(screen.getByRole('button', { name: /Check odometer, Previous owner$/ })).toBeOnTheScreen();
});
