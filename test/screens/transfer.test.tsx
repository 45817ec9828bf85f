import { act, screen } from '@testing-library/react-native';

import { useSelectedCoachStore } from '@/stores/selected-coach';
import {
  createBackupBytes,
  createTransferBytes,
  queuePickedFile,
  readStoredFile,
} from '@test/archive/archive-actions';
import { unpackToText } from '@test/archive/edit-archive';
import { openFilledLogbook } from '@test/archive/logbook-fixture';
import type { FakeServices } from '@test/fakes/fake-services';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook } from '@test/test-logbook';
import { pressButton, pressControl } from '@test/user-actions';

async function openTransferScreen() {
  const { context } = await openFilledLogbook('Juniper');
  return renderApp({ services: context.services, url: '/transfer' });
}

async function createAndUnpackFile(services: FakeServices) {
  await pressButton(/^Create transfer file/);
  return unpackToText(await readStoredFile(services, services.device.sharedFiles[0]?.path ?? ''));
}

async function openImportScreen(services: FakeServices, bytes: Uint8Array) {
  queuePickedFile(services, bytes);
  await renderApp({ services, url: '/import-coach' });
  await pressButton('Choose a file');
}

describe('Transfer coach', () => {
  it('starts with every optional inclusion off', async () => {
    await openTransferScreen();

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5);
    expect(screen.getByText('Create transfer file (1 of 5)')).toBeOnTheScreen();
  });

  it('leaves out an attachment that the seller deselects', async () => {
    const { services } = await openTransferScreen();

    await pressButton('Select all');
    await pressButton(/^Review attachments, 2 files/);
    await pressControl('checkbox', 'Juniper-invoice.jpg');
    await pressButton('Done');

    const text = await createAndUnpackFile(services);
    expect(text).toContain('Juniper-fuelphoto');
    expect(text).not.toContain('Juniper-invoice');
  });

  it('includes a coach document once the seller selects it', async () => {
    const { services } = await openTransferScreen();

    await pressButton('Coach documents, 0 of 1 file');
    await pressControl('checkbox', 'Juniper-document.jpg');
    await pressButton('Done');

    expect(await createAndUnpackFile(services)).toContain('Juniper-document');
  });

  it('turns the inclusions off when another coach is chosen', async () => {
    const { context } = await openFilledLogbook('Juniper');
    await addCoach(context, { name: 'Pebble' });
    await renderApp({ services: context.services, url: '/transfer' });

    await pressButton('Select all');
    await pressButton('Coach, Juniper');
    await pressControl('radio', /Pebble/);

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5);
  });

  it('keeps its coach when a notification selects another one', async () => {
    const { context } = await openFilledLogbook('Juniper');
    const selectedCoachId = await addCoach(context, { name: 'Pebble' });
    await renderApp({ services: context.services, url: '/transfer' });
    await pressButton('Select all');

    await act(async () => useSelectedCoachStore.setState({ selectedCoachId }));

    expect(await createAndUnpackFile(context.services)).not.toContain('Pebble');
  });

  it('names a missing attachment before it offers the share sheet', async () => {
    const { context, invoice } = await openFilledLogbook('Juniper');
    await context.services.files.remove(invoice.filePath);
    await renderApp({ services: context.services, url: '/transfer' });

    await pressButton('Select all');
    await pressButton(/^Create transfer file/);

    expect(await screen.findByText('Juniper-invoice.jpg')).toBeOnTheScreen();
    expect(context.services.device.sharedFiles).toEqual([]);
  });
});

describe('Import coach', () => {
  it('previews the counts and mentions a VIN that is already in the app', async () => {
    const { context, coachId } = await openFilledLogbook('Juniper');

    await openImportScreen(context.services, await createTransferBytes(context, coachId));

    expect(await screen.findByLabelText('Attachments, 2')).toBeOnTheScreen();
    expect(screen.getByText('You already have this VIN')).toBeOnTheScreen();
  });

  it("schedules the imported coach's reminders", async () => {
    const seller = await openFilledLogbook('Juniper');
    const { services } = await openTestLogbook();
    await services.notifier.requestPermission();
    await openImportScreen(services, await createTransferBytes(seller.context, seller.coachId));

    await pressButton('Import as a new coach');

    expect(await services.notifier.listScheduledIds()).toHaveLength(2);
  });

  it('says that a backup is a backup, and opens another file', async () => {
    const { context, coachId } = await openFilledLogbook('Juniper');
    const transfer = await createTransferBytes(context, coachId);
    await openImportScreen(context.services, await createBackupBytes(context));
    await screen.findByText('This is a backup');

    queuePickedFile(context.services, transfer);
    await pressButton('Choose another file');

    expect(await screen.findByText('Import as a new coach')).toBeOnTheScreen();
  });
});
