import { deleteServiceItem } from '@/db/repos/service/service-items';
import { addDays } from '@/lib/dates/calendar-date';
import type { ServiceItemFields } from '@/lib/records/service-item';
import { buildCompletion, TODAY } from '@test/builders';
import type { FakeNotifier } from '@test/fakes/fake-notifier';
import {
  addCoach,
  addEntry,
  addServiceItem,
  openTestLogbook,
  type TestContext,
} from '@test/test-logbook';

import { updateReading } from '../readings/update-reading';
import { updateSettings } from '../update-settings';
import { syncReminders } from './sync-reminders';

let context: TestContext;
let notifier: FakeNotifier;
let coachId: string;

beforeEach(async () => {
  context = await openTestLogbook();
  notifier = context.services.notifier;
  coachId = await addCoach(context);
});

describe('scheduled reminders', () => {
  const addYearlyItem = (overrides: Partial<ServiceItemFields> = {}) =>
    addServiceItem(context, coachId, {
      intervalMonths: 12,
      lastDoneDate: '2026-06-01',
      ...overrides,
    });

  async function syncAndListDates() {
    await syncReminders(context);
    return notifier.scheduled.map(({ date }) => date);
  }

  it('fire at 09:00 on nextDate − soonDays and on nextDate', async () => {
    await addYearlyItem();
    expect(await syncAndListDates()).toEqual([new Date(2027, 4, 2, 9), new Date(2027, 5, 1, 9)]);
  });

  it.each([
    [8, [new Date(2027, 0, 10, 9)]],
    [9, []],
  ])('for an item due today, at %d:00, are %j', async (hour, expected) => {
    context.services.device.now = new Date(2027, 0, 10, hour);
    await addYearlyItem({ lastDoneDate: '2026-01-10' });
    expect(await syncAndListDates()).toEqual(expected);
  });

  it('do not call an item due soon once distance has made it overdue', async () => {
    await addYearlyItem({ lastDoneOdometer: 5_000 });
    await syncReminders(context);
    expect(notifier.scheduled[0]).toMatchObject({
      title: 'Engine oil is still overdue',
      body: 'Juniper · By distance',
    });
  });

  it('are limited to the earliest 60', async () => {
    for (let daysAgo = 0; daysAgo < 70; daysAgo++) {
      await addYearlyItem({ lastDoneDate: addDays(TODAY, -daysAgo), soonDays: 0 });
    }
    expect((await syncAndListDates()).slice(59)).toEqual([new Date(2027, 11, 31, 9)]);
  });

  it('merge the items of one day into one that opens the list', async () => {
    await addYearlyItem({ soonDays: 0 });
    await addYearlyItem({ soonDays: 0, name: 'Roof seals' });
    await syncReminders(context);
    expect(notifier.scheduled).toMatchObject([
      { title: '2 service items need attention', target: { kind: 'serviceList', coachId } },
    ]);
  });

  it('are not duplicated by a relaunch', async () => {
    await addYearlyItem();
    await syncReminders(context);
    await syncReminders(await openTestLogbook(context.services));
    expect(notifier.scheduled).toHaveLength(2);
  });

  it('are cancelled when the item is deleted', async () => {
    const itemId = await addYearlyItem();
    await syncReminders(context);
    await deleteServiceItem(context.db, itemId);
    expect(await syncAndListDates()).toEqual([]);
  });

  it('are cancelled when reminders are turned off', async () => {
    await addYearlyItem();
    await syncReminders(context);
    await updateSettings(context, { notificationsEnabled: false });
    expect(await syncAndListDates()).toEqual([]);
  });

  it('appear once permission is granted', async () => {
    notifier.permission = 'blocked';
    await addYearlyItem();
    await syncReminders(context);
    notifier.permission = 'granted';
    expect(await syncAndListDates()).toHaveLength(2);
  });

  describe('when a schedule call fails', () => {
    beforeEach(async () => {
      await addYearlyItem();
      jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));
      await syncReminders(context);
    });

    it('logs the failure', () => {
      expect(context.services.device.loggedErrors).toHaveLength(1);
    });

    it('schedules it at the next sync', async () => {
      expect(await syncAndListDates()).toHaveLength(2);
    });
  });
});

describe('immediate notifications', () => {
  let itemId: string;

  beforeEach(async () => {
    itemId = await addServiceItem(context, coachId, { intervalMonths: 24 });
    await syncReminders(context);
  });

  async function driveTo(value: number) {
    await updateReading(context, { coachId, meter: 'odometer', value });
    await syncReminders(context);
  }
  const listTitles = () => notifier.delivered.map(({ title }) => title);

  it('name the item and open it', async () => {
    await driveTo(14_600);
    expect(notifier.delivered).toEqual([
      {
        title: 'Engine oil is due soon',
        body: 'Juniper · 400 mi left',
        target: { kind: 'serviceItem', id: itemId },
      },
    ]);
  });

  it('fire once for each threshold', async () => {
    for (const odometer of [14_600, 14_700, 15_000, 15_100]) await driveTo(odometer);
    expect(listTitles()).toEqual(['Engine oil is due soon', 'Engine oil is overdue']);
  });

  it('fire again in the next interval', async () => {
    await driveTo(15_000);
    await addEntry(context, coachId, buildCompletion(itemId, { odometer: 15_000 }));
    await syncReminders(context);
    await driveTo(20_000);
    expect(listTitles()).toEqual(['Engine oil is overdue', 'Engine oil is overdue']);
  });

  it('merge several items into one', async () => {
    await addServiceItem(context, coachId, { name: 'Rotate tires' });
    await syncReminders(context);
    await driveTo(15_000);
    expect(listTitles()).toEqual(['2 service items need attention']);
  });

  it('do not repeat a date reminder', async () => {
    context.services.device.now = new Date(2028, 0, 5, 12);
    await syncReminders(context);
    expect(listTitles()).toEqual([]);
  });
});
