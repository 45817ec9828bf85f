import { act, screen } from '@testing-library/react-native';

import { updateReading } from '@/operations/readings/update-reading';
import type { NotificationTarget } from '@/services/types';
import { buildCompletion, buildEntry } from '@test/builders';
import { renderApp } from '@test/render-app';
import {
  addCoach,
  addEntry,
  addServiceItem,
  loadFirstItem,
  loadSchedule,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';
import { flushUpdates, pressButton, pressControl, typeInto } from '@test/user-actions';

let context: TestContext;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  coachId = await addCoach(context, { odometer: 14_600 });
});

function openApp(url: string) {
  return renderApp({ services: context.services, url });
}

describe('Service list', () => {
  it('groups items by status, the worst first', async () => {
    await addServiceItem(context, coachId, { name: 'Air filter', intervalDistance: 30_000 });
    await addServiceItem(context, coachId, { name: 'Brakes', intervalDistance: 3_000 });
    await addServiceItem(context, coachId);
    await openApp('/service');

    const rows = screen.getAllByRole('button', { name: /, Every / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Brakes, Overdue, 1,600 mi over, Every 3,000 mi',
      'Engine oil, Due Soon, 400 mi left, Every 5,000 mi',
      'Air filter, OK, 25,400 mi left, Every 30,000 mi',
    ]);
  });
});

describe('Service Item Edit', () => {
  it('asks for notification permission after the first item is saved', async () => {
    context.services.notifier.permission = 'undetermined';
    await openApp('/service');

    await pressButton('Add one item');
    await typeInto('Name', 'Roof seals');
    await typeInto('Months', '6');
    await pressButton('Save');
    await pressButton('Turn on reminders');

    expect(context.services.notifier.scheduled.map(({ title }) => title)).toEqual([
      'Roof seals is due soon',
      'Roof seals is due today',
    ]);
  });

  it('updates a default threshold with its interval', async () => {
    await openApp('/service-items/new');

    await typeInto('Months', '1');

    expect(screen.getByLabelText('Days before')).toHaveDisplayValue('15');
  });

  it('keeps a typed threshold when its interval changes', async () => {
    await openApp('/service-items/new');

    await typeInto('Days before', '7');
    await typeInto('Months', '1');

    expect(screen.getByLabelText('Days before')).toHaveDisplayValue('7');
  });

  it('rejects a last-done odometer above the current reading', async () => {
    await openApp('/service-items/new');

    await typeInto('Name', 'Engine oil');
    await typeInto('Distance', '5,000');
    await typeInto('Odometer then', '146,000');
    await pressButton('Save');

    expect(screen.getByText("Can't be above the current reading, 14,600 mi")).toBeOnTheScreen();
  });

  it('says when a linked entry is the baseline in use', async () => {
    const itemId = await addServiceItem(context, coachId);
    await addEntry(
      context,
      coachId,
      buildCompletion(itemId, { date: '2026-06-10', odometer: 12_000 }),
    );
    await openApp(`/service-items/${itemId}/edit`);

    expect(screen.getByText('Counting from your Jun 10, 2026 entry')).toBeOnTheScreen();
  });

  it('shows no hours without a generator', async () => {
    const otherCoachId = await addCoach(context, { name: 'Pup', hasGenerator: false });
    const itemId = await addServiceItem(context, otherCoachId, {
      intervalGenHours: 150,
      lastDoneGenHours: 100,
    });
    await openApp(`/service-items/${itemId}/edit`);

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('5,000');
    expect(screen.queryByText(/hours/i)).not.toBeOnTheScreen();
  });

  it('returns to the list after a delete', async () => {
    await addServiceItem(context, coachId);
    await openApp('/service');

    await pressButton(/^Engine oil/);
    await pressButton('Edit item');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(screen.getByText('No service items yet')).toBeOnTheScreen();
  });
});

describe('Service Item Detail', () => {
  it('shows the forecast', async () => {
    const itemId = await addServiceItem(context, coachId);
    await addEntry(
      context,
      coachId,
      buildEntry('expense', { date: '2026-12-11', odometer: 13_100 }),
    );
    await openApp(`/service-items/${itemId}`);

    expect(screen.getByText('Around Jan 18 at your recent pace')).toBeOnTheScreen();
  });

  it('opens an estimate with blank last-done fields', async () => {
    const itemId = await addServiceItem(context, coachId, { isBaselineEstimated: true });
    await openApp(`/service-items/${itemId}`);

    await pressButton('Enter when it was last done');

    expect(screen.getByLabelText('Odometer then')).toHaveDisplayValue('');
  });

  it('flags a baseline that a correction lowered', async () => {
    const itemId = await addServiceItem(context, coachId);
    await updateReading(context, { coachId, meter: 'odometer', value: 9_000 });
    await openApp(`/service-items/${itemId}`);

    expect(screen.getByText('Check odometer')).toBeOnTheScreen();
  });

  it('counts from a flagged baseline again once the owner confirms it', async () => {
    const itemId = await addServiceItem(context, coachId);
    await updateReading(context, { coachId, meter: 'odometer', value: 9_000 });
    await updateReading(context, { coachId, meter: 'odometer', value: 14_700 });
    await openApp(`/service-items/${itemId}`);

    await pressButton('Fix the reading');
    await pressButton('Save');

    expect(await screen.findByText('At 15,000 mi')).toBeOnTheScreen();
  });

  it("marks another coach's item done on that coach", async () => {
    const otherCoachId = await addCoach(context, { name: 'Pup', odometer: 30_000 });
    const itemId = await addServiceItem(context, otherCoachId);
    await openApp(`/service-items/${itemId}`);

    await pressButton('Mark done');
    await pressButton('Save');

    expect((await loadFirstItem(context, otherCoachId)).nextDistance).toBe(35_000);
  });
});

describe('starter schedule', () => {
  it('adds only the ticked items', async () => {
    await openApp('/service');

    await pressButton('Start from a typical schedule');
    await pressControl('radio', 'Towable');
    await pressControl('radio', 'None');
    await pressControl('checkbox', 'Cycle slides');
    await pressButton('Add 10 items');

    const names = (await loadSchedule(context, coachId)).items.map(({ item }) => item.name);
    expect(names).toHaveLength(10);
    expect(names).not.toContain('Cycle slides');
  });

  it('asks for the kind of coach before adding anything', async () => {
    await openApp('/service-items/starter');

    await pressButton('Add items');

    expect(screen.getByText('Choose your kind of coach')).toBeOnTheScreen();
  });
});

describe('notification taps', () => {
  async function tapNotification(target: NotificationTarget) {
    act(() => context.services.notifier.simulateTap(target));
    await flushUpdates();
  }

  it('opens the item whose notification launched the app', async () => {
    const itemId = await addServiceItem(context, coachId);
    context.services.notifier.simulateTap({ kind: 'serviceItem', id: itemId });

    await openApp('/');

    expect(await screen.findByRole('heading', { name: 'Engine oil' })).toBeOnTheScreen();
  });

  it("selects the item's coach", async () => {
    const itemId = await addServiceItem(context, await addCoach(context, { name: 'Pup' }));
    await openApp('/service');

    await tapNotification({ kind: 'serviceItem', id: itemId });
    await pressButton('Back');

    expect(screen.getByText('Pup · 1 item')).toBeOnTheScreen();
  });

  it("opens another coach's list from a stacked screen", async () => {
    const otherCoachId = await addCoach(context, { name: 'Pup' });
    await addServiceItem(context, otherCoachId);
    await openApp('/service');
    await pressButton('Search');

    await tapNotification({ kind: 'serviceList', coachId: otherCoachId });

    expect(screen.getByText('Pup · 1 item')).toBeOnTheScreen();
  });

  it('explains an item that no longer exists', async () => {
    await openApp('/service');

    await tapNotification({ kind: 'serviceItem', id: 'deleted' });

    expect(screen.getByText('This item is no longer on your schedule')).toBeOnTheScreen();
  });

  it('opens a wallet item', async () => {
    const { getPathname } = await openApp('/service');

    await tapNotification({ kind: 'walletItem', id: 'card' });

    expect(getPathname()).toBe('/wallet/card');
  });
});
