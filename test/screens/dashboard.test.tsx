import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSettings } from '@/db/repos/settings';
import { updateReading } from '@/operations/readings/update-reading';
import { buildEntry, buildFuelEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadReading,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';
import { pressButton, pressControl, typeInto } from '@test/user-actions';

let context: TestContext;

beforeEach(async () => {
  context = await openTestLogbook();
});

const openApp = (url = '/') => renderApp({ services: context.services, url });

async function submitReading(meterLabel: string, text: string) {
  await pressButton(`Update reading, ${meterLabel}`);
  await typeInto(meterLabel, text);
  await pressButton('Save');
}

describe('updating a reading', () => {
  it('saves a lower reading after a correction that counts the affected entries', async () => {
    const coachId = await addCoach(context);
    await addEntry(context, coachId, buildFuelEntry({ odometer: 12_000 }));
    await openApp();

    await submitReading('Odometer', '11,000');
    expect(screen.getByText(/1 entry with a higher reading/)).toBeOnTheScreen();
    await pressButton('Confirm correction');

    expect(screen.getByLabelText('Odometer, 11,000 mi, Updated today')).toBeOnTheScreen();
  });

  it('keeps the typed text and saves nothing when a jump is declined', async () => {
    const coachId = await addCoach(context);
    await openApp();

    await submitReading('Odometer', '100,500');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('100,500');
    expect(await loadReading(context, coachId)).toBe(10_000);
  });

  it('carries a due value across a replaced meter', async () => {
    const coachId = await addCoach(context, { genHours: 1_240 });
    await addServiceItem(context, coachId, {
      intervalDistance: null,
      intervalGenHours: 150,
      lastDoneGenHours: 1_200,
    });
    await openApp();

    await submitReading('Generator hours', '0');
    await pressButton('The meter was replaced');
    await pressButton('Save');

    expect(screen.getByText('110 h left')).toBeOnTheScreen();
  });

  it('makes a 12,000 mi repack Overdue when 600 towed miles are added to 11,500', async () => {
    const coachId = await addCoach(context, { isTowable: true, odometer: 11_500 });
    await addServiceItem(context, coachId, { intervalDistance: 12_000, lastDoneOdometer: 0 });
    await openApp();

    await pressButton('Add miles towed');
    await typeInto('Miles to add', '600');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Overdue, 100 mi over/ })).toBeOnTheScreen();
  });

  it('asks for a reading after 30 days, until the owner confirms that it is unchanged', async () => {
    await addCoach(context, { hasGenerator: false });
    context.services.device.now = new Date(2027, 1, 9, 12);
    await openApp();

    await pressButton('Update odometer');
    await pressButton('Still 10,000 mi');

    expect(screen.queryByText('Time for a new reading')).toBeNull();
  });
});

describe('the reading history', () => {
  it('brings back the higher reading when a correction is deleted', async () => {
    const coachId = await addCoach(context);
    await updateReading(context, { coachId, meter: 'odometer', value: 1_000 });
    await openApp('/readings');

    await pressButton('Delete 1,000 mi, Correction');
    await pressButton('Delete');

    expect(screen.getByLabelText(/^10,000 mi, .*Current$/)).toBeOnTheScreen();
  });

  it('opens the entry that carries a reading', async () => {
    const coachId = await addCoach(context);
    const entryId = await addEntry(context, coachId, buildFuelEntry({ odometer: 10_300 }));
    const { getPathname } = await openApp('/readings');

    await pressButton(/^10,300 mi/);

    expect(getPathname()).toBe(`/entries/${entryId}`);
  });
});

describe('the notification banner', () => {
  async function addCoachWithDatedItem() {
    await addServiceItem(context, await addCoach(context), { intervalMonths: 24 });
  }

  it('is absent without a service item', async () => {
    await addCoach(context);
    context.services.notifier.permission = 'denied';

    await openApp();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('schedules the reminders once permission is granted', async () => {
    await addCoachWithDatedItem();
    context.services.notifier.permission = 'denied';
    await openApp();

    await pressButton('Allow notifications');

    expect(context.services.notifier.scheduled).toHaveLength(2);
  });

  it('opens the system settings when the prompt is blocked', async () => {
    await addCoachWithDatedItem();
    context.services.notifier.permission = 'blocked';
    await openApp();

    await pressButton('Open phone settings');

    expect(context.services.device.openedUrls).toEqual(['app-settings:']);
  });

  it('is absent after reminders are turned off', async () => {
    await addCoachWithDatedItem();
    context.services.notifier.permission = 'blocked';
    await openApp('/settings');

    await pressControl('switch', 'Reminders');
    await pressButton('Back');

    expect(screen.getByText('Next due')).toBeOnTheScreen();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('coaches', () => {
  it('shows no hours for a new coach without a generator', async () => {
    await openApp();

    await pressButton('Add your coach');
    await typeInto('Name', 'Juniper');
    await pressControl('switch', 'It has a generator');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Juniper' })).toBeOnTheScreen();
    expect(screen.queryByText(/Generator/)).toBeNull();
  });

  it('does not return to first run on Back after the first coach is saved', async () => {
    await openApp();

    await pressButton('Add your coach');
    await typeInto('Name', 'Juniper');
    await pressButton('Save');

    expect(router.canGoBack()).toBe(false);
  });

  it('shows a second coach on the Dashboard after it is added from More', async () => {
    await addCoach(context);
    await openApp('/more');

    await pressButton(/^Coaches/);
    await pressButton('Add a coach');
    await typeInto('Name', 'Willow');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Willow, switch coach' })).toBeOnTheScreen();
  });

  it("shows another coach's overdue count in the switcher", async () => {
    await addCoach(context);
    await addServiceItem(context, await addCoach(context, { name: 'Willow', odometer: 15_000 }));
    await openApp();

    await pressButton('Juniper, switch coach');

    expect(await screen.findByText('1 overdue')).toBeOnTheScreen();
  });

  it('keeps the switched coach after a relaunch', async () => {
    await addCoach(context);
    await addCoach(context, { name: 'Willow' });
    await openApp();

    await pressButton('Juniper, switch coach');
    await pressControl('radio', 'Willow');
    await openApp();

    expect(screen.getByRole('heading', { name: 'Willow' })).toBeOnTheScreen();
  });

  it.each([
    ['Convert the numbers', 'Odometer, 80,467.2 km, Updated yesterday'],
    ['Only fix the label', 'Odometer, 50,000 km, Updated yesterday'],
  ])('changes the unit without a new reading after "%s"', async (answer, expected) => {
    const coachId = await addCoach(context, { odometer: 50_000 });
    context.services.device.now = new Date(2027, 0, 11, 12);
    await openApp(`/coaches/${coachId}`);

    await pressControl('radio', 'Kilometers');
    await pressButton(answer);
    await pressButton('Save');

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('saves nothing when the correction of an edited reading is declined', async () => {
    const coachId = await addCoach(context);
    await openApp(`/coaches/${coachId}`);

    await typeInto('Odometer', '9,000');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(await loadReading(context, coachId)).toBe(10_000);
  });

  it('continues to the replacement form when an edited reading is from a new meter', async () => {
    const coachId = await addCoach(context);
    await addServiceItem(context, coachId);
    await openApp(`/coaches/${coachId}`);

    await typeInto('Odometer', '0');
    await pressButton('Save');
    await pressButton('The meter was replaced');
    await pressButton('Save');

    expect((await loadFirstItem(context, coachId)).nextDistance).toBe(5_000);
  });

  it('returns to first run when the last coach is deleted', async () => {
    await addCoach(context);
    const { getPathname } = await openApp();

    await pressButton('Juniper, switch coach');
    await pressButton('Edit coach');
    await pressButton('Delete coach');
    await pressButton('Delete');

    expect(getPathname()).toBe('/welcome');
  });
});

describe('changing the currency', () => {
  async function chooseYen() {
    await addEntry(context, await addCoach(context), buildEntry('expense', { costMinor: 4_709 }));
    await openApp('/settings');
    await pressButton(/^Currency/);
    await pressControl('radio', 'Japanese yen (JPY)');
  }

  it.each([
    ['Keep them in USD', '$47.09'],
    ['Relabel them as JPY', '¥47'],
  ])('after "%s" the month\'s spend is %s', async (answer, expected) => {
    await chooseYen();

    await pressButton(answer);
    await pressButton('Back');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says that relabelling rounds, and can be cancelled', async () => {
    await chooseYen();

    expect(screen.getByText(/relabelling rounds 1 amount/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect((await getSettings(context.db)).currency).toBe('USD');
  });
});
