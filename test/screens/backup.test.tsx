import { screen } from '@testing-library/react-native';

import { listCoaches } from '@/db/repos/coaches';
import { resetLogFilter } from '@/stores/log-filter';
import { createBackupBytes, queuePickedFile } from '@test/archive/archive-actions';
import { openFilledLogbook } from '@test/archive/logbook-fixture';
import { renderApp } from '@test/render-app';
import { addCoach, openTestLogbook, type TestContext } from '@test/test-logbook';
import { pressButton, pressControl, typeInto } from '@test/user-actions';

const PASSWORD = 'correct horse';

// `renderApp` leaves fake timers, and the key derivation in the next test's set-up waits for one.
beforeEach(() => jest.useRealTimers());

async function openCoachLogbook(name = 'Pebble') {
  const context = await openTestLogbook();
  await addCoach(context, { name });
  return context;
}

async function queueBackup({ services }: TestContext, password: string | null = null) {
  const source = await openFilledLogbook('Juniper');
  queuePickedFile(services, await createBackupBytes(source.context, password));
}

async function listCoachNames({ db }: TestContext) {
  return (await listCoaches(db)).map(({ name }) => name);
}

describe('Back up', () => {
  it('shares a backup and shows when it was created', async () => {
    const { services } = await openCoachLogbook();
    await renderApp({ services, url: '/settings' });

    await pressButton(/^Back up/);
    await pressButton('Create backup');
    await pressButton('Done');

    expect(services.device.sharedFiles[0]?.path).toMatch(/Coachmile backup 2027-01-10\.zip$/);
    expect(await screen.findByText(/Last backup created today/)).toBeOnTheScreen();
  });

  it('asks for a password twice when the wallet holds a card', async () => {
    const { context } = await openFilledLogbook('Juniper');
    await renderApp({ services: context.services, url: '/backup' });

    await typeInto('Password', PASSWORD);
    await typeInto('Repeat password', 'correct house');
    await pressButton('Create backup');

    expect(await screen.findByText("The passwords don't match")).toBeOnTheScreen();
    expect(context.services.device.sharedFiles).toEqual([]);
  });

  it('explains a refused unlock', async () => {
    const { context } = await openFilledLogbook('Juniper');
    context.services.device.isUnlockAccepted = false;
    await renderApp({ services: context.services, url: '/backup' });

    await pressControl('switch', 'Protect with a password');
    await pressButton('Create backup');

    expect(await screen.findByText('Unlock to back up')).toBeOnTheScreen();
  });

  it('reminds on the Dashboard after 30 days, until it is dismissed', async () => {
    const { services } = await openCoachLogbook();
    services.device.now = new Date(2027, 1, 9, 12);
    await renderApp({ services });
    await screen.findByText('Time for a backup');

    await pressButton('Dismiss');
    await renderApp({ services });

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('Restore a backup', () => {
  it('opens a protected backup from first run', async () => {
    const context = await openTestLogbook();
    await queueBackup(context, PASSWORD);
    const { getPathname } = await renderApp({ services: context.services });

    await pressButton('Restore a backup');
    await typeInto('Password', PASSWORD);
    await pressButton('Unlock');
    await pressButton('Restore this backup');

    expect(getPathname()).toBe('/');
    expect(await listCoachNames(context)).toEqual(['Juniper']);
  });

  it('says that a password is wrong', async () => {
    const context = await openTestLogbook();
    await queueBackup(context, PASSWORD);
    await renderApp({ services: context.services });

    await pressButton('Restore a backup');
    await typeInto('Password', 'incorrect horse');
    await pressButton('Unlock');

    expect(await screen.findByText(/That's the wrong password/)).toBeOnTheScreen();
  });

  it('shows the backup beside what it replaces', async () => {
    const context = await openCoachLogbook();
    await queueBackup(context);
    await renderApp({ services: context.services, url: '/settings' });

    await pressButton(/^Restore a backup/);

    expect(
      await screen.findByLabelText('Log entries: 0 on this phone, 5 in the backup'),
    ).toBeOnTheScreen();
  });

  it('shows the restored entries in a Log that was filtered', async () => {
    const context = await openCoachLogbook();
    await queueBackup(context);
    resetLogFilter({ text: 'zebra' });
    await renderApp({ services: context.services, url: '/settings' });

    await pressButton(/^Restore a backup/);
    await pressButton('Restore this backup');
    await pressButton('Replace');
    await pressControl('tab', 'Log');

    expect(await screen.findByText('Engine oil')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'Pebble'],
    ['Replace', 'Juniper'],
  ])('after "%s" in the confirmation, the phone holds %s', async (answer, coachName) => {
    const context = await openCoachLogbook();
    await queueBackup(context);
    await renderApp({ services: context.services, url: '/settings' });

    await pressButton(/^Restore a backup/);
    await pressButton('Restore this backup');
    await pressButton(answer);

    expect(await listCoachNames(context)).toEqual([coachName]);
  });
});
