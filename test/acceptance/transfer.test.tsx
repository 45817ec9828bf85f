import { screen } from '@testing-library/react-native';

import { getLogbookSummary } from '@/db/repos/archive/backup';
import { listCoaches } from '@/db/repos/coaches';
import { listLogEntries } from '@/db/repos/entries/log-entries';
import { ENTRY_TYPES } from '@/lib/records/log-entry';
import { queuePickedFile, readStoredFile } from '@test/archive/archive-actions';
import { dumpLogbook, openFilledLogbook } from '@test/archive/logbook-fixture';
import { buildEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import { addEntry, addServiceItem, openTestLogbook } from '@test/test-logbook';
import { pressButton, pressControl } from '@test/user-actions';

/** Adds to the fixture's 1 item and 5 entries, for 5 items and 4 entries of each type. */
async function openSellerLogbook() {
  const { context, coachId } = await openFilledLogbook('Juniper');
  for (const name of ['Tires', 'Brakes', 'Roof', 'Coolant']) {
    await addServiceItem(context, coachId, { name });
  }
  for (const type of [...ENTRY_TYPES, ...ENTRY_TYPES, ...ENTRY_TYPES]) {
    await addEntry(context, coachId, buildEntry(type));
  }
  return context;
}

it('acceptance 10: a transfer without fuel gives a new coach and no wallet or contacts', async () => {
  const { services } = await openSellerLogbook();
  const buyer = await openTestLogbook();

  await renderApp({ services, url: '/transfer' });
  await pressButton('Select all');
  await pressControl('switch', 'Fuel');
  await pressButton('Create transfer file (16 of 20 entries)');
  await screen.findByText('Ready for the next owner');
  const bytes = await readStoredFile(services, services.device.sharedFiles[0]?.path ?? '');
  queuePickedFile(buyer.services, bytes);
  const { getPathname } = await renderApp({ services: buyer.services });
  await pressButton('Import a coach');
  await pressButton('Import as a new coach');

  const [coach] = await listCoaches(buyer.db);
  expect(getPathname()).toBe('/');
  expect(await getLogbookSummary(buyer.db)).toMatchObject({
    coachCount: 1,
    serviceItemCount: 5,
    entryCount: 16,
    walletItemCount: 0,
    contactCount: 0,
  });
  expect(await listLogEntries(buyer.db, { coachId: coach?.id ?? '', types: ['fuel'] })).toEqual([]);
});

it('acceptance 11: a renamed text file shows the error and changes nothing', async () => {
  const { context } = await openFilledLogbook('Juniper');
  queuePickedFile(context.services, 'Pick up propane and a sewer hose on the way.');
  await renderApp({ services: context.services, url: '/settings' });
  const dump = await dumpLogbook(context);

  await pressButton(/^Import coach/);

  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
  expect(await dumpLogbook(context)).toEqual(dump);
});
